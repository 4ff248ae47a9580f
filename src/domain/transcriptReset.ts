import { findCommonSubsequence } from "@/lib/commonSubsequence";

/** Engines reset a transcript only between utterances, which are at least this far apart. */
const UTTERANCE_GAP_MS = 800;
/** After this long an engine changes a transcript only because of new speech. */
const REVISION_TIMEOUT_MS = 3000;
/** The first result of an utterance has at most this many words, and all of them can be revised. */
const FIRST_RESULT_WORD_COUNT = 3;
/** Two results with more words in common belong to one utterance. */
const MAX_COINCIDENT_WORD_COUNT = 5;
/** Letters are compared because a revision can join or respell words, as in "clipnote". */
const PREFIX_LETTER_COUNT = 3;

function getPrefix(keys: readonly string[]): string {
  return keys.join("").slice(0, PREFIX_LETTER_COUNT);
}

/**
 * Decides whether `nextKeys` begin a new utterance or revise `previousKeys`, for engines that reset
 * their transcript without a final result. `pauseMs` is the time since the transcript last changed.
 */
export function isTranscriptReset(
  previousKeys: readonly string[],
  nextKeys: readonly string[],
  pauseMs: number,
): boolean {
  const commonCount = findCommonSubsequence(previousKeys, nextKeys).length;
  if (commonCount === previousKeys.length || commonCount > MAX_COINCIDENT_WORD_COUNT) return false;

  const sharesMostWords = commonCount > previousKeys.length / 2;
  if (pauseMs >= REVISION_TIMEOUT_MS) {
    return !sharesMostWords || nextKeys.length <= previousKeys.length;
  }

  const sharesPrefix = getPrefix(previousKeys) === getPrefix(nextKeys);
  const sharesLastWords = previousKeys.slice(-2).every((key) => nextKeys.includes(key));
  const isUnrelated = !sharesMostWords && !sharesPrefix && !sharesLastWords;
  if (pauseMs >= UTTERANCE_GAP_MS) {
    const onlyRepeatsWords = commonCount === nextKeys.length;
    return isUnrelated || (onlyRepeatsWords && nextKeys.length <= FIRST_RESULT_WORD_COUNT);
  }
  return isUnrelated && Math.max(previousKeys.length, nextKeys.length) > FIRST_RESULT_WORD_COUNT;
}
