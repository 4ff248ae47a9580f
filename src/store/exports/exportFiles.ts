import { buildFileName } from "@/domain/fileName";
import type { FileStorage } from "@/services/fileStorage";

import type { ExportSource } from "./exportSource";

// Both are in the cache directory. A file moves to the output directory only when it is complete.
const OUTPUT_DIRECTORY = "exports";
const TEMPORARY_DIRECTORY = "exports-temporary";

/** The receiving app can still be reading a shared file after this app has been relaunched. */
const OUTPUT_RETENTION_MS = 60 * 60 * 1000;

/** Returns a path in the cache directory, such as "exports/Tuesday jazz - Maya - Highlights.mp4". */
export function getOutputPath(
  { video, selectedStudent }: ExportSource,
  extension: string,
  label?: string,
): string {
  const parts = [video.title, selectedStudent?.name, label].filter((part) => part !== undefined);
  return `${OUTPUT_DIRECTORY}/${buildFileName(parts, extension)}`;
}

/** Jobs run one at a time, so they share one temporary directory. */
export function getTemporaryUri(fileStorage: FileStorage, fileName: string): string {
  return fileStorage.getCacheUri(`${TEMPORARY_DIRECTORY}/${fileName}`);
}

export function deleteTemporaryFiles(fileStorage: FileStorage): Promise<void> {
  return fileStorage.deleteEntry(fileStorage.getCacheUri(TEMPORARY_DIRECTORY));
}

export async function deleteExpiredOutputs(fileStorage: FileStorage): Promise<void> {
  const outputs = await fileStorage.listFiles(fileStorage.getCacheUri(OUTPUT_DIRECTORY));
  for (const { uri, modifiedAtMs } of outputs) {
    if (Date.now() - modifiedAtMs >= OUTPUT_RETENTION_MS) await fileStorage.deleteEntry(uri);
  }
}
