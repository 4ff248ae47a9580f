import { MAX_PHRASE_SPAN_MS } from "./phraseDetection";
import type { HeardWord } from "./transcript";

/** Music is never silent, so silence is a time without new words. */
const SILENCE_TIMEOUT_MS = 1500;

/**
 * One note, made of the words from `firstPosition` on. While `revising` it takes no new words, but
 * the engine can still correct them, and the last one can turn out to begin a wake phrase.
 */
export type NoteCapture = { firstPosition: number; words: readonly HeardWord[] } & (
  | { phase: "capturing"; windowEndMs: number }
  | { phase: "revising"; endedAtMs: number }
  | { phase: "closed" }
);

export type NoteCaptureEvent =
  /** `words` are all recent words that are not part of a wake phrase. */
  | { type: "words"; words: readonly HeardWord[] }
  /** The time from `getNoteDeadlineMs` has been reached. */
  | { type: "deadline"; nowMs: number }
  /** The next note begins at `position`. */
  | { type: "nextNote"; position: number }
  | { type: "stop" };

export function createNoteCapture(firstPosition: number, windowEndMs: number): NoteCapture {
  return { phase: "capturing", firstPosition, words: [], windowEndMs };
}

/** Returns the time at which the current phase ends, or null for a closed note. */
export function getNoteDeadlineMs(capture: NoteCapture): number | null {
  switch (capture.phase) {
    case "capturing": {
      const lastWordAtMs = capture.words.at(-1)?.heardAtMs ?? Infinity;
      return Math.min(capture.windowEndMs, lastWordAtMs + SILENCE_TIMEOUT_MS);
    }
    case "revising":
      return capture.endedAtMs + MAX_PHRASE_SPAN_MS;
    case "closed":
      return null;
  }
}

export function transitionNoteCapture(capture: NoteCapture, event: NoteCaptureEvent): NoteCapture {
  if (capture.phase === "closed") return capture;

  const { firstPosition, words } = capture;
  switch (event.type) {
    case "words": {
      const laterWords = event.words.filter(({ position }) => position >= firstPosition);
      if (capture.phase === "capturing") return { ...capture, words: laterWords };

      const lastPosition = words.at(-1)?.position ?? -Infinity;
      const revisedWords = laterWords.filter(({ position }) => position <= lastPosition);
      // Fewer words can mean an undetected transcript reset, which must not erase the note.
      return revisedWords.length < words.length ? capture : { ...capture, words: revisedWords };
    }
    case "deadline":
      return capture.phase === "capturing"
        ? { phase: "revising", firstPosition, words, endedAtMs: event.nowMs }
        : { phase: "closed", firstPosition, words };
    case "nextNote": {
      const earlierWords = words.filter(({ position }) => position < event.position);
      return { phase: "closed", firstPosition, words: earlierWords };
    }
    case "stop":
      return { phase: "closed", firstPosition, words };
  }
}
