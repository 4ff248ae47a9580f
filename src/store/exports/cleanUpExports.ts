import { isExportJobActive } from "@/domain/exportJob";

import type { AppThunk } from "../types";
import { deleteExpiredOutputs, deleteTemporaryFiles } from "./exportFiles";

/**
 * Runs at launch. Deletes partial files and expired outputs, fails the jobs that the previous
 * launch did not finish, and deletes the rows of finished jobs that have no output any more.
 */
export function cleanUpExports(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { fileStorage }, database: { exportJobs } }) => {
    await deleteTemporaryFiles(fileStorage);
    await deleteExpiredOutputs(fileStorage);

    for (const job of await exportJobs.listAll()) {
      const { id, outputPath } = job;
      if (isExportJobActive(job)) {
        await exportJobs.update(id, { state: "failed", error: "interrupted" });
        continue;
      }
      const hasOutput =
        outputPath !== null &&
        (await fileStorage.getFileSize(fileStorage.getCacheUri(outputPath))) !== null;
      if (!hasOutput) await exportJobs.delete(id);
    }
  };
}
