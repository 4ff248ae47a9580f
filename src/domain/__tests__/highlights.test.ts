import { createMarker } from "@test/fixtures/models";

import { containsDictation, getHighlightRanges } from "../highlights";

describe("getHighlightRanges", () => {
  it.each([
    [
      "spans the lead-in to 4 s after each marker",
      [30_000, 100_000],
      ["27000-34000", "97000-104000"],
    ],
    ["joins overlapping ranges", [30_000, 33_000, 38_000], ["27000-42000"]],
    ["joins ranges that touch", [30_000, 37_000], ["27000-41000"]],
    ["keeps ranges 1 ms apart separate", [30_000, 37_001], ["27000-34000", "34001-41001"]],
    ["clamps to the video", [1000, 118_000], ["0-5000", "115000-120000"]],
    ["returns no range for no markers", [], []],
  ])("%s", (_name, timesMs, expected) => {
    const ranges = getHighlightRanges(
      timesMs.map((timeMs) => createMarker({ timeMs })),
      3000,
      120_000,
    );

    expect(ranges.map(({ startMs, endMs }) => `${startMs}-${endMs}`)).toEqual(expected);
  });
});

describe("containsDictation", () => {
  const ranges = [{ startMs: 27_000, endMs: 34_000 }];

  it.each([
    [20_000, 27_000, false],
    [20_000, 27_001, true],
    [28_000, 29_000, true],
    [20_000, 40_000, true],
    [33_999, 40_000, true],
    [34_000, 40_000, false],
  ])("for a dictation from %d to %d returns %s", (startMs, endMs, expected) => {
    expect(containsDictation(ranges, [{ startMs, endMs }])).toBe(expected);
  });
});
