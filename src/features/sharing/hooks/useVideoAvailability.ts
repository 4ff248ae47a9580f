import type { VideoAvailability } from "@/domain/video";
import { useAppSelector } from "@/store/hooks";
import { selectVideoAvailability } from "@/store/videos/videoFilesSlice";

/** A video counts as available until its first check; an export checks again when it starts. */
export function useVideoAvailability(videoId: string): VideoAvailability {
  return useAppSelector((state) => selectVideoAvailability(state, videoId)) ?? "available";
}
