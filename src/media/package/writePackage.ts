import type { TaskOptions } from "@/services/common";
import type { ReadableFile, WritableFile } from "@/services/fileStorage";
import { throwIfAborted } from "@/services/ServiceError";

import { getStepOptions } from "../getStepOptions";
import { encodeMarkersFile, type MarkersFileSource } from "./markersFile";
import {
  createFileReader,
  createFileStream,
  loadZip,
  MARKERS_ENTRY_NAME,
  type PackageStorage,
  VIDEO_ENTRY_NAME,
} from "./zip";

/** The checksum only reads the video; the copy reads and writes it through JavaScript. */
const CHECKSUM_END_PROGRESS = 0.2;

type PackageRequest = MarkersFileSource & {
  /** A URI that `FileStorage` can read. */
  videoUri: string;
  outputUri: string;
};

type ArchiveContent = { markersBytes: Uint8Array; video: ReadableFile; videoCrc32: number };

async function writeArchive(
  output: WritableFile,
  { markersBytes, video, videoCrc32 }: ArchiveContent,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const zip = await loadZip();
  const writer = new zip.ZipWriter(createFileStream(output), { compressionMethod: 0, signal });
  await writer.add(MARKERS_ENTRY_NAME, new zip.Uint8ArrayReader(markersBytes));
  // `passThrough` skips the JavaScript CRC-32 of zip.js, which takes minutes for a class on Hermes.
  await writer.add(VIDEO_ENTRY_NAME, createFileReader(zip, video), {
    passThrough: true,
    compressionMethod: 0,
    uncompressedSize: video.sizeBytes,
    crc32: videoCrc32,
    onprogress: (copiedBytes) => onProgress?.(copiedBytes / video.sizeBytes),
  });
  await writer.close();
}

/** Streams a package to `request.outputUri`. A rejection leaves no file there. */
export async function writePackage(
  request: PackageRequest,
  fileStorage: PackageStorage,
  options: TaskOptions,
): Promise<void> {
  const checksumOptions = getStepOptions(options, 0, CHECKSUM_END_PROGRESS);
  const copyOptions = getStepOptions(options, CHECKSUM_END_PROGRESS, 1);
  const markersBytes = encodeMarkersFile(request);
  const videoCrc32 = await fileStorage.computeCrc32(request.videoUri, checksumOptions);

  const video = await fileStorage.openForReading(request.videoUri);
  try {
    const output = await fileStorage.openForWriting(request.outputUri);
    await writeArchive(output, { markersBytes, video, videoCrc32 }, copyOptions).finally(
      output.close,
    );
  } catch (error) {
    await fileStorage.deleteEntry(request.outputUri);
    // zip.js rejects with the signal's own reason, which has no code.
    throwIfAborted(options.signal);
    throw error;
  } finally {
    await video.close();
  }
}
