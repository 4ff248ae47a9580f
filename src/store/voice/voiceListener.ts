import type { VoiceStatus } from "@/domain/listening";
import { detectPhrases, type PhraseSpan } from "@/domain/phraseDetection";
import {
  applySpeechResult,
  completeUtterance,
  EMPTY_TRANSCRIPT,
  getRecognizedWords,
  type RecognizedWord,
  type SpeechResult,
} from "@/domain/transcript";
import {
  getRecentSamples,
  isRecentPeakAboveThreshold,
  type LevelSample,
} from "@/domain/voiceLevel";
import { WAKE_PHRASES } from "@/domain/wakePhrase";
import type { SpeechEvent } from "@/services/speechEngine";

import { selectSettings } from "../settings/settingsSlice";
import { selectStudents } from "../students/studentsSlice";
import type { AppThunk } from "../types";
import { superviseEngine } from "./superviseEngine";

export type RecognizedSpeech = {
  /** The most recent words. */
  words: readonly RecognizedWord[];
  /** `words` without the wake phrases. */
  noteWords: readonly RecognizedWord[];
  /** The wake phrases that this result adds. */
  newPhrases: readonly PhraseSpan[];
  isAboveThreshold: boolean;
};

export type VoiceHandlers = {
  onStatusChange: (status: VoiceStatus) => void;
  onSpeech: (speech: RecognizedSpeech) => void;
  /** Receives the level before gain. */
  onLevel?: (levelDbfs: number) => void;
  /** A call or another app has taken the audio session. */
  onInterruption?: () => void;
};

export type VoiceListener = {
  /** Returns the position that the next spoken word will have. */
  getNextPosition: () => number;
  stop: () => void;
};

/** Listens for the wake phrases across engine restarts. The caller prepares the audio session. */
export function startListening(handlers: VoiceHandlers): AppThunk<VoiceListener> {
  return (_dispatch, getState, { services }) => {
    let transcript = EMPTY_TRANSCRIPT;
    let latestPhrase: PhraseSpan | null = null;
    let levelSamples: LevelSample[] = [];

    function handleResult(result: SpeechResult, nowMs: number): void {
      const settings = selectSettings(getState());
      transcript = applySpeechResult(transcript, result, nowMs);
      const words = getRecognizedWords(transcript);
      const detection = detectPhrases(words, latestPhrase, settings.sensitivity);
      latestPhrase = detection.latestPhrase;
      handlers.onSpeech({
        words,
        noteWords: detection.noteWords,
        newPhrases: detection.newPhrases,
        isAboveThreshold: isRecentPeakAboveThreshold(levelSamples, nowMs, settings),
      });
    }

    function handleLevel(levelDbfs: number, nowMs: number): void {
      levelSamples = [...getRecentSamples(levelSamples, nowMs), { levelDbfs, measuredAtMs: nowMs }];
      handlers.onLevel?.(levelDbfs);
    }

    function handleEvent(event: SpeechEvent): void {
      if (event.type === "start") transcript = completeUtterance(transcript);
      if (event.type === "result") handleResult(event, performance.now());
      if (event.type === "level") handleLevel(event.levelDbfs, performance.now());
      if (event.type === "error" && event.code === "interrupted") handlers.onInterruption?.();
    }

    const stop = superviseEngine(services, {
      hints: [...WAKE_PHRASES, ...selectStudents(getState()).map(({ name }) => name)],
      onStatusChange: handlers.onStatusChange,
      onEvent: handleEvent,
    });
    return { getNextPosition: () => transcript.nextPosition, stop };
  };
}
