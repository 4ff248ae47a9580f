import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import { createVideoPlayer, type VideoPlayer } from "expo-video";
import { getThumbnailAsync } from "expo-video-thumbnails";

import { waitForTimeout } from "@/lib/waitForTimeout";
import type { FileStorage } from "@/services/fileStorage";
import type { FrameExtractor } from "@/services/frameExtractor";
import { ServiceError, throwIfAborted } from "@/services/ServiceError";

import { detectStorageFull } from "./storageFull";

const THUMBNAIL_BOUNDS = { maxWidth: 720, maxHeight: 720 };
const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };
const STATUS_POLL_INTERVAL_MS = 50;

/** On iOS, `generateThumbnailsAsync` returns no images until the player has loaded its source. */
async function waitUntilLoaded(player: VideoPlayer, signal?: AbortSignal): Promise<void> {
  while (player.status !== "readyToPlay") {
    if (player.status === "error") {
      throw new ServiceError("sourceUnavailable", "player cannot load sourceUri");
    }
    throwIfAborted(signal);
    await waitForTimeout(STATUS_POLL_INTERVAL_MS);
  }
}

/** Writes the image of `context` to the cache, releases its bitmaps and returns the file URI. */
async function encodeJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync().finally(() => context.release());
  try {
    const { uri } = await detectStorageFull(() => image.saveAsync(JPEG_OPTIONS));
    return uri;
  } finally {
    image.release();
  }
}

export function createFrameExtractor(fileStorage: FileStorage): FrameExtractor {
  return {
    async saveThumbnail(fileUri, { timeMs, outputUri }) {
      const keyFrame = await getThumbnailAsync(fileUri, { time: Math.round(timeMs) });
      try {
        const context = ImageManipulator.manipulate(keyFrame.uri, THUMBNAIL_BOUNDS);
        await fileStorage.moveFile(await encodeJpeg(context), outputUri);
      } finally {
        await fileStorage.deleteEntry(keyFrame.uri);
      }
    },
    async saveFrames(sourceUri, frames, { maxWidth, signal, onProgress }) {
      const player = createVideoPlayer(sourceUri);
      try {
        await waitUntilLoaded(player, signal);
        // One frame a call: a batch holds every bitmap in memory and cannot be aborted.
        for (const [index, { timeMs, outputUri }] of frames.entries()) {
          throwIfAborted(signal);
          const [frame] = await player.generateThumbnailsAsync([timeMs / 1000], { maxWidth });
          if (!frame) throw new ServiceError("sourceUnavailable", `no frame at timeMs ${timeMs}`);
          const context = ImageManipulator.manipulate(frame);
          const jpegUri = await encodeJpeg(context).finally(() => frame.release());
          await fileStorage.moveFile(jpegUri, outputUri);
          onProgress?.((index + 1) / frames.length);
        }
      } finally {
        player.release();
      }
    },
  };
}
