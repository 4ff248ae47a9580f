import type { VideoPlayer } from "expo-video";

import { seekPlayer } from "@/components/media/seekPlayer";
import { isPositionInRange } from "@/domain/markerNavigation";

const THROTTLE_INTERVAL_MS = 80;
const TARGET_TOLERANCE_MS = 500;
const SEEK_TIMEOUT_MS = 2000;

type Seeker = {
  seek: (timeMs: number) => void;
  /** Seeks at most once in `THROTTLE_INTERVAL_MS`, to the latest `timeMs`. */
  seekThrottled: (timeMs: number) => void;
  cancelThrottledSeek: () => void;
  /** Returns false if `positionMs`, as reported by the player, precedes the pending seek. */
  confirmPosition: (positionMs: number) => boolean;
};

/** expo-video does not signal the end of a seek, so a position near its target confirms it. */
export function createSeeker(player: Pick<VideoPlayer, "currentTime">): Seeker {
  let pendingSeek: { targetMs: number; deadlineMs: number } | null = null;
  let throttledTargetMs: number | null = null;
  let throttleTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancelThrottledSeek(): void {
    clearTimeout(throttleTimeoutId);
    throttleTimeoutId = undefined;
    throttledTargetMs = null;
  }

  function seek(timeMs: number): void {
    cancelThrottledSeek();
    pendingSeek = { targetMs: timeMs, deadlineMs: performance.now() + SEEK_TIMEOUT_MS };
    seekPlayer(player, timeMs);
  }

  function seekThrottled(timeMs: number): void {
    if (throttleTimeoutId !== undefined) {
      throttledTargetMs = timeMs;
      return;
    }
    seek(timeMs);
    throttleTimeoutId = setTimeout(() => {
      throttleTimeoutId = undefined;
      if (throttledTargetMs !== null) seekThrottled(throttledTargetMs);
    }, THROTTLE_INTERVAL_MS);
  }

  function confirmPosition(positionMs: number): boolean {
    if (!pendingSeek) return true;

    const { targetMs, deadlineMs } = pendingSeek;
    const targetRange = { startMs: targetMs, endMs: targetMs + TARGET_TOLERANCE_MS };
    if (!isPositionInRange(positionMs, targetRange) && performance.now() < deadlineMs) {
      return false;
    }
    pendingSeek = null;
    return true;
  }

  return { seek, seekThrottled, cancelThrottledSeek, confirmPosition };
}
