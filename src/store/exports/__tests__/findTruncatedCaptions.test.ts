import { formatMarkerName, LONG_NOTE, RED_LINE } from "@test/fixtures/exportMarkers";

import { findTruncatedCaptions } from "../findTruncatedCaptions";
import { createExportHarness, createRequest } from "./exportHarness";

const MARKERS = [
  { timeMs: 10_000, note: "arms", studentIds: ["Maya"] },
  { timeMs: 30_000, note: LONG_NOTE, drawing: RED_LINE, studentIds: ["Jonah"] },
];

describe("findTruncatedCaptions", () => {
  it.each([
    ["a long caption of a burn-in", createRequest("burnIn"), [LONG_NOTE]],
    ["a caption once, although it has three overlays", createRequest("highlights"), [LONG_NOTE]],
    ["no caption outside the selection", createRequest("highlights", { studentId: "Maya" }), []],
    ["nothing for a report", createRequest("report"), []],
    ["nothing for a package", createRequest("package"), []],
  ])("returns %s", async (_name, request, expected) => {
    const { store } = await createExportHarness({ markers: MARKERS });

    expect(await store.dispatch(findTruncatedCaptions(request, formatMarkerName))).toEqual(
      expected,
    );
  });
});
