import type { VideoAvailability } from "@/domain/video";

import type { AppThunk } from "../types";
import { availabilityChecked } from "./videoFilesSlice";
import { loadVideo, updateVideo } from "./videoThunks";

/** Checks which copies of a video exist, and updates its availability and stored status. */
export function checkVideoAvailability(id: string): AppThunk<Promise<VideoAvailability>> {
  return async (dispatch, _getState, { services: { fileStorage, gallery } }) => {
    const video = await dispatch(loadVideo(id));
    if (!video || video.status === "recording") return "missing";

    const { localPath, galleryAssetId } = video;
    const hasLocalCopy =
      localPath !== null &&
      (await fileStorage.getFileSize(fileStorage.getDocumentUri(localPath))) !== null;

    const galleryAvailability =
      galleryAssetId === null ? "missing" : await gallery.getAvailability(galleryAssetId);

    // A reference to a lost copy is removed only while the other copy exists.
    if (hasLocalCopy && galleryAssetId !== null && galleryAvailability === "missing") {
      await dispatch(updateVideo(id, { galleryAssetId: null, gallerySaveFailure: "unknown" }));
    }
    if (!hasLocalCopy && localPath !== null && galleryAvailability !== "missing") {
      await dispatch(updateVideo(id, { localPath: null }));
    }

    const availability = hasLocalCopy ? "available" : galleryAvailability;
    const status = availability === "missing" ? "missing" : "ready";
    if (status !== video.status) await dispatch(updateVideo(id, { status }));
    dispatch(availabilityChecked({ id, availability }));
    return availability;
  };
}
