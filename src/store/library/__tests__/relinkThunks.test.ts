import { createPickedFile } from "@test/fixtures/pickedFile";
import { createTestStore } from "@test/harness/createTestStore";

import { checkVideoAvailability } from "../../videos/availabilityThunks";
import { relinkVideo } from "../relinkThunks";

const VIDEO_ID = "jazz";
const THUMBNAIL_PATH = `videos/${VIDEO_ID}/thumbnail-original.jpg`;

async function setUpRelink(replacementDurationMs: number) {
  const context = await createTestStore({
    videos: [
      {
        id: VIDEO_ID,
        origin: "recorded",
        status: "missing",
        location: "none",
        galleryAssetId: "ph://deleted",
        thumbnailPath: THUMBNAIL_PATH,
        durationMs: 60_000,
        markers: [{ timeMs: 10_000 }, { timeMs: 50_000 }, { timeMs: 55_000 }],
      },
    ],
  });
  const { fileStorage } = context.services;
  const thumbnailUri = fileStorage.getDocumentUri(THUMBNAIL_PATH);
  fileStorage.setBytes(thumbnailUri, Uint8Array.of(1));
  const file = await createPickedFile(fileStorage, {
    durationMs: replacementDurationMs,
    width: 1280,
    height: 720,
  });
  return { ...context, file, thumbnailUri };
}

describe("relinkVideo", () => {
  it("makes the video available", async () => {
    const { store, file } = await setUpRelink(60_000);

    await store.dispatch(relinkVideo(VIDEO_ID, file));

    await expect(store.dispatch(checkVideoAvailability(VIDEO_ID))).resolves.toBe("available");
  });

  it("stores the metadata of the replacement", async () => {
    const { store, database, file } = await setUpRelink(60_500);

    await store.dispatch(relinkVideo(VIDEO_ID, file));

    expect(await database.videos.findById(VIDEO_ID)).toMatchObject(file.metadata);
  });

  it("keeps every marker's time with a shorter replacement", async () => {
    const { store, database, file } = await setUpRelink(30_000);

    await store.dispatch(relinkVideo(VIDEO_ID, file));

    const markers = await database.markers.listByVideo(VIDEO_ID);
    expect(markers.map(({ timeMs }) => timeMs)).toEqual([10_000, 50_000, 55_000]);
  });

  it("deletes the original thumbnail", async () => {
    const { store, services, file, thumbnailUri } = await setUpRelink(60_000);

    await store.dispatch(relinkVideo(VIDEO_ID, file));

    expect(services.fileStorage.listAppFiles()).not.toContain(thumbnailUri);
  });

  it("leaves only the original files if the update fails", async () => {
    const { store, services, database, file, thumbnailUri } = await setUpRelink(30_000);
    jest
      .spyOn(services.sqlConnection, "execute")
      .mockRejectedValueOnce(new Error("disk I/O error"));

    await expect(store.dispatch(relinkVideo(VIDEO_ID, file))).rejects.toThrow();

    expect(await database.videos.findById(VIDEO_ID)).toMatchObject({ status: "missing" });
    expect(services.fileStorage.listAppFiles()).toEqual([thumbnailUri]);
  });
});
