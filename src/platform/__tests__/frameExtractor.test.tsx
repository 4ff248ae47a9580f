import "@test/mocks/device/registerMocks";

import type { TaskOptions } from "@/services/common";
import {
  CACHE_URI,
  disk,
  DOCUMENTS_URI,
  listDiskPaths,
  writeDiskFile,
} from "@test/mocks/device/disk";
import { imageMemory, readMockImage } from "@test/mocks/device/expoImageManipulator";
import { configureVideoMock, getOpenVideoPlayers } from "@test/mocks/expoVideo";

import { createFileStorage } from "../fileStorage";
import { createFrameExtractor } from "../frameExtractor";

const VIDEO_URI = `${DOCUMENTS_URI}videos/class.mp4`;

jest.useFakeTimers();

const frameExtractor = createFrameExtractor(createFileStorage());

beforeEach(() => {
  writeDiskFile(VIDEO_URI, "video content");
});

describe("saveThumbnail", () => {
  const frame = { timeMs: 2000, outputUri: `${DOCUMENTS_URI}thumbnails/class.jpg` };

  it("saves the frame at thumbnail size", async () => {
    await frameExtractor.saveThumbnail(VIDEO_URI, frame);

    expect(readMockImage(frame.outputUri)).toEqual({ requestedTime: 2, width: 720, height: 405 });
  });

  it("deletes the full-size frame", async () => {
    await frameExtractor.saveThumbnail(VIDEO_URI, frame);

    expect(listDiskPaths(CACHE_URI)).toEqual([]);
  });

  it("rejects if the video cannot be read", async () => {
    await expect(frameExtractor.saveThumbnail(`${CACHE_URI}missing.mp4`, frame)).rejects.toThrow(
      "Could not generate thumbnail",
    );
  });
});

describe("saveFrames", () => {
  const frames = [
    { timeMs: 1500, outputUri: `${CACHE_URI}frames/1.jpg` },
    { timeMs: 102_300, outputUri: `${CACHE_URI}frames/2.jpg` },
  ];

  async function saveFrames(options: TaskOptions = {}): Promise<void> {
    await Promise.all([
      frameExtractor.saveFrames(VIDEO_URI, frames, { maxWidth: 640, ...options }),
      jest.advanceTimersByTimeAsync(1000),
    ]);
  }

  it("saves each frame of a source that takes time to load", async () => {
    configureVideoMock({ loadDelayMs: 500 });

    await saveFrames();

    expect(frames.map(({ outputUri }) => readMockImage(outputUri))).toEqual([
      { requestedTime: 1.5, width: 640, height: 360 },
      { requestedTime: 102.3, width: 640, height: 360 },
    ]);
  });

  it("reports progress after each frame", async () => {
    const onProgress = jest.fn();

    await saveFrames({ onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it("saves no further frame after an abort", async () => {
    const controller = new AbortController();

    const result = saveFrames({ signal: controller.signal, onProgress: () => controller.abort() });

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    expect(listDiskPaths(CACHE_URI)).toEqual(["frames/1.jpg"]);
  });

  it("can be aborted while the source loads", async () => {
    configureVideoMock({ loadDelayMs: 60_000 });
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 200);

    await expect(saveFrames({ signal: controller.signal })).rejects.toMatchObject({
      code: "cancelled",
    });
  });

  it("rejects with sourceUnavailable if the source cannot be loaded", async () => {
    configureVideoMock({ loadError: "Asset not found" });

    await expect(saveFrames()).rejects.toMatchObject({ code: "sourceUnavailable" });
  });

  it.each([
    ["success", 1e9],
    ["a failed write", 0],
  ])("releases the player and every bitmap after %s", async (_outcome, freeBytes) => {
    disk.freeBytes = freeBytes;

    await Promise.allSettled([saveFrames()]);

    expect(getOpenVideoPlayers()).toEqual([]);
    expect(imageMemory.retainedObjectCount).toBe(0);
  });
});
