import { createTestStore } from "@test/harness/createTestStore";

import { checkVideoAvailability } from "../availabilityThunks";

const id = "video";
const galleryAssetId = "ph://asset";

async function createStoreWithGalleryVideo() {
  const { store, services, database } = await createTestStore({
    videos: [{ id, galleryAssetId, location: "none" }],
  });
  services.gallery.addAsset(new Uint8Array(1), galleryAssetId);

  async function checkVideo() {
    const availability = await store.dispatch(checkVideoAvailability(id));
    return { availability, status: (await database.videos.findById(id))?.status };
  }
  return { services, checkVideo };
}

describe("checkVideoAvailability", () => {
  it("marks a video without any copy as missing", async () => {
    const { services, checkVideo } = await createStoreWithGalleryVideo();

    services.gallery.deleteAsset(galleryAssetId);

    expect(await checkVideo()).toEqual({ availability: "missing", status: "missing" });
  });

  it("marks a restored video as ready again", async () => {
    const { services, checkVideo } = await createStoreWithGalleryVideo();
    services.gallery.deleteAsset(galleryAssetId);
    await checkVideo();

    services.gallery.addAsset(new Uint8Array(1), galleryAssetId);

    expect(await checkVideo()).toEqual({ availability: "available", status: "ready" });
  });

  it("does not treat lost gallery access as missing", async () => {
    const { services, checkVideo } = await createStoreWithGalleryVideo();

    services.permissions.statuses.gallery = "denied";

    expect(await checkVideo()).toEqual({ availability: "accessDenied", status: "ready" });
  });

  it("does not treat a video in iCloud as missing", async () => {
    const { services, checkVideo } = await createStoreWithGalleryVideo();

    services.gallery.offloadAsset(galleryAssetId);

    expect(await checkVideo()).toEqual({ availability: "inCloud", status: "ready" });
  });

  it("clears the asset id when only the app's copy remains", async () => {
    const { store, database } = await createTestStore({ videos: [{ id, galleryAssetId }] });

    await store.dispatch(checkVideoAvailability(id));

    expect(await database.videos.findById(id)).toMatchObject({
      galleryAssetId: null,
      status: "ready",
    });
  });
});
