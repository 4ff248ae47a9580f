import { useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useState } from "react";

import { seekPlayer } from "@/components/media/seekPlayer";
import type { Video } from "@/domain/video";
import { logError } from "@/lib/logError";
import { useServices } from "@/store/hooks";
import { getPlaybackUri } from "@/store/videos/videoUris";

type FrameStatus = "loading" | "ready" | "failed";

/** Returns a player that is paused at `timeMs`. Player, under this route, retains the file. */
export function usePausedFrame(
  video: Video,
  timeMs: number,
): { player: VideoPlayer; status: FrameStatus } {
  const { fileStorage } = useServices();
  const player = useVideoPlayer(getPlaybackUri(video, fileStorage));
  const [status, setStatus] = useState<FrameStatus>("loading");

  // Android reports `loading` again during the seek, which must not start another seek.
  useEventListener(player, "statusChange", (change) => {
    if (change.status === "readyToPlay") setStatus("ready");
    if (change.status === "error") {
      logError("VideoPlayer", change.error);
      setStatus("failed");
    }
  });

  useEffect(() => {
    if (status === "ready") seekPlayer(player, timeMs);
  }, [player, status, timeMs]);

  return { player, status };
}
