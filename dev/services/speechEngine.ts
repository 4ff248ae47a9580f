import { createEmitter } from "@/lib/emitter";
import type { Unsubscribe } from "@/services/common";
import type { SpeechEngine, SpeechErrorCode, SpeechEvent } from "@/services/speechEngine";

import { phone } from "../simulator/phone";
import { subscribeToLevel } from "./microphone";

/** Recognizes only `simulator.simulateSpeech`: a browser's own engine sends audio to a server. */
export function createSpeechEngine(): SpeechEngine {
  const events = createEmitter<SpeechEvent>();
  let sessionSubscriptions: Unsubscribe[] = [];

  /** Native events never arrive during the call that causes them. */
  function emitEvent(event: SpeechEvent): void {
    queueMicrotask(() => {
      events.emit(event);
    });
  }

  function unsubscribeSession(): void {
    for (const unsubscribe of sessionSubscriptions) unsubscribe();
    sessionSubscriptions = [];
  }

  function endSession(errorCode?: SpeechErrorCode): void {
    unsubscribeSession();
    if (errorCode) emitEvent({ type: "error", code: errorCode });
    emitEvent({ type: "end" });
  }

  function startSession(): void {
    if (phone.getState().permissions.microphone === "denied") {
      endSession("notAllowed");
      return;
    }

    unsubscribeSession();
    sessionSubscriptions = [
      subscribeToLevel((levelDbfs) => {
        emitEvent({ type: "level", levelDbfs });
      }),
      phone.speechResults.subscribe((result) => {
        emitEvent({ type: "result", ...result });
      }),
      phone.stateChanges.subscribe(({ isInCall }) => {
        if (isInCall) endSession("interrupted");
      }),
    ];
    emitEvent({ type: "start" });
  }

  return {
    getAvailability: () => Promise.resolve(phone.getState().speechAvailability),
    downloadLanguage: () => Promise.resolve(),
    start: startSession,
    abort() {
      endSession();
    },
    subscribe: events.subscribe,
  };
}
