import { EventEmitter, once } from "node:events";

import type { BurnRequest } from "@/services/burner";
import type { TaskOptions } from "@/services/common";
import { throwIfAborted } from "@/services/ServiceError";

import type { FakeFileStorage } from "./fakeFileStorage";

type Interruption = (signal: AbortSignal | undefined) => Promise<unknown>;

/** Records each request with its overlay images, and writes a copy of the source. */
export function createFakeBurner(
  fileStorage: FakeFileStorage,
  getSourceBytes: (sourceUri: string) => Uint8Array,
) {
  const calls: { request: BurnRequest; overlayImages: Uint8Array[] }[] = [];
  const interruptions: Interruption[] = [];

  return {
    calls,
    exportVideo: async (request: BurnRequest, { signal, onProgress }: TaskOptions) => {
      const overlayImages = request.overlays.map(({ imageUri }) => fileStorage.getBytes(imageUri));
      calls.push({ request, overlayImages });
      const sourceBytes = getSourceBytes(request.sourceUri);

      await fileStorage.writeFile(
        request.outputUri,
        sourceBytes.subarray(0, sourceBytes.length / 2),
      );
      onProgress?.(0.5);
      await interruptions.shift()?.(signal);
      throwIfAborted(signal);
      await fileStorage.writeFile(request.outputUri, sourceBytes);
      onProgress?.(1);
    },
    /** The next export rejects halfway and leaves its partial output. */
    failNextExport: (error: Error) => {
      interruptions.push(() => Promise.reject(error));
    },
    /** The next export waits halfway until it is resumed or aborted. */
    pauseNextExport: () => {
      const events = new EventEmitter();
      const resume = () => {
        events.emit("resume");
      };
      interruptions.push((signal) => {
        signal?.addEventListener("abort", resume);
        events.emit("pause");
        return once(events, "resume");
      });
      return { reached: once(events, "pause"), resume };
    },
  };
}
