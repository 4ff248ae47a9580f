import { createTestStore } from "@test/harness/createTestStore";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { selectVideoAvailability } from "../../videos/videoFilesSlice";
import { loadNextVideoPage } from "../../videos/videoThunks";
import { checkVideos, restoreGalleryAccess } from "../accessThunks";

function setUpGalleryVideos() {
  return createTestStore({
    videos: [
      { id: "jazz", location: "gallery" },
      { id: "ballet", location: "gallery" },
    ],
  });
}

describe("checkVideos", () => {
  it("continues after a check fails", async () => {
    const { store, services } = await setUpGalleryVideos();
    silenceWarnings();
    jest.spyOn(services.gallery, "getAvailability").mockRejectedValueOnce(new Error("timeout"));

    await store.dispatch(checkVideos(["jazz", "ballet"]));

    expect(selectVideoAvailability(store.getState(), "jazz")).toBeUndefined();
    expect(selectVideoAvailability(store.getState(), "ballet")).toBe("available");
  });
});

describe("restoreGalleryAccess", () => {
  it("checks the loaded videos after a prompt", async () => {
    const { store, services } = await setUpGalleryVideos();
    await store.dispatch(loadNextVideoPage());
    services.permissions.statuses.gallery = "undetermined";

    await store.dispatch(restoreGalleryAccess());

    expect(selectVideoAvailability(store.getState(), "jazz")).toBe("available");
  });

  it("opens the system settings if a prompt is not possible", async () => {
    const { store, services } = await setUpGalleryVideos();
    services.permissions.statuses.gallery = "denied";

    await store.dispatch(restoreGalleryAccess());

    expect(services.permissions.settingsOpenCount).toBe(1);
  });
});
