import { clamp } from "@/lib/clamp";

import type { NumberedMarker } from "./marker";

export const TICK_WIDTH = 4;
const MIN_TICK_GAP = 1;
const TICK_TAP_RADIUS = 22;

/** Maps `durationMs` onto a track that is `width` points long. */
export type TimelineScale = { width: number; durationMs: number };

export function convertTimeToX(timeMs: number, { width, durationMs }: TimelineScale): number {
  "worklet";
  return durationMs > 0 ? clamp(timeMs / durationMs, 0, 1) * width : 0;
}

export function convertXToTimeMs(x: number, { width, durationMs }: TimelineScale): number {
  "worklet";
  return Math.round(clamp(x / width, 0, 1) * durationMs);
}

/** Returns the x of each tick to draw. A tick that would touch the previous one is omitted. */
export function getTickPositions(
  markers: readonly NumberedMarker[],
  scale: TimelineScale,
): number[] {
  const positions: number[] = [];
  for (const { timeMs } of markers) {
    const x = convertTimeToX(timeMs, scale);
    if (x - (positions.at(-1) ?? -Infinity) >= TICK_WIDTH + MIN_TICK_GAP) positions.push(x);
  }
  return positions;
}

/** Returns the marker nearest to `x` within `TICK_TAP_RADIUS`; the earlier one wins a tie. */
export function findTappedMarker(
  markers: readonly NumberedMarker[],
  x: number,
  scale: TimelineScale,
): NumberedMarker | undefined {
  const getDistance = ({ timeMs }: NumberedMarker): number =>
    Math.abs(convertTimeToX(timeMs, scale) - x);
  return markers
    .filter((marker) => getDistance(marker) <= TICK_TAP_RADIUS)
    .sort(
      (first, second) => getDistance(first) - getDistance(second) || first.number - second.number,
    )[0];
}
