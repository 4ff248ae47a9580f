import { formatMarkerName } from "@test/fixtures/exportMarkers";

import { NOTE_FILE_FORMATS, shareNoteFile } from "../shareNotes";
import { createExportHarness, VIDEO_ID } from "./exportHarness";

const REQUEST = { videoId: VIDEO_ID, selection: {}, formatMarkerName };

describe("shareNoteFile", () => {
  it.each(NOTE_FILE_FORMATS)(
    "shares %s under a safe name, even if the video is missing",
    async (format) => {
      const { store, services } = await createExportHarness({
        title: "../Jazz 1/2",
        location: "none",
      });

      await store.dispatch(shareNoteFile(format, REQUEST));

      expect(services.sharing.sharedFiles).toMatchObject([
        { type: format, uri: services.fileStorage.getCacheUri(`exports/Jazz 1 2.${format}`) },
      ]);
    },
  );

  it("checks the free space first", async () => {
    const { store, services } = await createExportHarness();
    services.fileStorage.setFreeBytes(10);

    await expect(store.dispatch(shareNoteFile("srt", REQUEST))).rejects.toMatchObject({
      code: "insufficientSpace",
    });
  });

  it("leaves no file when the disk fills after the check", async () => {
    const { store, services, listCacheFiles } = await createExportHarness();
    services.fileStorage.setFreeBytes(10);
    jest.spyOn(services.fileStorage, "getFreeBytes").mockReturnValue(64e9);

    await expect(store.dispatch(shareNoteFile("srt", REQUEST))).rejects.toMatchObject({
      code: "storageFull",
    });

    expect(listCacheFiles()).toEqual([]);
  });
});
