import "@test/mocks/device/registerMocks";

import { CACHE_URI, disk, listDiskPaths, readDiskText } from "@test/mocks/device/disk";
import { videoPicker } from "@test/mocks/device/expoImagePicker";
import { describeOn } from "@test/mocks/device/mockSupport";

import { createFileStorage } from "../fileStorage";
import { pickVideo } from "../videoPicker";

const SIZE = { width: 1080, height: 1920 };

const fileStorage = createFileStorage();

it("returns the picker's copy of the video", async () => {
  videoPicker.selection = { content: "video content", metadata: SIZE };

  const video = await pickVideo(fileStorage);

  expect(readDiskText(video?.uri ?? "")).toBe("video content");
});

it.each([
  {
    metadata: { fileName: "IMG_1.MOV", duration: 60_033.33 },
    expected: { fileName: "IMG_1.MOV", durationMs: 60_033 },
  },
  { metadata: {}, expected: { fileName: null, durationMs: 0 } },
])("converts the metadata $metadata", async ({ metadata, expected }) => {
  videoPicker.selection = { content: "", metadata: { ...SIZE, ...metadata } };

  expect(await pickVideo(fileStorage)).toMatchObject({ ...SIZE, ...expected });
});

it("offers only videos, without transcoding", async () => {
  await pickVideo(fileStorage);

  expect(videoPicker.options).toEqual({
    mediaTypes: ["videos"],
    preferredAssetRepresentationMode: "current",
    shouldDownloadFromNetwork: true,
  });
});

it("returns null if the user cancels", async () => {
  expect(await pickVideo(fileStorage)).toBeNull();
});

it.each([
  { code: "damagedVideo", metadata: null, freeBytes: 1e9 },
  { code: "storageFull", metadata: SIZE, freeBytes: 1 },
])("leaves no copy when it rejects with $code", async ({ code, metadata, freeBytes }) => {
  videoPicker.selection = { content: "video content", metadata };
  disk.freeBytes = freeBytes;

  await expect(pickVideo(fileStorage)).rejects.toMatchObject({ code });

  expect(listDiskPaths(CACHE_URI)).toEqual([]);
});

describeOn("ios", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("does not return while the picker is being dismissed", async () => {
    const onSettled = jest.fn();
    void pickVideo(fileStorage).finally(onSettled);

    await jest.advanceTimersByTimeAsync(400);

    expect(onSettled).not.toHaveBeenCalled();
  });
});
