import { getErrorCode } from "@/lib/CodedError";
import { logError } from "@/lib/logError";
import { isCompleteCopy } from "@/media/compareFiles";
import { assertSpaceForGalleryCopy } from "@/services/freeSpace";
import { GALLERY_SAVE_ERROR_CODES } from "@/services/gallery";
import type { Services } from "@/services/services";

import type { AppThunk } from "../types";
import { checkVideoAvailability } from "./availabilityThunks";
import {
  fileReleased,
  fileRetained,
  gallerySaveEnded,
  gallerySaveStarted,
  selectIsFileRetained,
  selectIsSavingToGallery,
} from "./videoFilesSlice";
import { selectVideo, videoChanged } from "./videosSlice";
import { loadVideo, updateVideo } from "./videoThunks";

/** `unreadable` includes add-only gallery access, which can save an asset but not read it. */
type CopyVerification = "complete" | "incomplete" | "unreadable";

async function verifyGalleryCopy(
  { fileStorage, gallery }: Services,
  localUri: string,
  assetId: string,
): Promise<CopyVerification> {
  try {
    const availability = await gallery.getAvailability(assetId);
    if (availability === "missing") return "incomplete";
    if (availability !== "available") return "unreadable";
    const copyUri = await gallery.getReadableUri(assetId);
    return (await isCompleteCopy(fileStorage, localUri, copyUri)) ? "complete" : "incomplete";
  } catch (error) {
    logError("verifyGalleryCopy", error);
    return "unreadable";
  }
}

async function createGalleryCopy(
  services: Services,
  localPath: string,
  sizeBytes: number,
): Promise<string> {
  assertSpaceForGalleryCopy(services.fileStorage, sizeBytes);
  const localUri = services.fileStorage.getDocumentUri(localPath);
  const assetId = await services.gallery.saveVideo(localUri);
  if ((await verifyGalleryCopy(services, localUri, assetId)) === "incomplete") {
    throw new Error(`gallery asset ${assetId} differs from ${localPath}`);
  }
  return assetId;
}

/** Deletes the app's copy if the gallery has a complete copy and nothing retains the file. */
function deleteRedundantCopy(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, database }) => {
    const { localPath, galleryAssetId } = selectVideo(getState(), id) ?? {};
    if (!localPath || !galleryAssetId) return;

    const localUri = services.fileStorage.getDocumentUri(localPath);
    if ((await verifyGalleryCopy(services, localUri, galleryAssetId)) !== "complete") return;
    if (selectIsFileRetained(getState(), id)) return;

    // The store changes first, so that no reader obtains the path while the file is being deleted.
    dispatch(videoChanged({ id, changes: { localPath: null } }));
    try {
      await services.fileStorage.deleteEntry(localUri);
      await database.videos.update(id, { localPath: null });
    } catch (error) {
      logError("deleteRedundantCopy", error);
    }
  };
}

/** Never prompts or rejects: a failure is stored in the video's `gallerySaveFailure`. */
export function saveVideoToGallery(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, database }) => {
    if (selectIsSavingToGallery(getState(), id)) return;

    dispatch(gallerySaveStarted(id));
    try {
      const video = await dispatch(loadVideo(id));
      if (video?.localPath && video.galleryAssetId === null) {
        const galleryAssetId = await createGalleryCopy(services, video.localPath, video.sizeBytes);
        await dispatch(updateVideo(id, { galleryAssetId, gallerySaveFailure: null }));
      }
    } catch (error) {
      const changes = { gallerySaveFailure: getErrorCode(error, GALLERY_SAVE_ERROR_CODES) };
      if (changes.gallerySaveFailure === "unknown") logError("saveVideoToGallery", error);
      // The failure is shown even if the database write fails for the same reason.
      dispatch(videoChanged({ id, changes }));
      await database.videos
        .update(id, changes)
        .catch((writeError: unknown) => logError("videos.update", writeError));
    }
    dispatch(gallerySaveEnded(id));
    await dispatch(deleteRedundantCopy(id));
  };
}

/** The "Save to gallery" action: it prompts for access, or opens the system settings. */
export function requestGallerySave(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { permissions } }) => {
    if ((await permissions.getStatus("gallery")) === "denied") {
      await permissions.openSystemSettings();
      return;
    }
    await permissions.request("gallery");
    await dispatch(saveVideoToGallery(id));
  };
}

/** Completes the gallery saves and deletions that the previous launch did not finish. */
export function resumeGallerySaves(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    for (const video of await database.videos.listPendingGallerySaves()) {
      if (video.gallerySaveFailure !== null) continue;
      await dispatch(checkVideoAvailability(video.id));
      await dispatch(
        video.galleryAssetId === null
          ? saveVideoToGallery(video.id)
          : deleteRedundantCopy(video.id),
      );
    }
  };
}

/** Keeps the app's copy of a video until the returned function is called, once. */
export function retainVideoFile(id: string): AppThunk<() => void> {
  return (dispatch) => {
    dispatch(fileRetained(id));
    return () => {
      dispatch(fileReleased(id));
      void dispatch(deleteRedundantCopy(id));
    };
  };
}
