import type { FileEntry } from "@zip.js/zip.js";

import { CodedError } from "@/lib/CodedError";
import type { TaskOptions } from "@/services/common";
import type { ReadableFile } from "@/services/fileStorage";
import { throwIfAborted } from "@/services/ServiceError";

import { getStepOptions } from "../getStepOptions";
import { hasSignature } from "./hasSignature";
import { decodeMarkersFile, type MarkersFile } from "./markersFile";
import { PackageError } from "./PackageError";
import {
  createFileReader,
  createFileStream,
  loadZip,
  MARKERS_ENTRY_NAME,
  type PackageStorage,
  VIDEO_ENTRY_NAME,
} from "./zip";

const MAX_MARKERS_FILE_BYTES = 32_000_000;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The rest of the progress is the checksum, which only reads the video. */
const COPY_END_PROGRESS = 0.8;

export type OpenedPackage = {
  markersFile: MarkersFile;
  videoSizeBytes: number;
  /** Equal for two packages with the same video and markers.json. */
  checksum: string;
  /** Streams the video to `outputUri` and verifies it. The caller deletes partial output. */
  extractVideo: (outputUri: string, options: TaskOptions) => Promise<void>;
};

function convertZipError(cause: unknown): Error {
  return cause instanceof CodedError
    ? cause
    : new PackageError("damagedArchive", "zip.js cannot read the archive", { cause });
}

async function listFileEntries(file: ReadableFile): Promise<FileEntry[]> {
  if (file.sizeBytes === 0) throw new PackageError("incompleteArchive", "sizeBytes is 0");
  if (!(await hasSignature(file, ZIP_SIGNATURE))) {
    throw new PackageError("notArchive", "the file does not start with the ZIP signature");
  }

  const zip = await loadZip();
  // Entry names are never used as paths, so no name is unsafe.
  const reader = new zip.ZipReader(createFileReader(zip, file), {
    checkLocalDirectory: false,
    filenameValidation: "tolerant",
  });
  try {
    const entries = await reader.getEntries();
    return entries.filter((entry) => !entry.directory);
  } catch (cause) {
    if (cause instanceof Error && cause.message === zip.ERR_EOCDR_NOT_FOUND) {
      throw new PackageError("incompleteArchive", "the archive has no end record", { cause });
    }
    throw convertZipError(cause);
  }
}

/** Returns the entry named `fileName` that is nearest to the root, ignoring letter case. */
function findEntry(entries: readonly FileEntry[], fileName: string): FileEntry | undefined {
  // Some Windows tools separate path segments with backslashes.
  const splitPath = (entry: FileEntry): string[] => entry.filename.toLowerCase().split(/[/\\]/);
  return entries
    .filter((entry) => splitPath(entry).pop() === fileName)
    .sort(
      (first, second) =>
        splitPath(first).length - splitPath(second).length ||
        first.filename.localeCompare(second.filename),
    )[0];
}

async function readMarkersFile(entry: FileEntry): Promise<MarkersFile> {
  if (entry.uncompressedSize > MAX_MARKERS_FILE_BYTES) {
    throw new PackageError(
      "oversizedMarkersFile",
      `uncompressedSize ${entry.uncompressedSize} exceeds ${MAX_MARKERS_FILE_BYTES}`,
    );
  }
  const zip = await loadZip();
  try {
    return decodeMarkersFile(await entry.getData(new zip.Uint8ArrayWriter(), { checkCrc32: true }));
  } catch (cause) {
    throw convertZipError(cause);
  }
}

async function extractEntry(
  entry: FileEntry,
  outputUri: string,
  fileStorage: PackageStorage,
  options: TaskOptions,
): Promise<void> {
  const { signal, onProgress } = getStepOptions(options, 0, COPY_END_PROGRESS);
  const output = await fileStorage.openForWriting(outputUri);
  try {
    await entry.getData(createFileStream(output), {
      signal,
      onprogress: (readBytes) => onProgress?.(readBytes / entry.compressedSize),
    });
  } catch (cause) {
    // zip.js rejects with the signal's own reason, which has no code.
    throwIfAborted(signal);
    throw convertZipError(cause);
  } finally {
    await output.close();
  }

  // The `checkCrc32` option of zip.js runs in JavaScript and takes minutes for a class on Hermes.
  const crc32 = await fileStorage.computeCrc32(
    outputUri,
    getStepOptions(options, COPY_END_PROGRESS, 1),
  );
  if (crc32 !== entry.crc32) {
    throw new PackageError("damagedArchive", `crc32 ${crc32} differs from ${String(entry.crc32)}`);
  }
}

/**
 * Reads the directory and markers.json of a package. `file` must stay open for `extractVideo`.
 * Both reject with a `PackageError` if the content of `file` is the cause.
 */
export async function openPackage(
  file: ReadableFile,
  fileStorage: PackageStorage,
): Promise<OpenedPackage> {
  const entries = await listFileEntries(file);
  const markersEntry = findEntry(entries, MARKERS_ENTRY_NAME);
  const videoEntry = findEntry(entries, VIDEO_ENTRY_NAME);
  if (markersEntry?.encrypted || videoEntry?.encrypted) {
    throw new PackageError("encryptedArchive", "the archive requires a password");
  }

  // markers.json is read first because a newer format can store its video under another name.
  const markersFile = markersEntry && (await readMarkersFile(markersEntry));
  if (!videoEntry) throw new PackageError("noVideo", `no entry is named ${VIDEO_ENTRY_NAME}`);
  if (!markersEntry || !markersFile) {
    throw new PackageError("noMarkersFile", `no entry is named ${MARKERS_ENTRY_NAME}`);
  }

  return {
    markersFile,
    videoSizeBytes: videoEntry.uncompressedSize,
    checksum: [videoEntry.crc32, markersEntry.crc32].join("-"),
    extractVideo: (outputUri, options) => extractEntry(videoEntry, outputUri, fileStorage, options),
  };
}
