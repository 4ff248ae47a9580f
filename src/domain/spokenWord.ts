/** Captures a word, which can contain apostrophes, and consumes the separators after it. */
const WORD_PATTERN = /([\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)*)[^\p{L}\p{N}]*/gu;

export type SpokenWord = {
  /** The word in lower case, for comparison. */
  key: string;
  /** The word as transcribed, with the punctuation and whitespace that follow it. */
  text: string;
  characterIndex: number;
};

export function splitSpokenWords(transcript: string): SpokenWord[] {
  // The appended space separates the last word from the next utterance in `joinSpokenWords`.
  return Array.from(`${transcript} `.matchAll(WORD_PATTERN), (match) => {
    const [text, word = ""] = match;
    return { key: word.toLowerCase(), text, characterIndex: match.index };
  });
}

/** Restores the text of `words`, without punctuation that leads on to a following word. */
export function joinSpokenWords(words: readonly SpokenWord[]): string {
  return words
    .map(({ text }) => text)
    .join("")
    .replace(/\s+/g, " ")
    .replace(/[ ,;:–—-]+$/, "");
}
