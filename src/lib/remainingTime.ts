/** `progress` is from 0 to 1; `timeMs` is from a monotonic clock. */
export type ProgressSample = { progress: number; timeMs: number };

const MIN_SAMPLE_SPAN_MS = 1000;

/**
 * Extrapolates the mean rate between `first` and `latest` to a progress of 1. Returns null if the
 * samples span less than `MIN_SAMPLE_SPAN_MS` or progress has not increased.
 */
export function estimateRemainingMs(first: ProgressSample, latest: ProgressSample): number | null {
  const elapsedMs = latest.timeMs - first.timeMs;
  const progressDelta = latest.progress - first.progress;
  if (elapsedMs < MIN_SAMPLE_SPAN_MS || progressDelta <= 0) return null;

  return Math.round(((1 - latest.progress) / progressDelta) * elapsedMs);
}
