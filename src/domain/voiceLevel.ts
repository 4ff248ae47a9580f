import type { Settings } from "./settings";

/** Recognized text arrives after its sound, so detection uses the peak of this much history. */
const LEVEL_HISTORY_MS = 2500;

export type DetectionSettings = Pick<Settings, "sensitivity" | "micGain">;

export type LevelSample = { levelDbfs: number; measuredAtMs: number };

export function applyGain(levelDbfs: number, micGain: number): number {
  "worklet";
  return levelDbfs + 20 * Math.log10(micGain);
}

/**
 * Returns the detection threshold, `0.95 - 0.05 * sensitivity` on a scale that maps -78 dBFS to 0
 * and -38 dBFS to 1. On a linear amplitude scale no voice at 4 m would reach it.
 */
export function getThresholdDbfs(sensitivity: number): number {
  "worklet";
  return -40 - 2 * sensitivity;
}

/** `levelDbfs` is the microphone level before gain. */
export function isLevelAboveThreshold(levelDbfs: number, settings: DetectionSettings): boolean {
  "worklet";
  return applyGain(levelDbfs, settings.micGain) >= getThresholdDbfs(settings.sensitivity);
}

export function getRecentSamples(samples: readonly LevelSample[], nowMs: number): LevelSample[] {
  return samples.filter(({ measuredAtMs }) => nowMs - measuredAtMs <= LEVEL_HISTORY_MS);
}

/** Returns true without recent samples, because some Android engines report no level. */
export function isRecentPeakAboveThreshold(
  samples: readonly LevelSample[],
  nowMs: number,
  settings: DetectionSettings,
): boolean {
  const recentSamples = getRecentSamples(samples, nowMs);
  return (
    recentSamples.length === 0 ||
    recentSamples.some(({ levelDbfs }) => isLevelAboveThreshold(levelDbfs, settings))
  );
}
