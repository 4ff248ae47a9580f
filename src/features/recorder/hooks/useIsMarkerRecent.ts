import { useEffect, useState } from "react";

import { useAppSelector } from "@/store/hooks";
import { selectMarkerFeedback } from "@/store/recorder/recorderSlice";

/** Returns true for `durationMs` after a marker has been added or merged. */
export function useIsMarkerRecent(durationMs: number): boolean {
  const feedback = useAppSelector(selectMarkerFeedback);
  const [expiredFeedback, setExpiredFeedback] = useState(feedback);

  useEffect(() => {
    if (!feedback) return undefined;
    const timeoutId = setTimeout(() => setExpiredFeedback(feedback), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs, feedback]);

  return (
    feedback !== expiredFeedback && (feedback?.type === "added" || feedback?.type === "merged")
  );
}
