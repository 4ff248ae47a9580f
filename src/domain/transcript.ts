import { findCommonSubsequence } from "@/lib/commonSubsequence";

import { splitSpokenWords, type SpokenWord } from "./spokenWord";
import { isTranscriptReset } from "./transcriptReset";

/** Bounds the cost of one result. It exceeds the words spoken in the longest note window. */
export const MAX_TRACKED_WORD_COUNT = 100;

export type SpeechResult = { transcript: string; isFinal: boolean };

/** A revision of a word inherits its `position` and `recognizedAtMs`. */
export type RecognizedWord = SpokenWord & {
  /** Orders all words across utterances. Words that a revision inserts share a neighbor's value. */
  position: number;
  recognizedAtMs: number;
};

/** The most recent words, as one sequence for every pattern in which engines deliver results. */
export type Transcript = {
  /** Words of earlier utterances, which no result can revise. */
  completedWords: readonly RecognizedWord[];
  utteranceWords: readonly RecognizedWord[];
  /** The length of the engine's text that precedes `utteranceWords` and is never read again. */
  skippedLength: number;
  nextPosition: number;
  changedAtMs: number;
};

export const EMPTY_TRANSCRIPT: Transcript = {
  completedWords: [],
  utteranceWords: [],
  skippedLength: 0,
  nextPosition: 0,
  changedAtMs: 0,
};

export function getRecognizedWords(transcript: Transcript): RecognizedWord[] {
  const { completedWords, utteranceWords } = transcript;
  return [...completedWords, ...utteranceWords].slice(-MAX_TRACKED_WORD_COUNT);
}

/** Makes the next result begin a new utterance. */
export function completeUtterance(transcript: Transcript): Transcript {
  const completedWords = getRecognizedWords(transcript);
  return { ...transcript, completedWords, utteranceWords: [], skippedLength: 0 };
}

function getKeys(words: readonly SpokenWord[]): string[] {
  return words.map(({ key }) => key);
}

/** Returns the previous word that each of `words` repeats or revises; undefined for a new word. */
function findOrigins(
  previousWords: readonly RecognizedWord[],
  words: readonly SpokenWord[],
): (RecognizedWord | undefined)[] {
  const unchangedPairs = findCommonSubsequence(getKeys(previousWords), getKeys(words));
  const origins: (RecognizedWord | undefined)[] = [];
  let gapStartIndex = 0;
  for (const { previousIndex, nextIndex } of unchangedPairs) {
    const unchangedWord = previousWords[previousIndex];
    const replacedWords = previousWords.slice(gapStartIndex, previousIndex);
    const gapOrigins = words
      .slice(origins.length, nextIndex)
      .map((_, offset) => replacedWords[offset] ?? replacedWords.at(-1) ?? unchangedWord);
    origins.push(...gapOrigins, unchangedWord);
    gapStartIndex = previousIndex + 1;
  }
  return [...origins, ...previousWords.slice(gapStartIndex)];
}

function reviseUtterance(
  transcript: Transcript,
  words: readonly SpokenWord[],
  nowMs: number,
): Transcript {
  const origins = findOrigins(transcript.utteranceWords, words);
  const recognizedWords = words.map((word, index) => ({
    ...word,
    position: origins[index]?.position ?? transcript.nextPosition + index - origins.length,
    recognizedAtMs: origins[index]?.recognizedAtMs ?? nowMs,
  }));
  const firstTrackedWord = recognizedWords.at(-MAX_TRACKED_WORD_COUNT);
  const isRepetition = getKeys(words).join() === getKeys(transcript.utteranceWords).join();
  return {
    completedWords: transcript.completedWords,
    utteranceWords: recognizedWords.slice(-MAX_TRACKED_WORD_COUNT),
    skippedLength: transcript.skippedLength + (firstTrackedWord?.characterIndex ?? 0),
    nextPosition: transcript.nextPosition + Math.max(0, words.length - origins.length),
    changedAtMs: isRepetition ? transcript.changedAtMs : nowMs,
  };
}

function applyText(transcript: Transcript, result: SpeechResult, nowMs: number): Transcript {
  const words = splitSpokenWords(result.transcript.slice(transcript.skippedLength));
  // A final result is a revision however late it arrives, unless its words are unrelated.
  const pauseMs = result.isFinal ? 0 : nowMs - transcript.changedAtMs;
  return isTranscriptReset(getKeys(transcript.utteranceWords), getKeys(words), pauseMs)
    ? reviseUtterance(completeUtterance(transcript), splitSpokenWords(result.transcript), nowMs)
    : reviseUtterance(transcript, words, nowMs);
}

/** Applies a result. An empty one keeps the words of the preceding partial results. */
export function applySpeechResult(
  transcript: Transcript,
  result: SpeechResult,
  nowMs: number,
): Transcript {
  const hasText = /\S/.test(result.transcript);
  const nextTranscript = hasText ? applyText(transcript, result, nowMs) : transcript;
  return result.isFinal ? completeUtterance(nextTranscript) : nextTranscript;
}
