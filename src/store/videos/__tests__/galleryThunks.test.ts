import { setImmediate as flushPromises } from "node:timers/promises";

import { createTestStore } from "@test/harness/createTestStore";
import { silenceWarnings } from "@test/support/silenceWarnings";

import {
  requestGallerySave,
  resumeGallerySaves,
  retainVideoFile,
  saveVideoToGallery,
} from "../galleryThunks";

const id = "video";

async function createStoreWithRecording() {
  const { store, services, database } = await createTestStore({
    videos: [{ id, origin: "recorded" }],
  });
  return {
    store,
    services,
    database,
    getStoredVideo: () => database.videos.findById(id),
    hasAppCopy: () => services.fileStorage.listAppFiles().length > 0,
  };
}

describe("saveVideoToGallery", () => {
  it("replaces the app's copy with the gallery copy", async () => {
    const { store, services, getStoredVideo, hasAppCopy } = await createStoreWithRecording();

    await store.dispatch(saveVideoToGallery(id));

    const [galleryAssetId] = services.gallery.listAssetIds();
    expect(await getStoredVideo()).toMatchObject({ galleryAssetId, localPath: null });
    expect(hasAppCopy()).toBe(false);
  });

  it("creates one asset for concurrent calls", async () => {
    const { store, services } = await createStoreWithRecording();

    await Promise.all([
      store.dispatch(saveVideoToGallery(id)),
      store.dispatch(saveVideoToGallery(id)),
    ]);

    expect(services.gallery.listAssetIds()).toHaveLength(1);
  });

  it("keeps the app's copy when access is denied", async () => {
    const { store, services, getStoredVideo, hasAppCopy } = await createStoreWithRecording();
    services.permissions.statuses.gallery = "denied";

    await store.dispatch(saveVideoToGallery(id));

    expect(await getStoredVideo()).toMatchObject({ gallerySaveFailure: "galleryDenied" });
    expect(hasAppCopy()).toBe(true);
  });

  it("does not start a copy that exceeds the free space", async () => {
    const { store, services, getStoredVideo } = await createStoreWithRecording();
    const saveVideo = jest.spyOn(services.gallery, "saveVideo");
    services.fileStorage.setFreeBytes(10);

    await store.dispatch(saveVideoToGallery(id));

    expect(saveVideo).not.toHaveBeenCalled();
    expect(await getStoredVideo()).toMatchObject({ gallerySaveFailure: "storageFull" });
  });

  it.each([
    ["truncated", (bytes: Uint8Array) => bytes.slice(0, -1)],
    ["altered", (bytes: Uint8Array) => bytes.map((byte) => byte ^ 1)],
  ])("keeps the app's copy when the gallery copy is %s", async (_damage, damageBytes) => {
    const { store, services, getStoredVideo, hasAppCopy } = await createStoreWithRecording();
    const { gallery, fileStorage } = services;
    jest
      .spyOn(gallery, "saveVideo")
      .mockImplementation(async (uri) => gallery.addAsset(damageBytes(fileStorage.getBytes(uri))));
    silenceWarnings();

    await store.dispatch(saveVideoToGallery(id));

    expect(await getStoredVideo()).toMatchObject({
      galleryAssetId: null,
      gallerySaveFailure: "unknown",
    });
    expect(hasAppCopy()).toBe(true);
  });

  it("keeps both copies when add-only access prevents reading back", async () => {
    const { store, services, getStoredVideo, hasAppCopy } = await createStoreWithRecording();
    jest.spyOn(services.gallery, "getAvailability").mockResolvedValue("accessDenied");

    await store.dispatch(saveVideoToGallery(id));

    expect(await getStoredVideo()).toMatchObject({
      galleryAssetId: expect.any(String),
      gallerySaveFailure: null,
    });
    expect(hasAppCopy()).toBe(true);
  });
});

describe("retainVideoFile", () => {
  it("delays the deletion of the app's copy until the release", async () => {
    const { store, hasAppCopy } = await createStoreWithRecording();
    const releaseFile = store.dispatch(retainVideoFile(id));
    await store.dispatch(saveVideoToGallery(id));
    expect(hasAppCopy()).toBe(true);

    releaseFile();
    await flushPromises();

    expect(hasAppCopy()).toBe(false);
  });

  it("keeps the app's copy when the gallery copy is deleted before the release", async () => {
    const { store, services, hasAppCopy } = await createStoreWithRecording();
    const releaseFile = store.dispatch(retainVideoFile(id));
    await store.dispatch(saveVideoToGallery(id));
    services.gallery.listAssetIds().forEach(services.gallery.deleteAsset);

    releaseFile();
    await flushPromises();

    expect(hasAppCopy()).toBe(true);
  });
});

describe("requestGallerySave", () => {
  it("saves after the user accepts the prompt", async () => {
    const { store, services } = await createStoreWithRecording();
    services.permissions.statuses.gallery = "undetermined";

    await store.dispatch(requestGallerySave(id));

    expect(services.gallery.listAssetIds()).toHaveLength(1);
  });

  it("opens the system settings when no prompt can be shown", async () => {
    const { store, services } = await createStoreWithRecording();
    services.permissions.statuses.gallery = "denied";

    await store.dispatch(requestGallerySave(id));

    expect(services.permissions.settingsOpenCount).toBe(1);
  });
});

describe("resumeGallerySaves", () => {
  it("saves a recording that has no gallery copy", async () => {
    const { store, services } = await createStoreWithRecording();

    await store.dispatch(resumeGallerySaves());

    expect(services.gallery.listAssetIds()).toHaveLength(1);
  });

  it("does not save an imported video", async () => {
    const { store, services } = await createTestStore({ videos: [{ origin: "imported" }] });

    await store.dispatch(resumeGallerySaves());

    expect(services.gallery.listAssetIds()).toEqual([]);
  });

  it("clears the path of a copy whose deletion was not committed", async () => {
    const { store, services, database, getStoredVideo } = await createStoreWithRecording();
    await store.dispatch(saveVideoToGallery(id));
    await database.videos.update(id, { localPath: "videos/video/video.mp4" });

    const relaunched = await createTestStore({ services });
    await relaunched.store.dispatch(resumeGallerySaves());

    expect(await getStoredVideo()).toMatchObject({ localPath: null, status: "ready" });
  });
});
