import { DEFAULT_FRAME_RATE, type VideoMetadata } from "@/domain/video";
import type { FileStorage } from "@/services/fileStorage";

import { VideoFileError } from "../VideoFileError";
import { readVideoMetadata } from "../videoMetadata";
import { hasSignature } from "./hasSignature";
import type { MarkersFile } from "./markersFile";
import { PackageError } from "./PackageError";

const WEBM_SIGNATURE = [0x1a, 0x45, 0xdf, 0xa3];

type ExtractedVideo = VideoMetadata & { extension: string };

/** The app imports WebM but cannot parse it, so the sender's values in `markersFile` are used. */
async function describeWebmVideo(
  fileStorage: FileStorage,
  uri: string,
  { durationMs, width, height }: MarkersFile,
): Promise<ExtractedVideo | null> {
  const file = await fileStorage.openForReading(uri);
  const isWebm = await hasSignature(file, WEBM_SIGNATURE).finally(file.close);
  if (!isWebm || durationMs === 0 || width === 0 || height === 0) return null;

  const { sizeBytes } = file;
  return { extension: "webm", durationMs, width, height, frameRate: DEFAULT_FRAME_RATE, sizeBytes };
}

/** Rejects with the code `unplayableVideo` if the file at `uri` is not a video. */
export async function inspectExtractedVideo(
  fileStorage: FileStorage,
  uri: string,
  markersFile: MarkersFile,
): Promise<ExtractedVideo> {
  try {
    return await readVideoMetadata(fileStorage, uri);
  } catch (cause) {
    if (!(cause instanceof VideoFileError)) throw cause;
    const webmVideo = await describeWebmVideo(fileStorage, uri, markersFile);
    if (!webmVideo) throw new PackageError("unplayableVideo", cause.message, { cause });
    return webmVideo;
  }
}
