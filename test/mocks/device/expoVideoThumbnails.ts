import { disk, toPath } from "./disk";
import { writeMockImage } from "./expoImageManipulator";
import { createNativeError } from "./mockSupport";

/** Writes a frame at the full size of the video. It cannot read a `ph://` asset id. */
export async function getThumbnailAsync(
  uri: string,
  { time }: { time: number },
): Promise<{ uri: string }> {
  if (!disk.files.has(toPath(uri))) {
    throw createNativeError("ERR_GENERATE_THUMBNAIL", "Could not generate thumbnail");
  }
  return writeMockImage("VideoThumbnails", {
    requestedTime: time / 1000,
    width: 1920,
    height: 1080,
  });
}
