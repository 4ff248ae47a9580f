import { File, FileMode, type FileHandle } from "expo-file-system";

import { createTaskQueue } from "@/lib/taskQueue";
import type { ReadableFile, WritableFile } from "@/services/fileStorage";
import { ServiceError } from "@/services/ServiceError";

import { detectStorageFull } from "./storageFull";

/** The default mode is read-write, which the gallery refuses and which creates a missing file. */
export function openReadOnlyHandle(uri: string): FileHandle {
  try {
    return new File(uri).open(FileMode.ReadOnly);
  } catch (error) {
    throw new ServiceError("sourceUnavailable", "uri cannot be opened for reading", {
      cause: error,
    });
  }
}

/** A handle has one offset and reads on another thread, so overlapping calls are serialized. */
export function createReadableFile(handle: FileHandle): ReadableFile {
  const enqueueTask = createTaskQueue();
  return {
    sizeBytes: handle.size ?? 0,
    read: (offset, length) =>
      enqueueTask(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => enqueueTask(async () => handle.close()),
  };
}

export function createWritableFile(handle: FileHandle): WritableFile {
  const enqueueTask = createTaskQueue();
  return {
    write: (bytes) => enqueueTask(() => detectStorageFull(() => handle.writeBytes(bytes))),
    close: () => enqueueTask(async () => handle.close()),
  };
}
