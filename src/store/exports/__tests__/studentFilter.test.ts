import { renderOverlay } from "@/media/overlay/renderOverlay";
import { loadTestGraphics } from "@test/fakes/graphics";
import { formatMarkerName, RED_LINE } from "@test/fixtures/exportMarkers";

import { copyNotes, NOTE_FILE_FORMATS, shareNoteFile, type NoteFileFormat } from "../shareNotes";
import { createExportHarness, createRequest, VIDEO_ID } from "./exportHarness";

const TEXT_FORMATS = ["text", "report", ...NOTE_FILE_FORMATS] as const;

async function exportAsText(format: "text" | "report" | NoteFileFormat, studentId?: string) {
  const {
    store,
    services: { fileStorage, sharing },
    startExport,
  } = await createExportHarness();
  const request = { videoId: VIDEO_ID, selection: { studentId }, formatMarkerName };

  if (format === "text") {
    await store.dispatch(copyNotes(request));
    return sharing.clipboardText;
  }
  if (format === "report") {
    const { outputPath } = await startExport(createRequest("report", { studentId }));
    return new TextDecoder().decode(fileStorage.getBytes(fileStorage.getCacheUri(outputPath)));
  }
  await store.dispatch(shareNoteFile(format, request));
  return new TextDecoder().decode(sharing.sharedFiles[0]?.bytes);
}

describe.each(TEXT_FORMATS)("the %s format", (format) => {
  it("holds every note without a filter", async () => {
    expect(await exportAsText(format)).toMatch(/left arm late.*knees soft.*Marker 3/s);
  });

  it("holds the student's notes, with their unfiltered numbers", async () => {
    expect(await exportAsText(format, "Maya")).toMatch(/left arm late.*Marker 3/s);
  });

  it("holds no other student's note or tag", async () => {
    expect(await exportAsText(format, "Maya")).not.toMatch(/knees soft|Jonah/);
  });
});

describe("a report", () => {
  it("shows every tag of a marker without a filter", async () => {
    expect((await exportAsText("report")).match(/>(Maya|Jonah)</g)).toHaveLength(4);
  });

  it("filtered to one student holds only the frames of that student's markers", async () => {
    const { startExport, services } = await createExportHarness();
    const saveFrames = jest.spyOn(services.frameExtractor, "saveFrames");

    await startExport(createRequest("report", { studentId: "Maya" }));

    expect(saveFrames.mock.lastCall?.[1]).toMatchObject([{ timeMs: 10_000 }, { timeMs: 40_000 }]);
  });
});

describe("highlights filtered to one student", () => {
  const request = createRequest("highlights", { studentId: "Maya" });

  it("hold only the ranges of that student's markers", async () => {
    const { startExport, services } = await createExportHarness();

    await startExport(request);

    expect(services.burner.calls[0]?.request.ranges).toEqual([
      { startMs: 7000, endMs: 14_000 },
      { startMs: 37_000, endMs: 44_000 },
    ]);
  });

  it("hold no caption or drawing of another marker inside a range", async () => {
    const { startExport, services } = await createExportHarness({
      markers: [
        { timeMs: 10_000, note: "left arm late", studentIds: ["Maya"] },
        { timeMs: 12_000, note: "knees soft", studentIds: ["Jonah"], drawing: RED_LINE },
      ],
    });

    await startExport(request);

    const expectedImage = renderOverlay(
      await loadTestGraphics(),
      { text: "left arm late", drawing: [] },
      { width: 320, height: 180 },
    );
    expect(services.burner.calls[0]?.overlayImages).toEqual([expectedImage]);
  });

  it("have the student's name in the file name", async () => {
    const { startExport } = await createExportHarness();

    expect((await startExport(request)).outputPath).toBe(
      "exports/Tuesday jazz - Maya - highlights.mp4",
    );
  });
});
