import { clamp } from "@/lib/clamp";

/** The threshold moves 2 dB per sensitivity step, so it is always on a segment boundary. */
const SEGMENT_RANGE_DB = 2;

export const SEGMENT_COUNT = 36;

const MIN_LEVEL_DBFS = -SEGMENT_COUNT * SEGMENT_RANGE_DB;

/** Returns the index of the segment that contains `levelDbfs`, or -1 below the scale. */
export function getSegmentIndex(levelDbfs: number): number {
  "worklet";
  return clamp(Math.floor((levelDbfs - MIN_LEVEL_DBFS) / SEGMENT_RANGE_DB), -1, SEGMENT_COUNT - 1);
}

/** Formats `levelDbfs`, limited to the scale and rounded down, with a true minus sign. */
export function formatLevel(levelDbfs: number): string {
  return String(Math.floor(clamp(levelDbfs, MIN_LEVEL_DBFS, 0))).replace("-", "−");
}
