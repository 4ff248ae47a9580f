import { isVoiceOff, type VoiceStatus } from "@/domain/listening";
import type { MarkerSource } from "@/domain/marker";
import {
  getVideoTimeMs,
  synchronizeMarkerClock,
  UNSTARTED_MARKER_CLOCK,
} from "@/domain/markerClock";
import { PHRASE_DURATION_MS } from "@/domain/phraseDetection";

import type { AppThunk } from "../types";
import type { RecognizedSpeech } from "../voice/voiceListener";
import { type DictationSession, startDictation } from "./dictation";
import { createMarkerWriter } from "./markerWriter";

/** Turns the taps and the speech of one recording into markers with notes. */
export type MarkingSession = {
  getElapsedMs: () => number;
  handleProgress: (recordedDurationMs: number) => void;
  /** `notePosition` is the position of the next spoken word; null while voice marking is off. */
  handleTap: (notePosition: number | null) => void;
  handleSpeech: (speech: RecognizedSpeech) => void;
  handleVoiceStatus: (status: VoiceStatus) => void;
  /** Keeps the words recognized so far, and resolves when everything has been written. */
  finish: () => Promise<void>;
};

export function startMarking(videoId: string): AppThunk<MarkingSession> {
  return (dispatch) => {
    const writer = dispatch(createMarkerWriter(videoId));
    let clock = UNSTARTED_MARKER_CLOCK;
    let dictation: DictationSession | undefined;

    function getElapsedMs(): number {
      return getVideoTimeMs(clock, performance.now());
    }

    function addMarkerWithNote(timeMs: number, source: MarkerSource, position: number): void {
      dictation?.sendEvent({ type: "nextNote", position });
      const writeSpeech = writer.writeMarker(timeMs, source);
      dictation = dispatch(
        startDictation(position, ({ text, transcriptionState, speechEndMs }) => {
          const range =
            speechEndMs === null
              ? null
              : { startMs: timeMs, endMs: getVideoTimeMs(clock, speechEndMs) };
          writeSpeech({ text, transcriptionState, range });
        }),
      );
    }

    return {
      getElapsedMs,
      handleProgress(recordedDurationMs) {
        clock = synchronizeMarkerClock(clock, recordedDurationMs, performance.now());
      },
      handleTap(notePosition) {
        if (notePosition === null) writer.writeMarker(getElapsedMs(), "tap");
        else addMarkerWithNote(getElapsedMs(), "tap", notePosition);
      },
      handleSpeech({ noteWords, newPhrases, isAboveThreshold }) {
        dictation?.sendEvent({ type: "words", words: noteWords });

        const timeMs = getVideoTimeMs(clock, performance.now() - PHRASE_DURATION_MS);
        for (const { firstPosition } of newPhrases) {
          if (isAboveThreshold) {
            addMarkerWithNote(timeMs, "voice", firstPosition);
            dictation?.sendEvent({ type: "words", words: noteWords });
          } else {
            // The words after a rejected phrase are another note, possibly for another student.
            dictation?.sendEvent({ type: "nextNote", position: firstPosition });
          }
        }
      },
      handleVoiceStatus(status) {
        if (status !== "listening") dictation?.sendEvent({ type: "engineStopped" });
        if (isVoiceOff(status)) dictation?.sendEvent({ type: "stop" });
      },
      finish() {
        dictation?.sendEvent({ type: "stop" });
        return writer.waitForWrites();
      },
    };
  };
}
