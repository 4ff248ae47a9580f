import { readFileSync } from "node:fs";
import path from "node:path";

import type { FileStorage } from "@/services/fileStorage";
import type { FrameExtractor } from "@/services/frameExtractor";
import { throwIfAborted } from "@/services/ServiceError";

const frameBytes = readFileSync(path.join(__dirname, "../fixtures/frame.jpg"));

export function createFakeFrameExtractor(fileStorage: FileStorage): FrameExtractor {
  return {
    saveThumbnail: (_fileUri, { outputUri }) => fileStorage.writeFile(outputUri, frameBytes),
    async saveFrames(_sourceUri, frames, { signal, onProgress }) {
      for (const [index, { outputUri }] of frames.entries()) {
        throwIfAborted(signal);
        await fileStorage.writeFile(outputUri, frameBytes);
        onProgress?.((index + 1) / frames.length);
      }
    },
  };
}
