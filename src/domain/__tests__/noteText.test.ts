import fc from "fast-check";

import {
  createMarkersArbitrary,
  createNumberedMarkers,
  formatMarkerName,
} from "@test/fixtures/exportMarkers";

import { formatNotesAsText } from "../noteText";

describe("formatNotesAsText", () => {
  it.each([
    ["a note", 102_399, "left arm late on turn", "01:42.3 — left arm late on turn"],
    ["a time past one hour", 4_502_300, "bow", "1:15:02.3 — bow"],
    ["line breaks", 0, "arms\r\n\n  feet \u2028head\n", "00:00.0 — arms / feet / head"],
    ["an empty note", 0, "", "00:00.0 — Marker 1"],
    ["a whitespace note", 0, " \n\t", "00:00.0 — Marker 1"],
  ])("formats %s", (_name, timeMs, note, expected) => {
    expect(formatNotesAsText(createNumberedMarkers([{ timeMs, note }]), formatMarkerName)).toBe(
      expected,
    );
  });

  it("keeps a marker's number in a filtered list", () => {
    const markers = createNumberedMarkers([{ timeMs: 1000 }, { timeMs: 5000 }]);

    expect(formatNotesAsText(markers.slice(1), formatMarkerName)).toBe("00:05.0 — Marker 2");
  });

  it("writes exactly one line for each marker", () => {
    fc.assert(
      fc.property(createMarkersArbitrary(60_000), (markers) => {
        expect(formatNotesAsText(markers, formatMarkerName).split(/[\r\n]/)).toHaveLength(
          markers.length,
        );
      }),
    );
  });
});
