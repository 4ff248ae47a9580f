import type { ExportRequest } from "@/domain/exportRequest";
import type { TaskOptions } from "@/services/common";
import { assertFreeSpace } from "@/services/freeSpace";
import { ServiceError, throwIfAborted } from "@/services/ServiceError";
import type { Services } from "@/services/services";
import type { SharedFileType } from "@/services/sharing";

import type { AppThunk } from "../types";
import { checkVideoAvailability } from "../videos/availabilityThunks";
import { retainVideoFile } from "../videos/galleryThunks";
import {
  deleteExpiredOutputs,
  deleteTemporaryFiles,
  getOutputPath,
  getTemporaryUri,
} from "./exportFiles";
import { getExportSource } from "./exportSource";
import { createExportTask, type ExportTask, type ExportText } from "./exportTasks";
import { saveOutputToGallery, type GalleryOutcome } from "./galleryOutput";
import { runExportJob } from "./runExportJob";

/** Space that an export leaves free for the database and the system. */
const RESERVED_BYTES = 100_000_000;

export type ExportOutput = {
  /** Relative to the cache directory. */
  outputPath: string;
  fileType: SharedFileType;
  sizeBytes: number;
  /** Null for a file that is not a video. */
  galleryOutcome: GalleryOutcome | null;
};

type ExportOptions = TaskOptions & {
  /** Called when the copy to the gallery starts. From then on, `signal` has no effect. */
  onGallerySaveStart?: () => void;
};

async function getRequiredBytes(
  { fileType, estimatedBytes }: ExportTask,
  { permissions }: Services,
): Promise<number> {
  const hasGalleryCopy =
    fileType === "video" && (await permissions.getStatus("gallery")) !== "denied";
  return estimatedBytes * (hasGalleryCopy ? 2 : 1) + RESERVED_BYTES;
}

/** Leaves either the complete file at `outputPath` or no file. */
async function writeOutputFile(
  services: Services,
  task: ExportTask,
  outputPath: string,
  options: TaskOptions,
): Promise<ExportOutput> {
  const { fileStorage } = services;
  const temporaryUri = getTemporaryUri(fileStorage, `output.${task.extension}`);
  try {
    await task.writeOutput(temporaryUri, services, options);
    const sizeBytes = await fileStorage.getFileSize(temporaryUri);
    if (sizeBytes === null) throw new Error(`no file was written at ${temporaryUri}`);

    throwIfAborted(options.signal);
    await fileStorage.moveFile(temporaryUri, fileStorage.getCacheUri(outputPath));
    return { outputPath, fileType: task.fileType, sizeBytes, galleryOutcome: null };
  } finally {
    await deleteTemporaryFiles(fileStorage);
  }
}

/**
 * Writes the file for `request` and copies a video to the gallery. Rejects with an
 * `InsufficientSpaceError` before any work, or with the error that ended the job.
 */
export function runExport(
  request: ExportRequest,
  text: ExportText,
  options: ExportOptions,
): AppThunk<Promise<ExportOutput>> {
  return async (dispatch, getState, context) => {
    const { services } = context;
    const { videoId, selection } = request;
    const releaseVideoFile = dispatch(retainVideoFile(videoId));
    const allowScreenSleep = services.device.keepScreenAwake();
    try {
      const availability = await dispatch(checkVideoAvailability(videoId));
      if (availability !== "available") {
        throw new ServiceError(
          "sourceUnavailable",
          `video ${videoId} has availability ${availability}`,
        );
      }

      const source = getExportSource(getState(), videoId, selection);
      const task = createExportTask(request, source, text);
      const outputPath = getOutputPath(source, task.extension, text.getFileLabel(request, source));
      await deleteExpiredOutputs(services.fileStorage);
      assertFreeSpace(services.fileStorage, await getRequiredBytes(task, services));

      return await runExportJob(context, request, options, async (jobOptions) => {
        const output = await writeOutputFile(services, task, outputPath, jobOptions);
        if (output.fileType !== "video") return output;

        options.onGallerySaveStart?.();
        return { ...output, galleryOutcome: await saveOutputToGallery(services, output) };
      });
    } finally {
      allowScreenSleep();
      releaseVideoFile();
    }
  };
}
