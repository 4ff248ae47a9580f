import type { RecognizedWord } from "./transcript";
import { findWakePhrases } from "./wakePhrase";

/** The typical time that it takes to say a wake phrase. */
export const PHRASE_DURATION_MS = 800;
/** Words further apart are not one phrase, as in "watch the clip" and a later "note her arms". */
export const MAX_PHRASE_SPAN_MS = 3000;
/** Loud music passes any level threshold, so low sensitivities also reject the variants. */
const MAX_EXACT_ONLY_SENSITIVITY = 3;

/** The positions of a phrase's first and last word. */
export type PhraseSpan = { firstPosition: number; lastPosition: number };

export type PhraseDetection = {
  /** Phrases that no earlier result has reported. */
  newPhrases: PhraseSpan[];
  /** The argument for the next call. */
  latestPhrase: PhraseSpan | null;
  /** The words that are not part of a phrase. */
  noteWords: RecognizedWord[];
};

function findPhraseSpans(words: readonly RecognizedWord[], sensitivity: number): PhraseSpan[] {
  return findWakePhrases(words.map(({ key }) => key).join(" "))
    .filter(({ isExact }) => isExact || sensitivity > MAX_EXACT_ONLY_SENSITIVITY)
    .flatMap(({ wordIndex, wordCount }) => {
      const firstWord = words[wordIndex];
      const lastWord = words[wordIndex + wordCount - 1];
      if (!firstWord || !lastWord) return [];
      if (lastWord.recognizedAtMs - firstWord.recognizedAtMs > MAX_PHRASE_SPAN_MS) return [];
      return [{ firstPosition: firstWord.position, lastPosition: lastWord.position }];
    });
}

function containsPosition(span: PhraseSpan, position: number): boolean {
  return position >= span.firstPosition && position <= span.lastPosition;
}

/** Reports each spoken phrase once, however often results repeat or revise its words. */
export function detectPhrases(
  words: readonly RecognizedWord[],
  previousPhrase: PhraseSpan | null,
  sensitivity: number,
): PhraseDetection {
  const spans = findPhraseSpans(words, sensitivity);
  const newPhrases = spans.filter(
    ({ firstPosition }) => previousPhrase === null || firstPosition > previousPhrase.lastPosition,
  );
  // A revision can change the word count of the reported phrase, or alter it so that it no longer
  // matches. Its words stay out of the note in both cases.
  const revisedPhrase =
    previousPhrase &&
    (spans.find((span) => containsPosition(previousPhrase, span.firstPosition)) ?? previousPhrase);
  const excludedSpans = revisedPhrase ? [...spans, revisedPhrase] : spans;

  return {
    newPhrases,
    latestPhrase: newPhrases.at(-1) ?? revisedPhrase,
    noteWords: words.filter(
      ({ position }) => !excludedSpans.some((span) => containsPosition(span, position)),
    ),
  };
}
