import { useEffect, useEffectEvent, useState } from "react";

import { estimateRemainingMs, type ProgressSample } from "@/lib/remainingTime";

const ESTIMATE_INTERVAL_MS = 1000;

/** Estimates the time until `progress` reaches 1 from its rate since mount; null while unknown. */
export function useRemainingMs(progress: number): number | null {
  const [remainingMs, setRemainingMs] = useState<number | null>(null);
  const takeSample = useEffectEvent((): ProgressSample => ({
    progress,
    timeMs: performance.now(),
  }));

  useEffect(() => {
    const firstSample = takeSample();
    const intervalId = setInterval(
      () => setRemainingMs(estimateRemainingMs(firstSample, takeSample())),
      ESTIMATE_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return remainingMs;
}
