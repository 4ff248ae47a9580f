import type { TranscriptionState } from "@/domain/marker";
import {
  createNoteCapture,
  getNoteDeadlineMs,
  getSpeechEndMs,
  getTranscriptionState,
  type NoteCapture,
  type NoteCaptureEvent,
  transitionNoteCapture,
} from "@/domain/noteCapture";
import { joinSpokenWords } from "@/domain/spokenWord";

import { selectSettings } from "../settings/settingsSlice";
import type { AppThunk } from "../types";
import { recorderChanged } from "./recorderSlice";

export type DictatedNote = {
  text: string;
  transcriptionState: TranscriptionState;
  /** On the monotonic clock; null if nothing was said. */
  speechEndMs: number | null;
};

export type DictationSession = { sendEvent: (event: NoteCaptureEvent) => void };

function getDictatedNote(capture: NoteCapture): DictatedNote {
  return {
    text: joinSpokenWords(capture.words),
    transcriptionState: getTranscriptionState(capture),
    speechEndMs: getSpeechEndMs(capture),
  };
}

/** Runs one note capture and shows it as the live note. `onChange` also receives the first state. */
export function startDictation(
  firstPosition: number,
  onChange: (note: DictatedNote) => void,
): AppThunk<DictationSession> {
  return (dispatch, getState) => {
    const startedAtMs = performance.now();
    const windowMs = selectSettings(getState()).noteWindowSec * 1000;
    let capture = createNoteCapture(firstPosition, startedAtMs + windowMs);
    let timer: ReturnType<typeof setTimeout> | undefined;

    function publishNote(note: DictatedNote): void {
      const { text, transcriptionState } = note;
      const liveNote = transcriptionState === "capturing" ? { text, startedAtMs, windowMs } : null;
      dispatch(recorderChanged({ liveNote }));
      if (transcriptionState === "failed") {
        dispatch(recorderChanged({ feedback: { type: "noteFailed" } }));
      }
      onChange(note);
    }

    function scheduleDeadline(): void {
      clearTimeout(timer);
      const deadlineMs = getNoteDeadlineMs(capture);
      if (deadlineMs === null) return;
      timer = setTimeout(
        () => sendEvent({ type: "deadline", nowMs: performance.now() }),
        Math.max(0, deadlineMs - performance.now()),
      );
    }

    function sendEvent(event: NoteCaptureEvent): void {
      const previous = getDictatedNote(capture);
      capture = transitionNoteCapture(capture, event);
      scheduleDeadline();
      const next = getDictatedNote(capture);
      const hasChanged =
        next.text !== previous.text ||
        next.transcriptionState !== previous.transcriptionState ||
        next.speechEndMs !== previous.speechEndMs;
      if (hasChanged) publishNote(next);
    }

    scheduleDeadline();
    publishNote(getDictatedNote(capture));
    return { sendEvent };
  };
}
