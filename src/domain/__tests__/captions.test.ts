import fc from "fast-check";

import {
  createMarkersArbitrary,
  createNumberedMarkers,
  formatMarkerName,
} from "@test/fixtures/exportMarkers";
import { createMarkersAtTimes } from "@test/fixtures/models";

import { buildCaptions } from "../captions";
import { getNoteLines } from "../noteText";

const OPTIONS = { durationMs: 60_000, formatMarkerName };

function getIntervals(timesMs: number[], leadInMs = 0) {
  const markers = createMarkersAtTimes(timesMs);
  return buildCaptions(markers, { ...OPTIONS, leadInMs }).map(
    ({ startMs, endMs }) => `${startMs}-${endMs}`,
  );
}

describe("buildCaptions", () => {
  it.each([
    ["lasts 4 s", [10_000], ["10000-14000"]],
    ["ends at the next marker", [10_000, 12_500], ["10000-12500", "12500-16500"]],
    ["ends with the video", [58_000], ["58000-60000"]],
    ["stays visible for a marker at durationMs", [60_000], ["59500-60000"]],
    ["stays visible for a marker past durationMs", [75_000], ["59500-60000"]],
  ])("builds a caption that %s", (_name, timesMs, expected) => {
    expect(getIntervals(timesMs)).toEqual(expected);
  });

  it.each([
    ["starts at its lead-in", [30_000], ["27000-34000"]],
    ["does not start before the video", [1000], ["0-5000"]],
    ["replaces the previous one at its lead-in", [30_000, 36_000], ["27000-33000", "33000-40000"]],
    ["waits until 1 s after the previous marker", [30_000, 32_000], ["27000-31000", "31000-36000"]],
    ["never starts after its own marker", [30_000, 30_400], ["27000-30400", "30400-34400"]],
  ])("with leadInMs 3000, builds a caption that %s", (_name, timesMs, expected) => {
    expect(getIntervals(timesMs, 3000)).toEqual(expected);
  });

  it("puts notes with equal times in one caption", () => {
    const markers = createNumberedMarkers([
      { timeMs: 5000, note: "arms" },
      { timeMs: 5000, note: "feet" },
    ]);

    expect(buildCaptions(markers, OPTIONS)).toMatchObject([{ lines: ["arms", "feet"] }]);
  });

  it("uses the marker's name for a blank note", () => {
    const markers = createNumberedMarkers([{ timeMs: 1000, note: "arms" }, { timeMs: 9000 }]);

    expect(buildCaptions(markers, OPTIONS)[1]?.lines).toEqual(["Marker 2"]);
  });

  it("includes every line of every note once, in order", () => {
    fc.assert(
      fc.property(createMarkersArbitrary(OPTIONS.durationMs), (markers) => {
        expect(buildCaptions(markers, OPTIONS).flatMap(({ lines }) => lines)).toEqual(
          markers.flatMap((marker) => getNoteLines(marker, formatMarkerName)),
        );
      }),
    );
  });
});
