import { DEFAULT_FRAME_RATE, type VideoMetadata } from "@/domain/video";
import { VideoFileError } from "@/media/VideoFileError";
import { readVideoMetadata } from "@/media/videoMetadata";
import type { FileStorage } from "@/services/fileStorage";
import type { PickedVideo } from "@/services/gallery";
import { throwIfAborted } from "@/services/ServiceError";

import type { AppThunk } from "../types";
import { discardEntry } from "../videos/discardThunks";

/** The picker's copy of a gallery video. The receiver must store or discard it. */
export type PickedFile = {
  uri: string;
  fileName: string | null;
  extension: string;
  metadata: VideoMetadata;
};

/** Uses the picker's values only for a container that the app cannot parse, such as WebM. */
async function inspectPickedVideo(
  fileStorage: FileStorage,
  { uri, fileName, ...pickerMetadata }: PickedVideo,
): Promise<PickedFile> {
  try {
    const { extension, ...metadata } = await readVideoMetadata(fileStorage, uri);
    return { uri, fileName, extension, metadata };
  } catch (error) {
    const isUnknownContainer = error instanceof VideoFileError && error.code === "unknownContainer";
    const isDecodedByPicker = Object.values(pickerMetadata).every((value) => value > 0);
    const extension = /\.(\w+)$/.exec(uri)?.[1];
    if (!isUnknownContainer || !isDecodedByPicker || extension === undefined) throw error;

    const sizeBytes = (await fileStorage.getFileSize(uri)) ?? 0;
    const metadata = { ...pickerMetadata, frameRate: DEFAULT_FRAME_RATE, sizeBytes };
    return { uri, fileName, extension, metadata };
  }
}

/** Opens the gallery picker. Returns null if the user cancels; a rejection leaves no file. */
export function pickVideoFile(signal?: AbortSignal): AppThunk<Promise<PickedFile | null>> {
  return async (dispatch, _getState, { services: { fileStorage, gallery } }) => {
    const pickedVideo = await gallery.pickVideo();
    if (!pickedVideo) return null;

    try {
      const file = await inspectPickedVideo(fileStorage, pickedVideo);
      throwIfAborted(signal);
      return file;
    } catch (error) {
      await dispatch(discardEntry(pickedVideo.uri));
      throw error;
    }
  };
}
