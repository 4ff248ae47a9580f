import type { FrameExtractor } from "@/services/frameExtractor";
import { throwIfAborted } from "@/services/ServiceError";

import { writeBlob } from "../browser/fileStore";
import { captureFrame, runWithVideo } from "../browser/videoElement";

const THUMBNAIL_WIDTH = 480;

export const frameExtractor: FrameExtractor = {
  saveThumbnail: (fileUri, frame) =>
    frameExtractor.saveFrames(fileUri, [frame], { maxWidth: THUMBNAIL_WIDTH }),

  saveFrames: (sourceUri, frames, { maxWidth, signal, onProgress }) =>
    runWithVideo(sourceUri, async (video) => {
      for (const [index, { timeMs, outputUri }] of frames.entries()) {
        throwIfAborted(signal);
        await writeBlob(outputUri, await captureFrame(video, timeMs, maxWidth));
        onProgress?.((index + 1) / frames.length);
      }
    }),
};
