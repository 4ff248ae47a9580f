import { isVoiceOff, type VoiceOffReason, type VoiceStatus } from "@/domain/listening";

import { selectSettings } from "../settings/settingsSlice";
import type { AppThunk } from "../types";
import { startListening, type VoiceHandlers, type VoiceListener } from "../voice/voiceListener";
import { recorderChanged, selectIsMuted, selectVoiceStatus } from "./recorderSlice";

const START_WAIT_TIMEOUT_MS = 2000;

/** The Recorder's listener, with its status kept in the store. */
export type RecorderVoice = {
  /** Replaces a running listener. */
  start: () => void;
  stop: (reason?: VoiceOffReason) => void;
  /** Resolves when recognition has started or is off, and after a timeout at the latest. */
  waitForStart: () => Promise<void>;
  /** Returns the position of the next spoken word, or null while voice marking is off. */
  getNextPosition: () => number | null;
};

export function createRecorderVoice(handlers: VoiceHandlers): AppThunk<RecorderVoice> {
  return (dispatch, getState) => {
    let listener: VoiceListener | undefined;
    let endWait: (() => void) | undefined;

    function setStatus(voiceStatus: VoiceStatus): void {
      dispatch(recorderChanged({ voiceStatus }));
      handlers.onStatusChange(voiceStatus);
      if (voiceStatus !== "starting") endWait?.();
    }

    function stopListener(): void {
      listener?.stop();
      listener = undefined;
    }

    return {
      start() {
        stopListener();
        if (selectIsMuted(getState())) setStatus("microphoneDenied");
        else if (!selectSettings(getState()).wakeEnabled) setStatus("switchedOff");
        else listener = dispatch(startListening({ ...handlers, onStatusChange: setStatus }));
      },
      stop(reason) {
        stopListener();
        if (reason) setStatus(reason);
      },
      async waitForStart() {
        if (selectVoiceStatus(getState()) !== "starting") return;
        await new Promise<void>((resolve) => {
          endWait = resolve;
          setTimeout(resolve, START_WAIT_TIMEOUT_MS);
        });
      },
      getNextPosition() {
        if (!listener || isVoiceOff(selectVoiceStatus(getState()))) return null;
        return listener.getNextPosition();
      },
    };
  };
}
