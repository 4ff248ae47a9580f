import type { ExportJob } from "@/domain/exportJob";
import type { ExportRequest } from "@/domain/exportRequest";
import { getErrorCode } from "@/lib/CodedError";
import { logError } from "@/lib/logError";
import type { TaskOptions } from "@/services/common";
import { throwIfAborted } from "@/services/ServiceError";

import type { ThunkContext } from "../types";

export const EXPORT_ERROR_CODES = [
  "storageFull",
  "sourceUnavailable",
  "unsupportedFormat",
  "interrupted",
] as const;

/** The job's row is updated this many times while the job runs. */
const STORED_PROGRESS_STEP_COUNT = 20;

/** Calls `runTask` after every earlier job has ended, and records its state in the jobs table. */
export async function runExportJob<Result extends { outputPath: string }>(
  { database, services, enqueueExport }: ThunkContext,
  { videoId, kind }: ExportRequest,
  { signal, onProgress }: TaskOptions,
  runTask: (options: TaskOptions) => Promise<Result>,
): Promise<Result> {
  const id = services.device.createId();
  let storedProgress = 0;

  // A failed update must neither fail a complete export nor replace the error of a failed one.
  async function updateJob(changes: Partial<ExportJob>): Promise<void> {
    await database.exportJobs
      .update(id, changes)
      .catch((error: unknown) => logError("exportJobs.update", error));
  }

  function reportProgress(progress: number): void {
    onProgress?.(progress);
    const steppedProgress =
      Math.floor(progress * STORED_PROGRESS_STEP_COUNT) / STORED_PROGRESS_STEP_COUNT;
    if (steppedProgress === storedProgress) return;
    storedProgress = steppedProgress;
    void updateJob({ progress: storedProgress });
  }

  await database.exportJobs.insert({
    id,
    videoId,
    kind,
    state: "queued",
    progress: 0,
    outputPath: null,
    error: null,
    createdAt: new Date().toISOString(),
  });

  return enqueueExport(async () => {
    try {
      throwIfAborted(signal);
      await updateJob({ state: "running" });
      const result = await runTask({ signal, onProgress: reportProgress });
      await updateJob({ state: "done", progress: 1, outputPath: result.outputPath });
      return result;
    } catch (error) {
      const code = getErrorCode(error, [...EXPORT_ERROR_CODES, "cancelled"]);
      await updateJob(
        code === "cancelled" ? { state: "cancelled" } : { state: "failed", error: code },
      );
      throw error;
    }
  });
}
