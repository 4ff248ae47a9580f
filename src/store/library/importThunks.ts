import { getTitleFromFileName } from "@/domain/library";
import { buildVideo } from "@/domain/video";
import { throwIfAborted } from "@/services/ServiceError";

import type { AppThunk } from "../types";
import { discardFailedImport } from "../videos/discardThunks";
import { storeVideoFile } from "../videos/storeVideoFile";
import { addVideo } from "../videos/videoThunks";
import type { PickedFile } from "./pickedFileThunks";

/** Adds `file` to the library and returns the video's id. A rejection leaves no row or file. */
export function importVideo(
  file: PickedFile,
  defaultTitle: string,
  signal?: AbortSignal,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services: { device } }) => {
    const { uri, fileName, extension, metadata } = file;
    const id = device.createId();
    const title = getTitleFromFileName(fileName) ?? defaultTitle;
    try {
      const paths = await dispatch(storeVideoFile(id, { uri, extension, ...metadata }));
      throwIfAborted(signal);
      await dispatch(
        addVideo(buildVideo({ id, title, origin: "imported", ...metadata, ...paths })),
      );
      return id;
    } catch (error) {
      await dispatch(discardFailedImport(id, uri));
      throw error;
    }
  };
}
