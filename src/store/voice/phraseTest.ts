import type { VoiceStatus } from "@/domain/listening";
import { joinSpokenWords } from "@/domain/spokenWord";
import { logError } from "@/lib/logError";
import type { Unsubscribe } from "@/services/common";

import type { AppThunk } from "../types";
import { type RecognizedSpeech, startListening, type VoiceListener } from "./voiceListener";

const SHOWN_WORD_COUNT = 12;

export type PhraseTestHandlers = {
  onStatusChange: (status: VoiceStatus) => void;
  /** Receives the level before gain. */
  onLevel: (levelDbfs: number) => void;
  /** Receives the last `SHOWN_WORD_COUNT` words. */
  onTranscript: (text: string) => void;
  /** Called once for each spoken phrase; `isAboveThreshold` tells whether it would add a marker. */
  onPhrase: (isAboveThreshold: boolean) => void;
};

/** Runs the Recorder's detector, without a camera, until the returned function is called. */
export function startPhraseTest(handlers: PhraseTestHandlers): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { audio, permissions } }) => {
    const { onStatusChange, onLevel, onTranscript, onPhrase } = handlers;
    let listener: VoiceListener | undefined;
    let isStopped = false;

    function handleSpeech({ words, newPhrases, isAboveThreshold }: RecognizedSpeech): void {
      onTranscript(joinSpokenWords(words.slice(-SHOWN_WORD_COUNT)));
      newPhrases.forEach(() => onPhrase(isAboveThreshold));
    }

    async function startListener(): Promise<void> {
      await permissions.request("microphone");
      if (!isStopped) await audio.prepareForRecording();
      if (isStopped) return;
      listener = dispatch(startListening({ onStatusChange, onLevel, onSpeech: handleSpeech }));
    }

    startListener().catch((error: unknown) => {
      logError("startPhraseTest", error);
      onStatusChange("engineFailed");
    });

    return () => {
      isStopped = true;
      listener?.stop();
      audio.restorePlayback().catch((error: unknown) => logError("restorePlayback", error));
    };
  };
}
