import { foldText } from "@/lib/text";

import type { NumberedMarker } from "./marker";
import type { Video } from "./video";

const MAX_TERM_COUNT = 20;
const EXCERPT_CONTEXT_LENGTH = 40;

/** `text` matches a title or a note that contains every term; `student`, the tagged markers. */
export type SearchFilter =
  { type: "text"; terms: readonly string[] } | { type: "student"; studentId: string };

export type SearchMatch = {
  video: Pick<Video, "id" | "title" | "createdAt" | "thumbnailPath">;
  /** Null if the title matches and none of the video's notes does. */
  marker: Pick<NumberedMarker, "id" | "number" | "timeMs" | "note"> | null;
};

/** `matches` are ordered by video, newest first, then by time. */
export type SearchResults = { matches: SearchMatch[]; hasMore: boolean };

export type TextSegment = { text: string; isMatch: boolean };

/** Returns the distinct folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  const words = foldText(query).match(/\S+/g) ?? [];
  return [...new Set(words)].slice(0, MAX_TERM_COUNT);
}

export function getSearchTerms(filter: SearchFilter): readonly string[] {
  return filter.type === "text" ? filter.terms : [];
}

/** Returns, for each code unit of `foldedText`, whether an occurrence of a term covers it. */
function buildMatchMask(foldedText: string, terms: readonly string[]): boolean[] {
  const mask = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      mask.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + 1);
    }
  }
  return mask;
}

/** Splits `text` at the occurrences of `terms`, which must come from `parseSearchTerms`. */
export function splitAtMatches(text: string, terms: readonly string[]): TextSegment[] {
  const mask = buildMatchMask(foldText(text), terms);
  const segments: TextSegment[] = [];
  let foldedOffset = 0;
  for (const character of text) {
    const foldedLength = foldText(character).length;
    const isMatch = mask.slice(foldedOffset, foldedOffset + foldedLength).includes(true);
    const isCombiningMark = foldedLength === 0;
    const lastSegment = segments.at(-1);
    if (lastSegment && (isCombiningMark || lastSegment.isMatch === isMatch)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    foldedOffset += foldedLength;
  }
  return segments;
}

/** Returns `note` on one line, without the leading words that would push its match out of view. */
export function buildExcerpt(note: string, terms: readonly string[]): string {
  const words = note.match(/\S+/g) ?? [];
  const matchIndex = words.findIndex((word) => terms.some((term) => foldText(word).includes(term)));

  let startIndex = Math.max(matchIndex, 0);
  while (
    startIndex > 0 &&
    words.slice(startIndex - 1, matchIndex).join(" ").length <= EXCERPT_CONTEXT_LENGTH
  ) {
    startIndex -= 1;
  }
  return (startIndex > 0 ? "…" : "") + words.slice(startIndex).join(" ");
}
