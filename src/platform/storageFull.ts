import { Paths } from "expo-file-system";

import { ServiceError } from "@/services/ServiceError";

// The libraries give a full disk no error code. These are the POSIX and Foundation messages.
const STORAGE_FULL_PATTERN = /ENOSPC|No space left|out of space|enough space/i;
// Some operations replace the system's message. Below this much free space, it is the likely cause.
const MIN_FREE_BYTES = 8 * 1024 * 1024;

/** Runs an operation that writes to disk, and gives a full-disk failure the code `storageFull`. */
export async function detectStorageFull<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const freeBytes = Paths.availableDiskSpace;
    if (STORAGE_FULL_PATTERN.test(String(error)) || freeBytes < MIN_FREE_BYTES) {
      throw new ServiceError("storageFull", `write failed with freeBytes ${freeBytes}`, {
        cause: error,
      });
    }
    throw error;
  }
}
