import { retryGallerySave } from "../galleryOutput";
import { createExportHarness, createRequest } from "./exportHarness";

const BURN_IN = createRequest("burnIn");

/** Its burn-in is estimated at 7 GB. */
const HOUR_LONG_VIDEO = {
  width: 1920,
  height: 1080,
  durationMs: 3_600_000,
  markers: [{ timeMs: 0 }],
};

describe("the gallery copy of an export", () => {
  it.each([
    ["burnIn", 1],
    ["highlights", 1],
    ["package", 0],
    ["report", 0],
  ] as const)("of kind %s adds %d assets", async (kind, assetCount) => {
    const { startExport, services } = await createExportHarness();

    await startExport(createRequest(kind));

    expect(services.gallery.listAssetIds()).toHaveLength(assetCount);
  });

  it.each([
    ["granted", "saved"],
    ["undetermined", "saved"],
    ["denied", "galleryDenied"],
  ] as const)("with the permission %s has the outcome %s", async (status, galleryOutcome) => {
    const { startExport, services } = await createExportHarness();
    services.permissions.statuses.gallery = status;

    await expect(startExport(BURN_IN)).resolves.toMatchObject({ galleryOutcome });
  });

  it("is not attempted when the output has used the remaining space", async () => {
    const { startExport, services } = await createExportHarness();
    const saveVideo = jest.spyOn(services.gallery, "saveVideo");

    const output = await startExport(BURN_IN, {
      onGallerySaveStart: () => services.fileStorage.setFreeBytes(10),
    });

    expect(output.galleryOutcome).toBe("storageFull");
    expect(saveVideo).not.toHaveBeenCalled();
  });

  it("counts toward the required space", async () => {
    const { startExport, services } = await createExportHarness(HOUR_LONG_VIDEO);
    services.fileStorage.setFreeBytes(10e9);

    await expect(startExport(BURN_IN)).rejects.toMatchObject({ code: "insufficientSpace" });
  });

  it("requires no space when the permission is denied", async () => {
    const { startExport, services } = await createExportHarness(HOUR_LONG_VIDEO);
    services.fileStorage.setFreeBytes(10e9);
    services.permissions.statuses.gallery = "denied";

    await expect(startExport(BURN_IN)).resolves.toMatchObject({ fileType: "video" });
  });
});

describe("retryGallerySave", () => {
  async function exportWithoutGallery() {
    const harness = await createExportHarness();
    harness.services.permissions.statuses.gallery = "denied";
    return { ...harness, output: await harness.startExport(BURN_IN) };
  }

  it("opens the system settings while the permission is denied", async () => {
    const { store, services, output } = await exportWithoutGallery();

    await store.dispatch(retryGallerySave(output));

    expect(services.permissions.settingsOpenCount).toBe(1);
  });

  it("saves the output once the permission is granted", async () => {
    const { store, services, output } = await exportWithoutGallery();
    services.permissions.statuses.gallery = "granted";

    await store.dispatch(retryGallerySave(output));

    expect(services.gallery.listAssetIds()).toHaveLength(1);
  });
});
