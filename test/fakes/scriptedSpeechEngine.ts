import { createEmitter } from "@/lib/emitter";
import type {
  SpeechAvailability,
  SpeechEngine,
  SpeechErrorCode,
  SpeechEvent,
} from "@/services/speechEngine";

export const WORD_INTERVAL_MS = 400;

/**
 * `finalPerUtterance` is Android and iOS 18. `growing` is iOS 16 and 17, where some devices are
 * `resetting`: they begin a new transcript for each utterance without a final result.
 */
export const RESULT_PATTERNS = ["finalPerUtterance", "growing", "resetting"] as const;

type ResultPattern = (typeof RESULT_PATTERNS)[number];

type EngineOptions = {
  availability: SpeechAvailability;
  resultPattern: ResultPattern;
  /** What `start` emits: its event, nothing, or an error. */
  startResponse: "start" | "nothing" | SpeechErrorCode;
};

/** An engine that recognizes what a test says to it. It emits a level only when told to. */
export function createScriptedSpeechEngine() {
  let events = createEmitter<SpeechEvent>();
  const options: EngineOptions = {
    availability: "available",
    resultPattern: "finalPerUtterance",
    startResponse: "start",
  };
  const hintsByStart: (readonly string[])[] = [];
  let session: { transcript: string } | null = null;

  function endSession() {
    session = null;
    events.emit({ type: "end" });
  }

  function failSession(code: SpeechErrorCode) {
    session = null;
    events.emit({ type: "error", code });
    events.emit({ type: "end" });
  }

  function emitResult(transcript: string, isFinal = false) {
    if (session) events.emit({ type: "result", transcript, isFinal });
  }

  /** Emits a partial result after each word, and advances Jest's fake timers between them. */
  async function speak(utterance: string) {
    if (session && options.resultPattern !== "growing") session.transcript = "";
    for (const word of utterance.split(" ")) {
      await jest.advanceTimersByTimeAsync(WORD_INTERVAL_MS);
      if (!session) continue;
      session.transcript += session.transcript === "" ? word : ` ${word}`;
      emitResult(session.transcript);
    }
    if (session && options.resultPattern === "finalPerUtterance") {
      emitResult(session.transcript, true);
    }
  }

  const engine: SpeechEngine = {
    getAvailability: async () => options.availability,
    async downloadLanguage() {
      options.availability = "available";
    },
    start(hints) {
      hintsByStart.push(hints);
      if (session) throw new Error("start was called during a session");
      session = { transcript: "" };
      if (options.startResponse === "start") events.emit({ type: "start" });
      else if (options.startResponse !== "nothing") failSession(options.startResponse);
    },
    abort() {
      if (session) endSession();
    },
    subscribe: (listener) => events.subscribe(listener),
  };

  return {
    ...engine,
    options,
    hintsByStart,
    isListening: () => session !== null,
    speak,
    emitResult,
    emitLevel: (levelDbfs: number) => events.emit({ type: "level", levelDbfs }),
    endSession,
    failSession,
    /** Drops the session and every listener, as process termination does. */
    reset() {
      session = null;
      events = createEmitter();
    },
  };
}
