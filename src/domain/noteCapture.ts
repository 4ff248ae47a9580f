import type { TranscriptionState } from "./marker";
import { MAX_PHRASE_SPAN_MS } from "./phraseDetection";
import type { RecognizedWord } from "./transcript";

/** Music is never silent, so silence is a time without new words. */
const SILENCE_TIMEOUT_MS = 1500;
/** Limits the speech after the window that counts as dictation, because class speech can be endless. */
const MAX_OVERRUN_MS = 15_000;

type NoteContent = {
  firstPosition: number;
  windowEndMs: number;
  words: readonly RecognizedWord[];
  /** Whether the engine stopped listening at some time during the capture. */
  isInterrupted: boolean;
  /** The end of the speech that continued past the window. It is on the soundtrack only. */
  overrunEndMs: number | null;
};

/**
 * One note, made of the words from `firstPosition` on. While `revising` it takes no new words, but
 * the engine can still correct them, and the last one can turn out to begin a wake phrase.
 */
export type NoteCapture = NoteContent &
  ({ phase: "capturing" } | { phase: "revising"; endedAtMs: number } | { phase: "closed" });

export type NoteCaptureEvent =
  /** `words` are all recent words that are not part of a wake phrase. */
  | { type: "words"; words: readonly RecognizedWord[] }
  /** The time from `getNoteDeadlineMs` has been reached. */
  | { type: "deadline"; nowMs: number }
  /** The next note begins at `position`. */
  | { type: "nextNote"; position: number }
  | { type: "engineStopped" | "stop" };

export function createNoteCapture(firstPosition: number, windowEndMs: number): NoteCapture {
  return {
    phase: "capturing",
    firstPosition,
    words: [],
    isInterrupted: false,
    windowEndMs,
    overrunEndMs: null,
  };
}

/** Returns the time at which the current phase ends, or null for a closed note. */
export function getNoteDeadlineMs(capture: NoteCapture): number | null {
  switch (capture.phase) {
    case "capturing": {
      const lastWordAtMs = capture.words.at(-1)?.recognizedAtMs ?? Infinity;
      return Math.min(capture.windowEndMs, lastWordAtMs + SILENCE_TIMEOUT_MS);
    }
    case "revising":
      return Math.max(capture.endedAtMs, capture.overrunEndMs ?? 0) + MAX_PHRASE_SPAN_MS;
    case "closed":
      return null;
  }
}

/** A blank note is a failure only if the engine could have missed its words. */
export function getTranscriptionState(capture: NoteCapture): TranscriptionState {
  if (capture.phase === "capturing") return "capturing";
  return capture.isInterrupted && capture.words.length === 0 ? "failed" : "done";
}

/** Returns null if nothing was said. The speech of a failed note can fill its whole window. */
export function getSpeechEndMs(capture: NoteCapture): number | null {
  if (getTranscriptionState(capture) === "failed") return capture.windowEndMs;
  return capture.overrunEndMs ?? capture.words.at(-1)?.recognizedAtMs ?? null;
}

/** Follows `laterWords` from the end of the note to the first silence. */
function findOverrunEndMs(
  capture: NoteContent,
  laterWords: readonly RecognizedWord[],
): number | null {
  const lastWord = capture.words.at(-1);
  if (!lastWord) return null;

  let overrunEndMs = capture.overrunEndMs;
  for (const { recognizedAtMs } of laterWords) {
    const pauseMs = recognizedAtMs - (overrunEndMs ?? lastWord.recognizedAtMs);
    if (pauseMs >= SILENCE_TIMEOUT_MS || recognizedAtMs > capture.windowEndMs + MAX_OVERRUN_MS) {
      break;
    }
    if (pauseMs > 0) overrunEndMs = recognizedAtMs;
  }
  return overrunEndMs;
}

export function transitionNoteCapture(capture: NoteCapture, event: NoteCaptureEvent): NoteCapture {
  if (capture.phase === "closed") return capture;

  switch (event.type) {
    case "words": {
      const laterWords = event.words.filter(({ position }) => position >= capture.firstPosition);
      if (capture.phase === "capturing") return { ...capture, words: laterWords };

      const lastPosition = capture.words.at(-1)?.position ?? -Infinity;
      const words = laterWords.filter(({ position }) => position <= lastPosition);
      return {
        ...capture,
        // Fewer words can mean an undetected transcript reset, which must not erase the note.
        words: words.length < capture.words.length ? capture.words : words,
        overrunEndMs: findOverrunEndMs(capture, laterWords),
      };
    }
    case "deadline":
      return capture.phase === "capturing"
        ? { ...capture, phase: "revising", endedAtMs: event.nowMs }
        : { ...capture, phase: "closed" };
    case "nextNote": {
      const words = capture.words.filter(({ position }) => position < event.position);
      return { ...capture, phase: "closed", words };
    }
    case "engineStopped":
      return capture.phase === "capturing" ? { ...capture, isInterrupted: true } : capture;
    case "stop":
      return { ...capture, phase: "closed" };
  }
}
