import type { SpeechEngine, SpeechEvent } from "@/services/speechEngine";

import { createEmitter } from "./emitter";

export function createScriptedSpeechEngine(): SpeechEngine {
  const { emit, subscribe } = createEmitter<SpeechEvent>();
  return {
    getAvailability: async () => "available",
    downloadLanguage: () => Promise.resolve(),
    start: () => emit({ type: "start" }),
    abort: () => emit({ type: "end" }),
    subscribe,
  };
}
