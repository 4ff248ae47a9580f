/** `firstFrameAtMs` is on the monotonic clock; null until the camera reports a duration. */
export type MarkerClock = { firstFrameAtMs: number | null };

export const UNSTARTED_MARKER_CLOCK: MarkerClock = { firstFrameAtMs: null };

/** Progress events are only ever delayed, so the earliest estimate of the first frame is the best. */
export function synchronizeMarkerClock(
  clock: MarkerClock,
  recordedDurationMs: number,
  nowMs: number,
): MarkerClock {
  // A duration of 0 can be reported at any time before the first frame.
  if (recordedDurationMs <= 0) return clock;
  return { firstFrameAtMs: Math.min(clock.firstFrameAtMs ?? Infinity, nowMs - recordedDurationMs) };
}

/** Converts a monotonic time to a time in the video, which is 0 before the first frame. */
export function getVideoTimeMs(clock: MarkerClock, monotonicTimeMs: number): number {
  if (clock.firstFrameAtMs === null) return 0;
  return Math.max(0, Math.round(monotonicTimeMs - clock.firstFrameAtMs));
}
