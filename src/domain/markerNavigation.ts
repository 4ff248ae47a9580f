import type { NumberedMarker } from "./marker";
import type { TimeRange } from "./timeRange";

/** A seek can end this much before its target. */
export const EARLY_TOLERANCE_MS = 50;
const LATE_TOLERANCE_MS = 500;
export const DURATION_AFTER_MARKER_MS = 4000;
export const DRAWING_DURATION_MS = 1000;

/** The positions for which a marker stays the active one. */
export type ActiveMarkerRange = TimeRange & { markerId: string };

export type Playhead = {
  positionMs: number;
  /** Set by a jump to a marker and cleared by any other seek. */
  jump: ActiveMarkerRange | null;
  loop: ActiveMarkerRange | null;
};

type Markers = readonly NumberedMarker[];

/** Returns the range from a marker's lead-in to 4 s after it, clamped to the video. */
export function getMarkerRange(timeMs: number, leadInMs: number, durationMs: number): TimeRange {
  return {
    startMs: Math.max(0, Math.min(timeMs, durationMs) - leadInMs),
    endMs: Math.min(timeMs + DURATION_AFTER_MARKER_MS, durationMs),
  };
}

export function getLoopRange(
  marker: NumberedMarker,
  leadInMs: number,
  durationMs: number,
): ActiveMarkerRange {
  return { markerId: marker.id, ...getMarkerRange(marker.timeMs, leadInMs, durationMs) };
}

/** Returns the range from the seek target to `LATE_TOLERANCE_MS` after the marker, inclusive. */
export function getJumpRange(
  marker: NumberedMarker,
  leadInMs: number,
  durationMs: number,
): ActiveMarkerRange {
  return {
    markerId: marker.id,
    startMs: getMarkerRange(marker.timeMs, leadInMs, durationMs).startMs,
    endMs: marker.timeMs + LATE_TOLERANCE_MS + 1,
  };
}

export function isPositionInRange(positionMs: number, { startMs, endMs }: TimeRange): boolean {
  return positionMs >= startMs - EARLY_TOLERANCE_MS && positionMs < endMs;
}

export function isPositionAtMarker(positionMs: number, { timeMs }: NumberedMarker): boolean {
  return positionMs >= timeMs - EARLY_TOLERANCE_MS && positionMs <= timeMs + LATE_TOLERANCE_MS;
}

/** Returns -1 if no marker is active, or if the active one is not in `markers`. */
function findActiveIndex(markers: Markers, { positionMs, jump, loop }: Playhead): number {
  const activeRange = loop ?? (jump && isPositionInRange(positionMs, jump) ? jump : null);
  return activeRange ? markers.findIndex(({ id }) => id === activeRange.markerId) : -1;
}

/** Returns -1 before the first marker. */
function findCurrentIndex(markers: Markers, playhead: Playhead): number {
  const activeIndex = findActiveIndex(markers, playhead);
  if (activeIndex !== -1) return activeIndex;
  return markers.findLastIndex(({ timeMs }) => timeMs - EARLY_TOLERANCE_MS <= playhead.positionMs);
}

/** Returns the active marker, otherwise the last one passed. `markers` must be in time order. */
export function findCurrentMarker(
  markers: Markers,
  playhead: Playhead,
): NumberedMarker | undefined {
  return markers[findCurrentIndex(markers, playhead)];
}

export function findNextMarker(markers: Markers, playhead: Playhead): NumberedMarker | undefined {
  return markers[findCurrentIndex(markers, playhead) + 1];
}

/** Returns the current marker if the playhead has left it, otherwise the one before it. */
export function findPreviousMarker(
  markers: Markers,
  playhead: Playhead,
): NumberedMarker | undefined {
  const index = findCurrentIndex(markers, playhead);
  const marker = markers[index];
  if (!marker) return undefined;

  const isActive = index === findActiveIndex(markers, playhead);
  return isActive || isPositionAtMarker(playhead.positionMs, marker) ? markers[index - 1] : marker;
}

/** A drawing shows while paused at its marker, and for 1 s from its marker during playback. */
export function findMarkerWithVisibleDrawing(
  markers: Markers,
  positionMs: number,
  isPlaying: boolean,
): NumberedMarker | undefined {
  return markers.findLast((marker) => {
    if (marker.drawing.length === 0) return false;
    const playbackRange = { startMs: marker.timeMs, endMs: marker.timeMs + DRAWING_DURATION_MS };
    return isPlaying
      ? isPositionInRange(positionMs, playbackRange)
      : isPositionAtMarker(positionMs, marker);
  });
}
