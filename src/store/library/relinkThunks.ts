import type { Video } from "@/domain/video";

import type { AppThunk } from "../types";
import { discardEntry } from "../videos/discardThunks";
import { storeVideoFile } from "../videos/storeVideoFile";
import { availabilityChecked } from "../videos/videoFilesSlice";
import { loadVideo, updateVideo } from "../videos/videoThunks";
import { getVideoDirectoryPath } from "../videos/videoUris";
import type { PickedFile } from "./pickedFileThunks";

/** A relinked video is stored like an imported one: as the app's copy of a gallery original. */
const RELINKED_FIELDS = {
  origin: "imported",
  status: "ready",
  galleryAssetId: null,
  gallerySaveFailure: null,
  stopReason: null,
} satisfies Partial<Video>;

function discardUnreferencedFiles(videoId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { fileStorage } }) => {
    const video = await dispatch(loadVideo(videoId));
    const directoryPath = getVideoDirectoryPath(videoId);
    for (const file of await fileStorage.listFiles(fileStorage.getDocumentUri(directoryPath))) {
      const path = `${directoryPath}/${file.name}`;
      const isReferenced = path === video?.localPath || path === video?.thumbnailPath;
      if (!isReferenced) await dispatch(discardEntry(file.uri));
    }
  };
}

/** Makes `file` the footage of a missing video. Markers keep their times, even past its end. */
export function relinkVideo(videoId: string, file: PickedFile): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { uri, extension, metadata } = file;
    try {
      const paths = await dispatch(storeVideoFile(videoId, { uri, extension, ...metadata }));
      await dispatch(updateVideo(videoId, { ...RELINKED_FIELDS, ...metadata, ...paths }));
      dispatch(availabilityChecked({ id: videoId, availability: "available" }));
    } finally {
      await dispatch(discardEntry(uri));
      await dispatch(discardUnreferencedFiles(videoId));
    }
  };
}
