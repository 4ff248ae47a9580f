import { createVideoFile } from "@test/fixtures/videoFile";
import { createTestStore } from "@test/harness/createTestStore";

import { pickVideoFile } from "../pickedFileThunks";

const VIDEO_FILE = createVideoFile({ durationMs: 60_000, frameRate: 60, rotationDegrees: 90 });
const WEBM_FILE = Buffer.from("1a45dfa39f4286810142f781", "hex");
const PICKER_METADATA = { durationMs: 5000, width: 640, height: 360 };

describe("pickVideoFile", () => {
  it("returns null if the user cancels", async () => {
    const { store } = await createTestStore();

    await expect(store.dispatch(pickVideoFile())).resolves.toBeNull();
  });

  it("prefers the file's metadata to the picker's", async () => {
    const { store, services } = await createTestStore();
    services.gallery.setNextPickedVideo(VIDEO_FILE, PICKER_METADATA);

    await expect(store.dispatch(pickVideoFile())).resolves.toMatchObject({
      metadata: { durationMs: 60_000, width: 1080, height: 1920, frameRate: 60 },
    });
  });

  it("uses the picker's metadata for a WebM file", async () => {
    const { store, services } = await createTestStore();
    const uri = services.fileStorage.getCacheUri("ImagePicker/class.webm");
    services.gallery.setNextPickedVideo(WEBM_FILE, { uri, ...PICKER_METADATA });

    await expect(store.dispatch(pickVideoFile())).resolves.toMatchObject({
      extension: "webm",
      metadata: { ...PICKER_METADATA, frameRate: 30, sizeBytes: WEBM_FILE.length },
    });
  });

  it.each([
    ["noVideoTrack", createVideoFile({ durationMs: 1000, hasVideoTrack: false }), PICKER_METADATA],
    ["damagedVideo", VIDEO_FILE.subarray(0, -100), PICKER_METADATA],
    ["unknownContainer", WEBM_FILE, {}],
  ])("deletes the picker's copy when it rejects with %s", async (code, bytes, pickerMetadata) => {
    const { store, services } = await createTestStore();
    services.gallery.setNextPickedVideo(bytes, pickerMetadata);

    await expect(store.dispatch(pickVideoFile())).rejects.toMatchObject({ code });

    expect(services.fileStorage.listAppFiles()).toEqual([]);
  });

  it("deletes the picker's copy after an abort", async () => {
    const { store, services } = await createTestStore();
    const controller = new AbortController();
    services.gallery.setNextPickedVideo(VIDEO_FILE);

    const result = store.dispatch(pickVideoFile(controller.signal));
    controller.abort();

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    expect(services.fileStorage.listAppFiles()).toEqual([]);
  });
});
