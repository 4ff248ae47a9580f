const START_TIMEOUT_MS = 5000;
/** iOS can stop recognition without an event, which shows only as an absence of levels. */
const LEVEL_TIMEOUT_MS = 3000;
const END_TIMEOUT_MS = 1000;
const RESTART_DELAY_MS = 300;
const MAX_FAILURE_COUNT = 5;
/** A session that lasts this long ends a series of failures, even if nobody speaks. */
const STABLE_SESSION_MS = 10_000;

export type VoiceOffReason =
  | "microphoneDenied"
  | "switchedOff"
  | "unsupported"
  | "languageMissing"
  | "engineFailed"
  | "microphoneBusy";

export type VoiceStatus = "starting" | "listening" | VoiceOffReason;

/** `failureCount` is the number of consecutive sessions that failed. */
export type ListeningState =
  | { phase: "checking" }
  | { phase: "starting" | "aborting" | "waiting"; failureCount: number }
  | { phase: "listening"; failureCount: number; startedAtMs: number; hasLevels: boolean }
  | { phase: "off"; reason: VoiceOffReason };

export type ListeningEvent =
  | { type: "available" | "start" | "level" | "result" | "noSpeech" | "failure" | "end" }
  /** The time from `getListeningTimeoutMs` has passed without a change of state. */
  | { type: "timeout" }
  | { type: "unavailable"; reason: VoiceOffReason };

export function isVoiceOff(status: VoiceStatus): status is VoiceOffReason {
  return status !== "starting" && status !== "listening";
}

export function getVoiceStatus(state: ListeningState): VoiceStatus {
  if (state.phase === "off") return state.reason;
  return state.phase === "listening" ? "listening" : "starting";
}

/** Returns how long `state` may last, or null if it has no limit. */
export function getListeningTimeoutMs(state: ListeningState): number | null {
  switch (state.phase) {
    case "starting":
      return START_TIMEOUT_MS;
    case "listening":
      return state.hasLevels ? LEVEL_TIMEOUT_MS : null;
    case "aborting":
      return END_TIMEOUT_MS;
    case "waiting":
      return RESTART_DELAY_MS * 2 ** state.failureCount;
    case "checking":
    case "off":
      return null;
  }
}

function countFailure(previousFailureCount: number): ListeningState {
  const failureCount = previousFailureCount + 1;
  return failureCount < MAX_FAILURE_COUNT
    ? { phase: "aborting", failureCount }
    : { phase: "off", reason: "engineFailed" };
}

/**
 * The restart policy. Every restart passes through `aborting`, `waiting` and `starting`, so two
 * engine sessions never overlap. Returns `state` itself if the event does not apply to it.
 */
export function transitionListening(
  state: ListeningState,
  event: ListeningEvent,
  nowMs: number,
): ListeningState {
  if (state.phase === "off") return state;
  if (event.type === "unavailable") return { phase: "off", reason: event.reason };

  const hasEnded = event.type === "end" || event.type === "timeout";
  switch (state.phase) {
    case "checking":
      return event.type === "available" ? { phase: "starting", failureCount: 0 } : state;
    case "starting":
      if (event.type === "start") {
        return { ...state, phase: "listening", startedAtMs: nowMs, hasLevels: false };
      }
      return event.type === "failure" || hasEnded ? countFailure(state.failureCount) : state;
    case "listening": {
      const failureCount = nowMs - state.startedAtMs < STABLE_SESSION_MS ? state.failureCount : 0;
      if (event.type === "level") return { ...state, hasLevels: true };
      if (event.type === "result") return { ...state, failureCount: 0 };
      if (event.type === "noSpeech") return { phase: "aborting", failureCount: 0 };
      if (event.type === "failure") return countFailure(failureCount);
      if (event.type === "timeout") return { phase: "aborting", failureCount };
      return event.type === "end" ? { phase: "waiting", failureCount } : state;
    }
    case "aborting":
      return hasEnded ? { ...state, phase: "waiting" } : state;
    case "waiting":
      return event.type === "timeout" ? { ...state, phase: "starting" } : state;
  }
}
