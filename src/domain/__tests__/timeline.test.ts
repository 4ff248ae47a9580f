import { createMarkersAtTimes } from "@test/fixtures/models";

import { convertTimeToX, convertXToTimeMs, findTappedMarker, getTickPositions } from "../timeline";

const scale = { width: 360, durationMs: 360_000 };

describe("convertTimeToX", () => {
  it("puts a time past the end at the end of the track", () => {
    expect(convertTimeToX(400_000, scale)).toBe(360);
  });

  it("returns 0 for a video without a duration", () => {
    expect(convertTimeToX(0, { width: 360, durationMs: 0 })).toBe(0);
  });
});

describe("convertXToTimeMs", () => {
  it.each([
    { x: -20, timeMs: 0 },
    { x: 90, timeMs: 90_000 },
    { x: 380, timeMs: 360_000 },
  ])("converts x $x to $timeMs ms", ({ x, timeMs }) => {
    expect(convertXToTimeMs(x, scale)).toBe(timeMs);
  });
});

describe("getTickPositions", () => {
  it("draws overlapping ticks once", () => {
    expect(
      getTickPositions(createMarkersAtTimes([90_000, 90_000, 93_000, 180_000]), scale),
    ).toEqual([90, 180]);
  });

  it("keeps the ticks of 600 markers over 90 minutes apart", () => {
    const markers = createMarkersAtTimes(Array.from({ length: 600 }, (_, index) => index * 9000));

    expect(getTickPositions(markers, { width: 360, durationMs: 5_400_000 })).toHaveLength(67);
  });
});

describe("findTappedMarker", () => {
  const markers = createMarkersAtTimes([90_000, 91_000, 180_000]);

  it.each([
    { x: 68, markerNumber: 1 },
    { x: 67, markerNumber: undefined },
    { x: 90.9, markerNumber: 2 },
    { x: 202, markerNumber: 3 },
    { x: 203, markerNumber: undefined },
  ])("finds marker $markerNumber for a tap at x $x", ({ x, markerNumber }) => {
    expect(findTappedMarker(markers, x, scale)?.number).toBe(markerNumber);
  });
});
