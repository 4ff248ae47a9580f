import type * as ZipJs from "@zip.js/zip.js";

import { CodedError } from "@/lib/CodedError";
import type { FileStorage, ReadableFile, WritableFile } from "@/services/fileStorage";

export const MARKERS_ENTRY_NAME = "markers.json";
export const VIDEO_ENTRY_NAME = "video.mp4";

const CHUNK_SIZE_BYTES = 1 << 20;

type Zip = typeof ZipJs;

export type PackageStorage = Pick<
  FileStorage,
  "computeCrc32" | "deleteEntry" | "openForReading" | "openForWriting"
>;

/** Evaluates zip.js on first use, which keeps it out of the app's start-up. */
export async function loadZip(): Promise<Zip> {
  const zip = await import("@zip.js/zip.js");
  // Hermes has neither workers nor CompressionStream.
  zip.configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: CHUNK_SIZE_BYTES });
  return zip;
}

/** zip.js rejects with plain errors, so a code distinguishes an I/O failure from invalid data. */
function throwCodedError(cause: unknown): never {
  throw cause instanceof CodedError
    ? cause
    : new CodedError("fileAccess", "a file read or write failed", { cause });
}

/** Returns a random-access reader. The Blob and Text readers of zip.js load the whole file. */
export function createFileReader(zip: Zip, file: ReadableFile): ZipJs.Reader<ReadableFile> {
  class FileReader extends zip.Reader<ReadableFile> {
    override size = file.sizeBytes;

    override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
      return file.read(offset, length).catch(throwCodedError);
    }
  }
  return new FileReader(file);
}

/** Closing the stream does not close `file`. */
export function createFileStream(file: WritableFile): WritableStream<Uint8Array> {
  return new WritableStream({ write: (chunk) => file.write(chunk).catch(throwCodedError) });
}
