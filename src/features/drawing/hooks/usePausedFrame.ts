import { type StatusChangeEventPayload, useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useState } from "react";

import { seekPlayer } from "@/components/media/seekPlayer";
import type { Video } from "@/domain/video";
import { logError } from "@/lib/logError";
import { useServices } from "@/store/hooks";
import { getPlaybackUri } from "@/store/videos/videoUris";

type PausedFrame = { player: VideoPlayer; hasLoaded: boolean; hasFailed: boolean };

function usePlayerStatus(player: VideoPlayer): VideoPlayer["status"] {
  const [status, setStatus] = useState(player.status);

  useEffect(() => {
    function handleStatusChange(change: StatusChangeEventPayload): void {
      if (change.error) logError("VideoPlayer", change.error);
      setStatus(change.status);
    }

    const subscription = player.addListener("statusChange", handleStatusChange);
    // A local file can finish loading between the render and this effect.
    handleStatusChange({ status: player.status });
    return () => subscription.remove();
  }, [player]);

  return status;
}

/** Returns a player that is paused at `timeMs`. Player, under this route, retains the file. */
export function usePausedFrame(video: Video, timeMs: number): PausedFrame {
  const { fileStorage } = useServices();
  const player = useVideoPlayer(getPlaybackUri(video, fileStorage));
  const status = usePlayerStatus(player);

  // Stays true, because Android reports `loading` again during the seek.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === "readyToPlay" && !hasLoaded) setHasLoaded(true);

  useEffect(() => {
    if (hasLoaded) seekPlayer(player, timeMs);
  }, [player, hasLoaded, timeMs]);

  return { player, hasLoaded, hasFailed: status === "error" };
}
