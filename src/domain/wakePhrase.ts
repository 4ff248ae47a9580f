import { splitSpokenWords } from "./spokenWord";

export const WAKE_PHRASES: readonly string[] = ["clip note", "drop a pin"];

/** How engines mistranscribe the phrases. Edit distance would also accept "drop and spin". */
const PHRASE_VARIANTS = [
  "clipnote",
  "clipnotes",
  "clip notes",
  "cliff note",
  "cliff notes",
  "drop a pen",
  "drop the pin",
];

const PATTERNS = [...WAKE_PHRASES, ...PHRASE_VARIANTS].map((phrase) => ({
  keys: phrase.split(" "),
  isExact: WAKE_PHRASES.includes(phrase),
}));

export type WakePhraseMatch = {
  /** The index of the phrase's first word among the words of the transcript. */
  wordIndex: number;
  wordCount: number;
  /** False for a mistranscribed variant. */
  isExact: boolean;
};

/** Returns the wake phrases in order. Matches whole words and ignores case and punctuation. */
export function findWakePhrases(transcript: string): WakePhraseMatch[] {
  const words = splitSpokenWords(transcript);
  return words.flatMap((_, wordIndex) => {
    const pattern = PATTERNS.find(({ keys }) =>
      keys.every((key, offset) => words[wordIndex + offset]?.key === key),
    );
    return pattern ? [{ wordIndex, wordCount: pattern.keys.length, isExact: pattern.isExact }] : [];
  });
}
