import { logError } from "@/lib/logError";

import type { AppThunk } from "../types";
import { checkVideoAvailability } from "../videos/availabilityThunks";
import { selectLibraryVideos } from "../videos/videosSlice";
import { loadVideo } from "../videos/videoThunks";

/** Checks the videos in order. Never rejects: a video whose check fails keeps its state. */
export function checkVideos(videoIds: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    for (const id of videoIds) {
      await dispatch(checkVideoAvailability(id)).catch((error: unknown) => {
        logError("checkVideoAvailability", error);
      });
    }
  };
}

export function checkLoadedVideos(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(checkVideos(selectLibraryVideos(getState()).map(({ id }) => id)));
}

/** Prompts for gallery access, or opens the system settings if a prompt cannot restore it. */
export function restoreGalleryAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { permissions } }) => {
    if ((await permissions.getStatus("gallery")) !== "undetermined") {
      await permissions.openSystemSettings();
      return;
    }
    await permissions.request("gallery");
    await dispatch(checkLoadedVideos());
  };
}

/** Downloads a video that the system has offloaded to iCloud. */
export function downloadVideo(videoId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { gallery } }) => {
    const video = await dispatch(loadVideo(videoId));
    if (video?.galleryAssetId) await gallery.getReadableUri(video.galleryAssetId);
    await dispatch(checkVideoAvailability(videoId));
  };
}
