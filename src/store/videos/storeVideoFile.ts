import { logError } from "@/lib/logError";
import type { Services } from "@/services/services";

import type { AppThunk } from "../types";
import { getVideoDirectoryPath } from "./videoUris";

const VIDEO_BASE_NAME = "video";
// The first frames of a class show the teacher walking away from the tripod.
const THUMBNAIL_POSITION_RATIO = 1 / 3;

type VideoFile = { uri: string; extension: string; durationMs: number };

type StoredPaths = { localPath: string; thumbnailPath: string | null };

async function saveThumbnail(
  { device, fileStorage, frameExtractor }: Services,
  videoId: string,
  { uri, durationMs }: VideoFile,
): Promise<string | null> {
  // A new name for each thumbnail keeps the image cache from showing the one before a relink.
  const thumbnailPath = `${getVideoDirectoryPath(videoId)}/thumbnail-${device.createId()}.jpg`;
  try {
    await frameExtractor.saveThumbnail(uri, {
      timeMs: Math.floor(durationMs * THUMBNAIL_POSITION_RATIO),
      outputUri: fileStorage.getDocumentUri(thumbnailPath),
    });
    return thumbnailPath;
  } catch (error) {
    logError("saveThumbnail", error);
    return null;
  }
}

/** Moves `file` into the video's directory, unless it is there, and creates its thumbnail. */
export function storeVideoFile(videoId: string, file: VideoFile): AppThunk<Promise<StoredPaths>> {
  return async (_dispatch, _getState, { services }) => {
    const localPath = `${getVideoDirectoryPath(videoId)}/${VIDEO_BASE_NAME}.${file.extension}`;
    const uri = services.fileStorage.getDocumentUri(localPath);
    if (file.uri !== uri) await services.fileStorage.moveFile(file.uri, uri);
    return { localPath, thumbnailPath: await saveThumbnail(services, videoId, { ...file, uri }) };
  };
}

/** Returns the URI of a file that `storeVideoFile` moved, even if its path was never committed. */
export function findStoredVideoUri(videoId: string): AppThunk<Promise<string | undefined>> {
  return async (_dispatch, _getState, { services: { fileStorage } }) => {
    const directoryPath = getVideoDirectoryPath(videoId);
    const files = await fileStorage.listFiles(fileStorage.getDocumentUri(directoryPath));
    const file = files.find(({ name }) => name.startsWith(`${VIDEO_BASE_NAME}.`));
    return file && fileStorage.getDocumentUri(`${directoryPath}/${file.name}`);
  };
}
