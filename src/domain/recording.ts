import { DOUBLE_TAP_MS } from "@/lib/doubleTap";

import type { StopReason } from "./video";

export type RecordingState =
  /** `hasFailed` means that the last attempt produced neither a video nor a marker. */
  | { phase: "idle"; hasFailed: boolean }
  | { phase: "starting" }
  | { phase: "recording"; videoId: string; startedAtMs: number }
  | { phase: "saving" | "saveFailed"; videoId: string; stopReason: StopReason | null }
  | { phase: "saved"; videoId: string };

export type RecordingEvent =
  | { type: "start" | "discarded" | "saved" | "saveFailed" | "retrySave" }
  | { type: "started"; videoId: string; nowMs: number }
  /** `reason` is null for the Stop button. */
  | { type: "stop"; reason: StopReason | null; nowMs: number };

export const IDLE_RECORDING: RecordingState = { phase: "idle", hasFailed: false };

/** Returns `state` itself if the event does not apply to it, so the first stop reason wins. */
export function transitionRecording(state: RecordingState, event: RecordingEvent): RecordingState {
  switch (state.phase) {
    case "idle":
      return event.type === "start" ? { phase: "starting" } : state;
    case "starting":
      if (event.type === "started") {
        return { phase: "recording", videoId: event.videoId, startedAtMs: event.nowMs };
      }
      if (event.type === "stop" && event.reason !== null) return IDLE_RECORDING;
      return event.type === "discarded" ? { phase: "idle", hasFailed: true } : state;
    case "recording":
      if (event.type !== "stop") return state;
      // Stop replaces Record on screen.
      if (event.reason === null && event.nowMs - state.startedAtMs < DOUBLE_TAP_MS) return state;
      return { phase: "saving", videoId: state.videoId, stopReason: event.reason };
    case "saving":
      if (event.type === "saved") return { phase: "saved", videoId: state.videoId };
      if (event.type === "saveFailed") return { ...state, phase: "saveFailed" };
      return event.type === "discarded" ? { phase: "idle", hasFailed: true } : state;
    case "saveFailed":
      return event.type === "retrySave" ? { ...state, phase: "saving" } : state;
    case "saved":
      return state;
  }
}
