import {
  getListeningTimeoutMs,
  getVoiceStatus,
  type ListeningEvent,
  type ListeningState,
  transitionListening,
  type VoiceStatus,
} from "@/domain/listening";
import { logError } from "@/lib/logError";
import type { Unsubscribe } from "@/services/common";
import type { Services } from "@/services/services";
import type { SpeechErrorCode, SpeechEvent } from "@/services/speechEngine";

const EVENTS_BY_ERROR_CODE: Record<SpeechErrorCode, ListeningEvent> = {
  noSpeech: { type: "noSpeech" },
  transient: { type: "failure" },
  interrupted: { type: "failure" },
  // The microphone permission is checked before the first start, so this is the engine's refusal.
  notAllowed: { type: "unavailable", reason: "engineFailed" },
  unsupported: { type: "unavailable", reason: "unsupported" },
  languageMissing: { type: "unavailable", reason: "languageMissing" },
};

type EngineServices = Pick<Services, "permissions" | "speechEngine">;

type EngineOptions = {
  hints: readonly string[];
  onStatusChange: (status: VoiceStatus) => void;
  onEvent: (event: SpeechEvent) => void;
};

async function checkAvailability(services: EngineServices): Promise<ListeningEvent> {
  try {
    if ((await services.permissions.getStatus("microphone")) !== "granted") {
      return { type: "unavailable", reason: "microphoneDenied" };
    }
    const availability = await services.speechEngine.getAvailability();
    return availability === "available"
      ? { type: "available" }
      : { type: "unavailable", reason: availability };
  } catch (error) {
    logError("checkAvailability", error);
    return { type: "unavailable", reason: "engineFailed" };
  }
}

/** Keeps the engine running under `transitionListening` until the returned function is called. */
export function superviseEngine(services: EngineServices, options: EngineOptions): Unsubscribe {
  const { speechEngine } = services;
  let state: ListeningState = { phase: "checking" };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function hasSession({ phase }: ListeningState): boolean {
    return phase === "starting" || phase === "listening";
  }

  function sendEvent(event: ListeningEvent): void {
    if (isStopped) return;
    const previous = state;
    const next = transitionListening(previous, event, performance.now());
    if (next === previous) return;
    state = next;

    clearTimeout(timer);
    const timeoutMs = getListeningTimeoutMs(next);
    if (timeoutMs !== null) timer = setTimeout(() => sendEvent({ type: "timeout" }), timeoutMs);

    if (getVoiceStatus(next) !== getVoiceStatus(previous)) {
      options.onStatusChange(getVoiceStatus(next));
    }
    if (next.phase === "starting") speechEngine.start(options.hints);
    if (hasSession(previous) && (next.phase === "aborting" || next.phase === "off")) {
      speechEngine.abort();
    }
  }

  const unsubscribe = speechEngine.subscribe((event) => {
    options.onEvent(event);
    sendEvent(event.type === "error" ? EVENTS_BY_ERROR_CODE[event.code] : { type: event.type });
  });
  options.onStatusChange(getVoiceStatus(state));
  void checkAvailability(services).then(sendEvent);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
    if (hasSession(state)) speechEngine.abort();
  };
}
