import { ServiceError } from "@/services/ServiceError";
import { createPickedFile } from "@test/fixtures/pickedFile";
import { createTestStore } from "@test/harness/createTestStore";
import { silenceWarnings } from "@test/support/silenceWarnings";
import { listStoredVideos } from "@test/support/storedData";

import { importVideo } from "../importThunks";

const DEFAULT_TITLE = "Imported video";

async function setUpImport() {
  const context = await createTestStore();
  const file = await createPickedFile(context.services.fileStorage, {
    durationMs: 60_000,
    container: "mov",
  });
  return { ...context, file };
}

describe("importVideo", () => {
  it("stores an imported video with the file's metadata", async () => {
    const { store, database, file } = await setUpImport();

    const id = await store.dispatch(importVideo(file, DEFAULT_TITLE));

    expect(await database.videos.findById(id)).toMatchObject({
      ...file.metadata,
      origin: "imported",
      status: "ready",
    });
  });

  it.each([
    ["Spring show.MOV", "Spring show"],
    [null, DEFAULT_TITLE],
  ])("gives the file name %j the title %j", async (fileName, title) => {
    const { store, database, file } = await setUpImport();

    const id = await store.dispatch(importVideo({ ...file, fileName }, DEFAULT_TITLE));

    expect(await database.videos.findById(id)).toMatchObject({ title });
  });

  it("moves the picker's copy out of the cache", async () => {
    const { store, services, file } = await setUpImport();

    const id = await store.dispatch(importVideo(file, DEFAULT_TITLE));

    expect(services.fileStorage.listAppFiles()).toEqual([
      services.fileStorage.getDocumentUri(`videos/${id}/video.mov`),
      expect.stringContaining("thumbnail"),
    ]);
  });

  it("succeeds without a thumbnail if frame extraction fails", async () => {
    const { store, services, database, file } = await setUpImport();
    silenceWarnings();
    jest.spyOn(services.frameExtractor, "saveThumbnail").mockRejectedValue(new Error("no decoder"));

    const id = await store.dispatch(importVideo(file, DEFAULT_TITLE));

    expect(await database.videos.findById(id)).toMatchObject({ thumbnailPath: null });
  });

  it("leaves no row or file if the move fails", async () => {
    const { store, services, database, file } = await setUpImport();
    const error = new ServiceError("storageFull", "no space left on device");
    jest.spyOn(services.fileStorage, "moveFile").mockRejectedValue(error);

    await expect(store.dispatch(importVideo(file, DEFAULT_TITLE))).rejects.toBe(error);

    expect(await listStoredVideos(database)).toEqual([]);
    expect(services.fileStorage.listAppFiles()).toEqual([]);
  });

  it("leaves no row or file if it is cancelled during the thumbnail", async () => {
    const { store, services, database, file } = await setUpImport();
    const controller = new AbortController();
    jest
      .spyOn(services.frameExtractor, "saveThumbnail")
      .mockImplementation(async () => controller.abort());

    const result = store.dispatch(importVideo(file, DEFAULT_TITLE, controller.signal));

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    expect(await listStoredVideos(database)).toEqual([]);
    expect(services.fileStorage.listAppFiles()).toEqual([]);
  });

  it("leaves no file if the insert fails", async () => {
    const { store, services, file } = await setUpImport();
    jest.spyOn(services.sqlConnection, "execute").mockRejectedValue(new Error("disk I/O error"));

    await expect(store.dispatch(importVideo(file, DEFAULT_TITLE))).rejects.toThrow();

    expect(services.fileStorage.listAppFiles()).toEqual([]);
  });
});
