import { useEffect, useState } from "react";

import { logError } from "@/lib/logError";
import { useAppDispatch } from "@/store/hooks";
import { checkVideos } from "@/store/library/accessThunks";
import { loadVideoForReview } from "@/store/player/playerThunks";
import { useLifecycleListener } from "@/store/useLifecycleListener";
import { retainVideoFile } from "@/store/videos/galleryThunks";

type LoadStatus = "loading" | "loaded" | "failed";

/**
 * Loads a video, its markers and its availability into the store, and checks the availability again
 * on foreground. The app's copy of the file is retained while the caller is mounted.
 */
export function useVideoLoader(videoId: string): { status: LoadStatus; reloadVideo: () => void } {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<LoadStatus>("loading");

  useEffect(() => dispatch(retainVideoFile(videoId)), [dispatch, videoId]);

  useEffect(() => {
    if (status !== "loading") return;
    dispatch(loadVideoForReview(videoId)).then(
      () => setStatus("loaded"),
      (error: unknown) => {
        logError("useVideoLoader", error);
        setStatus("failed");
      },
    );
  }, [dispatch, status, videoId]);

  useLifecycleListener("active", () => void dispatch(checkVideos([videoId])));

  return { status, reloadVideo: () => setStatus("loading") };
}
