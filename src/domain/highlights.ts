import { getVisibleTimeMs } from "./captions";
import type { Marker } from "./marker";
import { getMarkerRange } from "./markerNavigation";
import type { TimeRange } from "./timeRange";

/** Joins the ranges that touch or overlap. `ranges` must be sorted by `startMs`. */
function joinRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const joinedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of ranges) {
    const lastRange = joinedRanges.at(-1);
    if (lastRange && startMs <= lastRange.endMs) {
      lastRange.endMs = Math.max(lastRange.endMs, endMs);
    } else {
      joinedRanges.push({ startMs, endMs });
    }
  }
  return joinedRanges;
}

/** Returns the sorted, disjoint source ranges around `markers`, which must be in time order. */
export function getHighlightRanges(
  markers: readonly Marker[],
  leadInMs: number,
  durationMs: number,
): TimeRange[] {
  return joinRanges(
    markers.map(({ timeMs }) =>
      getMarkerRange(getVisibleTimeMs(timeMs, durationMs), leadInMs, durationMs),
    ),
  );
}

export function getTotalDurationMs(ranges: readonly TimeRange[]): number {
  return ranges.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}

/** Returns whether the soundtrack within `ranges` holds part of one of `dictations`. */
export function containsDictation(
  ranges: readonly TimeRange[],
  dictations: readonly TimeRange[],
): boolean {
  return dictations.some((dictation) =>
    ranges.some(({ startMs, endMs }) => startMs < dictation.endMs && dictation.startMs < endMs),
  );
}
