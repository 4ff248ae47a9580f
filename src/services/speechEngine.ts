import type { Unsubscribe } from "./common";

export type SpeechAvailability = "available" | "unsupported" | "languageMissing";

export type SpeechErrorCode =
  /** The engine timed out without speech. */
  | "noSpeech"
  /** A failure that a later start can recover from. */
  | "transient"
  | "notAllowed"
  | "unsupported"
  | "languageMissing"
  /** A call or another app took the audio session. */
  | "interrupted";

export type SpeechEvent =
  | { type: "start" }
  /** `transcript` covers the utterance so far. A final result can have an empty transcript. */
  | { type: "result"; transcript: string; isFinal: boolean }
  | { type: "level"; levelDbfs: number }
  | { type: "error"; code: SpeechErrorCode }
  | { type: "end" };

/** On-device English recognition. Every error ends a session, and the engine never restarts. */
export type SpeechEngine = {
  getAvailability: () => Promise<SpeechAvailability>;
  /** Asks the system to install the offline English model. Call it only from a button. */
  downloadLanguage: () => Promise<void>;
  /** Emits `start`, or `error` and `end`. `hints` are phrases that recognition should prefer. */
  start: (hints: readonly string[]) => void;
  /** Ends the session without a final result. `end` usually follows, but can be lost. */
  abort: () => void;
  subscribe: (listener: (event: SpeechEvent) => void) => Unsubscribe;
};
