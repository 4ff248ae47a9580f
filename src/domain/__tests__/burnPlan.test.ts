import fc from "fast-check";

import {
  createMarkersArbitrary,
  createNumberedMarkers,
  formatMarkerName,
  RED_LINE,
} from "@test/fixtures/exportMarkers";
import { createVideo } from "@test/fixtures/models";

import { estimateOutputBytes, planBurnIn, planHighlights } from "../burnPlan";
import { getTotalDurationMs } from "../highlights";
import type { Marker } from "../marker";
import type { TimeRange } from "../timeRange";
import type { Video } from "../video";

const DURATION_MS = 120_000;

function createSource(markerFields: Partial<Marker>[], videoFields: Partial<Video> = {}) {
  const video = createVideo({ durationMs: DURATION_MS, ...videoFields });
  return { video, markers: createNumberedMarkers(markerFields), formatMarkerName };
}

function expectSortedAndDisjoint(ranges: readonly TimeRange[], durationMs: number) {
  let previousEndMs = 0;
  for (const { startMs, endMs } of ranges) {
    expect(startMs).toBeGreaterThanOrEqual(previousEndMs);
    expect(endMs).toBeGreaterThan(startMs);
    previousEndMs = endMs;
  }
  expect(previousEndMs).toBeLessThanOrEqual(durationMs);
}

const sourceArbitrary = createMarkersArbitrary(DURATION_MS).map((markers) => createSource(markers));

describe("planBurnIn", () => {
  it("covers the whole video", () => {
    expect(planBurnIn(createSource([{ timeMs: 5000 }])).ranges).toEqual([
      { startMs: 0, endMs: DURATION_MS },
    ]);
  });

  it("shows a drawing for the first second of its caption", () => {
    expect(
      planBurnIn(createSource([{ timeMs: 5000, note: "arms", drawing: RED_LINE }])).overlays,
    ).toEqual([
      { startMs: 5000, endMs: 6000, text: "arms", drawing: RED_LINE },
      { startMs: 6000, endMs: 9000, text: "arms", drawing: [] },
    ]);
  });

  it("collapses the whitespace of a note", () => {
    expect(planBurnIn(createSource([{ note: "left   arm\n\nfeet" }])).captionTexts).toEqual([
      "left arm / feet",
    ]);
  });

  it.each([
    [1920, 1080, 1920, 1080],
    [3840, 2160, 1920, 1080],
    [2160, 3840, 1080, 1920],
    [2000, 2000, 1080, 1080],
    [2560, 1080, 1920, 810],
    [853, 480, 854, 480],
  ])("scales %dx%d to %dx%d", (width, height, expectedWidth, expectedHeight) => {
    expect(planBurnIn(createSource([], { width, height }))).toMatchObject({
      width: expectedWidth,
      height: expectedHeight,
    });
  });

  it("returns sorted, disjoint overlays within the video", () => {
    fc.assert(
      fc.property(sourceArbitrary, (source) =>
        expectSortedAndDisjoint(planBurnIn(source).overlays, DURATION_MS),
      ),
    );
  });
});

describe("planHighlights", () => {
  const source = createSource([
    { timeMs: 30_000, note: "arms", drawing: RED_LINE },
    { timeMs: 100_000, note: "feet", drawing: RED_LINE },
  ]);

  it("makes 14 s from two markers with a 3 s lead-in", () => {
    expect(getTotalDurationMs(planHighlights(source, 3000).ranges)).toBe(14_000);
  });

  it("shows each caption from the start of its range, and the drawings at 3 s and 10 s", () => {
    expect(planHighlights(source, 3000).overlays).toEqual([
      { startMs: 0, endMs: 3000, text: "arms", drawing: [] },
      { startMs: 3000, endMs: 4000, text: "arms", drawing: RED_LINE },
      { startMs: 4000, endMs: 7000, text: "arms", drawing: [] },
      { startMs: 7000, endMs: 10_000, text: "feet", drawing: [] },
      { startMs: 10_000, endMs: 11_000, text: "feet", drawing: RED_LINE },
      { startMs: 11_000, endMs: 14_000, text: "feet", drawing: [] },
    ]);
  });

  it("scales 1080p to 720p", () => {
    expect(planHighlights(source, 3000)).toMatchObject({ width: 1280, height: 720 });
  });

  it("returns sorted, disjoint ranges within the video", () => {
    fc.assert(
      fc.property(sourceArbitrary, fc.nat(10_000), (anySource, leadInMs) =>
        expectSortedAndDisjoint(planHighlights(anySource, leadInMs).ranges, DURATION_MS),
      ),
    );
  });

  it("covers the whole output with sorted, disjoint overlays", () => {
    fc.assert(
      fc.property(sourceArbitrary, fc.nat(10_000), (anySource, leadInMs) => {
        const { ranges, overlays } = planHighlights(anySource, leadInMs);

        expectSortedAndDisjoint(overlays, getTotalDurationMs(ranges));
        expect(getTotalDurationMs(overlays)).toBe(getTotalDurationMs(ranges));
      }),
    );
  });
});

describe("estimateOutputBytes", () => {
  it("estimates a 90-minute 1080p class within the 5 to 13 GB that phones produce", () => {
    const sizeBytes = estimateOutputBytes(
      planBurnIn(createSource([], { durationMs: 90 * 60_000 })),
      30,
    );

    expect(sizeBytes).toBeGreaterThan(5e9);
    expect(sizeBytes).toBeLessThan(13e9);
  });

  it("counts only the ranges of highlights", () => {
    const plan = planHighlights(
      createSource([{ timeMs: 30_000 }], { durationMs: 90 * 60_000 }),
      3000,
    );

    expect(estimateOutputBytes(plan, 30)).toBeLessThan(10e6);
  });
});
