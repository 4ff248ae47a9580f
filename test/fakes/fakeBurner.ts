import type { BurnRequest } from "@/services/burner";
import type { TaskOptions } from "@/services/common";
import { throwIfAborted } from "@/services/ServiceError";

import type { FakeFileStorage } from "./fakeFileStorage";

/** Records each request with its overlay images, and writes a copy of the source. */
export function createFakeBurner(
  fileStorage: FakeFileStorage,
  getSourceBytes: (sourceUri: string) => Uint8Array,
) {
  const calls: { request: BurnRequest; overlayImages: Uint8Array[] }[] = [];
  return {
    calls,
    exportVideo: async (request: BurnRequest, { signal, onProgress }: TaskOptions) => {
      const overlayImages = request.overlays.map(({ imageUri }) => fileStorage.getBytes(imageUri));
      calls.push({ request, overlayImages });
      onProgress?.(0.5);
      await fileStorage.writeFile(request.outputUri, getSourceBytes(request.sourceUri));
      throwIfAborted(signal);
      onProgress?.(1);
    },
  };
}
