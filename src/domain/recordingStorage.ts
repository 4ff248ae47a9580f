import type { Resolution } from "./settings";

const MINUTE_MS = 60_000;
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

/** Estimates the time until storage is `full`, rounded down to 1 minute, or to 10 from an hour on. */
export function estimateRecordableMs(freeBytes: number, resolution: Resolution): number {
  const usableBytes = Math.max(0, freeBytes - MIN_FREE_BYTES);
  const minutes = usableBytes / BYTES_PER_MINUTE[resolution];
  const stepMinutes = minutes < 60 ? 1 : 10;
  return Math.floor(minutes / stepMinutes) * stepMinutes * MINUTE_MS;
}
