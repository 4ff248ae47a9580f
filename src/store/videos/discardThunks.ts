import { logError } from "@/lib/logError";

import type { AppThunk } from "../types";
import { getVideoDirectoryPath } from "./videoUris";

/** Deletes a file or directory that no video refers to. Never rejects. */
export function discardEntry(uri: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services: { fileStorage } }) =>
    fileStorage.deleteEntry(uri).catch((error: unknown) => logError("discardEntry", error));
}

/** Deletes the files of a video that was not inserted, before or after `storeVideoFile`. */
export function discardFailedImport(videoId: string, sourceUri: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { fileStorage } }) => {
    await dispatch(discardEntry(sourceUri));
    await dispatch(discardEntry(fileStorage.getDocumentUri(getVideoDirectoryPath(videoId))));
  };
}
