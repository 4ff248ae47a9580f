import { buildVideo, MAX_TITLE_LENGTH } from "@/domain/video";
import { truncateCharacters } from "@/lib/text";
import { inspectExtractedVideo } from "@/media/package/inspectExtractedVideo";
import type { OpenedPackage } from "@/media/package/openPackage";
import type { TaskOptions } from "@/services/common";
import { throwIfAborted } from "@/services/ServiceError";

import { selectStudents } from "../students/studentsSlice";
import type { AppThunk } from "../types";
import { discardEntry, discardFailedImport } from "../videos/discardThunks";
import { storeVideoFile } from "../videos/storeVideoFile";
import { addVideo } from "../videos/videoThunks";
import { buildReceivedMarkers, type PackageOmissions } from "./receivedMarkers";

const EXTRACTION_DIRECTORY = "extracted";

/** Deletes the partial video of an import that was ended by a crash. Await it at start-up. */
export function cleanUpExtractedVideos(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) =>
    dispatch(discardEntry(services.fileStorage.getCacheUri(EXTRACTION_DIRECTORY)));
}

/** Adds the video and markers of a package to the library. A rejection leaves no row or file. */
export function importPackage(
  { markersFile, extractVideo }: OpenedPackage,
  fullTitle: string,
  options: TaskOptions,
): AppThunk<Promise<{ videoId: string; omissions: PackageOmissions }>> {
  return async (dispatch, getState, { services: { device, fileStorage } }) => {
    const id = device.createId();
    const title = truncateCharacters(fullTitle, MAX_TITLE_LENGTH);
    const uri = fileStorage.getCacheUri(`${EXTRACTION_DIRECTORY}/${id}`);
    const allowScreenSleep = device.keepScreenAwake();
    try {
      await extractVideo(uri, options);
      const { extension, ...metadata } = await inspectExtractedVideo(fileStorage, uri, markersFile);
      const paths = await dispatch(storeVideoFile(id, { uri, extension, ...metadata }));
      throwIfAborted(options.signal);

      const video = buildVideo({
        id,
        title,
        origin: "received",
        deletedDictations: markersFile.deletedDictations,
        ...metadata,
        ...paths,
      });
      const students = selectStudents(getState());
      const received = buildReceivedMarkers(markersFile.markers, video, students, device.createId);
      await dispatch(addVideo(video, received.markers, received.newStudents));
      return { videoId: id, omissions: received.omissions };
    } catch (error) {
      await dispatch(discardFailedImport(id, uri));
      throw error;
    } finally {
      allowScreenSleep();
    }
  };
}
