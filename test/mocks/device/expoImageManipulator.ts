import { randomUUID } from "node:crypto";

import { CACHE_URI, readDiskText, writeDiskFile } from "./disk";
import { createMockState } from "./mockSupport";

/** A video frame. A mock image file holds this description as JSON in place of pixels. */
type MockImage = { requestedTime: number; width: number; height: number };

export const imageMemory = createMockState(() => ({ retainedObjectCount: 0 }));

export function writeMockImage(directoryName: string, image: MockImage): { uri: string } {
  return {
    uri: writeDiskFile(`${CACHE_URI}${directoryName}/${randomUUID()}.jpg`, JSON.stringify(image)),
  };
}

export function readMockImage(uri: string): MockImage {
  return JSON.parse(readDiskText(uri)) as MockImage;
}

/** Stands for both the manipulation context and the image that it renders. */
class SharedImage {
  constructor(private readonly image: MockImage) {
    imageMemory.retainedObjectCount += 1;
  }

  async renderAsync(): Promise<SharedImage> {
    return new SharedImage(this.image);
  }

  async saveAsync(): Promise<{ uri: string }> {
    return writeMockImage("ImageManipulator", this.image);
  }

  release(): void {
    imageMemory.retainedObjectCount -= 1;
  }
}

export const SaveFormat = { JPEG: "jpeg" };

export const ImageManipulator = {
  manipulate(
    source: string | MockImage,
    { maxWidth = Infinity, maxHeight = Infinity } = {},
  ): SharedImage {
    const { requestedTime, width, height } =
      typeof source === "string" ? readMockImage(source) : source;
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return new SharedImage({ requestedTime, width: width * scale, height: height * scale });
  },
};
