import { clamp } from "@/lib/clamp";

import { isPositionInRange, type ActiveMarkerRange, type Playhead } from "./markerNavigation";
import type { VideoMetadata } from "./video";

export const PLAYBACK_SPEEDS = [0.25, 0.5, 0.75, 1, 1.5, 2] as const;

export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

/** `playing` is the user's intent: it includes buffering, and scrubbing during playback. */
type PlaybackStatus = "loading" | "paused" | "playing" | "ended" | "failed";

export type PlaybackState = Playhead & {
  status: PlaybackStatus;
  speed: PlaybackSpeed;
  isScrubbing: boolean;
};

export type PlaybackEvent =
  | { type: "load" | "play" | "fail" | "scrubStart" | "scrubEnd" }
  | { type: "pause" | "end" | "progress" | "seek"; positionMs: number }
  | { type: "jump"; jump: ActiveMarkerRange }
  | { type: "loopChange"; loop: ActiveMarkerRange | null }
  | { type: "speedChange"; speed: PlaybackSpeed };

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  status: "loading",
  positionMs: 0,
  jump: null,
  loop: null,
  speed: 1,
  isScrubbing: false,
};

function movePlayhead(
  state: PlaybackState,
  positionMs: number,
  jump: ActiveMarkerRange | null,
): PlaybackState {
  const { status, loop } = state;
  return {
    ...state,
    status: status === "ended" ? "paused" : status,
    positionMs,
    jump,
    loop: loop && isPositionInRange(positionMs, loop) ? loop : null,
  };
}

/** `failed` is final: a retry creates a new player. */
export function transitionPlayback(state: PlaybackState, event: PlaybackEvent): PlaybackState {
  if (state.status === "failed") return state;

  switch (event.type) {
    case "load":
      return state.status === "loading" ? { ...state, status: "paused" } : state;
    case "play":
      return { ...state, status: "playing" };
    case "pause":
      return { ...state, status: "paused", positionMs: event.positionMs };
    case "end":
      return { ...state, status: "ended", positionMs: event.positionMs };
    case "fail":
      return { ...state, status: "failed" };
    case "progress":
      return { ...state, positionMs: event.positionMs };
    case "seek":
      return movePlayhead(state, event.positionMs, null);
    case "jump":
      return movePlayhead(state, event.jump.startMs, event.jump);
    case "scrubStart":
      return { ...state, isScrubbing: true };
    case "scrubEnd":
      return { ...state, isScrubbing: false };
    case "loopChange":
      return { ...state, loop: event.loop };
    case "speedChange":
      return { ...state, speed: event.speed };
  }
}

/**
 * Returns a time in the frame that is `frameCount` frames from the one at `positionMs`. It is the
 * first whole millisecond after the frame's start, because Android truncates a seek target.
 */
export function getFrameStepTimeMs(
  positionMs: number,
  frameCount: number,
  { frameRate, durationMs }: Pick<VideoMetadata, "frameRate" | "durationMs">,
): number {
  const lastIndex = Math.ceil((durationMs * frameRate) / 1000) - 1;
  const currentIndex = Math.min(Math.floor((positionMs * frameRate) / 1000), lastIndex);
  const index = clamp(currentIndex + frameCount, 0, lastIndex);
  return Math.floor((index * 1000) / frameRate) + 1;
}
