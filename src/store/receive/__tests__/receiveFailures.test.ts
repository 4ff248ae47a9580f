import { createPackage, PACKAGE_VIDEO } from "@test/fixtures/packageFile";
import { createVideoFile } from "@test/fixtures/videoFile";
import { abortAtProgress } from "@test/support/abortAtProgress";

import { cleanUpExtractedVideos } from "../importPackage";
import { createReceiver } from "./createReceiver";

const multiBlockVideo = createVideoFile({ durationMs: 412_000, mediaSizeBytes: 8 << 20 });

function createTaggedPackage(videoBytes = multiBlockVideo) {
  return createPackage({ markers: [{ timeMs: 0, students: ["Maya"] }] }, videoBytes);
}

describe("a failed import leaves no row or file", () => {
  it("when cancelled before the extraction", async () => {
    const { receiveBytes, listStoredItems } = await createReceiver();
    const controller = new AbortController();
    const options = { signal: controller.signal, onOpened: async () => controller.abort() };

    await expect(receiveBytes(await createTaggedPackage(), options)).rejects.toMatchObject({
      code: "cancelled",
    });
    expect(await listStoredItems()).toEqual([]);
  });

  it.each([0, 0.4, 0.8, 1])("when cancelled at progress %p", async (abortProgress) => {
    const { receiveBytes, listStoredItems } = await createReceiver();
    const options = abortAtProgress(abortProgress);

    await expect(receiveBytes(await createTaggedPackage(), options)).rejects.toMatchObject({
      code: "cancelled",
    });
    expect(await listStoredItems()).toEqual([]);
  });

  it("when the video is larger than the free space", async () => {
    const { receiveBytes, listStoredItems, services } = await createReceiver();
    const freeBytes = multiBlockVideo.length - 1;
    jest.spyOn(services.fileStorage, "getFreeBytes").mockReturnValue(freeBytes);

    await expect(receiveBytes(await createTaggedPackage())).rejects.toMatchObject({
      code: "insufficientSpace",
      requiredBytes: multiBlockVideo.length,
      freeBytes,
    });
    expect(await listStoredItems()).toEqual([]);
  });

  it.each([0, 4 << 20, multiBlockVideo.length - 1])(
    "when the disk fills up after %i bytes",
    async (freeBytes) => {
      const { receiveBytes, listStoredItems, services } = await createReceiver();
      const onOpened = async () => services.fileStorage.setFreeBytes(freeBytes);

      await expect(receiveBytes(await createTaggedPackage(), { onOpened })).rejects.toMatchObject({
        code: "storageFull",
      });
      expect(await listStoredItems()).toEqual([]);
    },
  );

  it("when the last database insert fails", async () => {
    const { receiveBytes, listStoredItems, services } = await createReceiver();
    await services.sqlConnection.execute(
      "CREATE TRIGGER fail BEFORE INSERT ON marker_students BEGIN SELECT RAISE(ABORT, 'full'); END",
      [],
    );

    await expect(receiveBytes(await createTaggedPackage(PACKAGE_VIDEO))).rejects.toThrow("full");
    expect(await listStoredItems()).toEqual([]);
  });

  it.each([
    ["is empty", new Uint8Array()],
    ["is text", new TextEncoder().encode("This is not a video file.")],
    ["is truncated", PACKAGE_VIDEO.subarray(0, -100)],
    ["has only sound", createVideoFile({ durationMs: 1000, hasVideoTrack: false })],
  ])("when video.mp4 %s", async (_defect, videoBytes) => {
    const { receiveBytes, listStoredItems } = await createReceiver();

    await expect(receiveBytes(await createTaggedPackage(videoBytes))).rejects.toMatchObject({
      code: "unplayableVideo",
    });
    expect(await listStoredItems()).toEqual([]);
  });

  it("after a crash and cleanUpExtractedVideos", async () => {
    const { receiveBytes, listStoredItems, services, store } = await createReceiver();
    const packageBytes = await createTaggedPackage(PACKAGE_VIDEO);
    await new Promise<void>((resolve) => {
      jest.spyOn(services.fileStorage, "computeCrc32").mockImplementation(() => {
        resolve();
        // The import never continues, as after a crash.
        return new Promise(() => undefined);
      });
      void receiveBytes(packageBytes);
    });
    expect(await listStoredItems()).toHaveLength(1);

    await store.dispatch(cleanUpExtractedVideos());

    expect(await listStoredItems()).toEqual([]);
  });
});
