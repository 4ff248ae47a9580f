import type { Resolution } from "./settings";

const MEGABYTE = 1_000_000;
const WARNING_FREE_BYTES = 500 * MEGABYTE;
const MIN_FREE_BYTES = 100 * MEGABYTE;

/** Typical sizes of H.264 phone video at 30 frames per second. */
const BYTES_PER_MINUTE: Record<Resolution, number> = {
  "720p": 80 * MEGABYTE,
  "1080p": 130 * MEGABYTE,
  "2160p": 360 * MEGABYTE,
};

/** `low` is a warning. At `full` a recording stops and none can start. */
export type StorageLevel = "sufficient" | "low" | "full";

export function getStorageLevel(freeBytes: number): StorageLevel {
  if (freeBytes < MIN_FREE_BYTES) return "full";
  return freeBytes < WARNING_FREE_BYTES ? "low" : "sufficient";
}

/** Estimates the whole minutes that can be recorded before storage is `full`. */
export function estimateRecordableMinutes(freeBytes: number, resolution: Resolution): number {
  return Math.max(0, Math.floor((freeBytes - MIN_FREE_BYTES) / BYTES_PER_MINUTE[resolution]));
}
