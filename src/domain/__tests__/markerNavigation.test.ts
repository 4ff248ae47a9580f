import fc from "fast-check";

import { RED_LINE } from "@test/fixtures/exportMarkers";
import { createMarker, createMarkersAtTimes } from "@test/fixtures/models";

import type { NumberedMarker } from "../marker";
import {
  findCurrentMarker,
  findMarkerWithVisibleDrawing,
  findNextMarker,
  findPreviousMarker,
  getJumpRange,
  getLoopRange,
  getMarkerRange,
  type Playhead,
} from "../markerNavigation";

const DURATION_MS = 60_000;

function createPlayhead(positionMs: number): Playhead {
  return { positionMs, jump: null, loop: null };
}

function jumpToMarker(marker: NumberedMarker, leadInMs: number): Playhead {
  const jump = getJumpRange(marker, leadInMs, DURATION_MS);
  return { positionMs: jump.startMs, jump, loop: null };
}

const first = { ...createMarker({ timeMs: 10_000 }), number: 1 };
const second = { ...createMarker({ timeMs: 20_000 }), number: 2 };
const third = { ...createMarker({ timeMs: 30_000 }), number: 3 };
const markers = [first, second, third];

describe("navigation by position", () => {
  it.each([
    { positionMs: 0, previous: undefined, current: undefined, next: 1 },
    { positionMs: 9949, previous: undefined, current: undefined, next: 1 },
    { positionMs: 9950, previous: undefined, current: 1, next: 2 },
    { positionMs: 10_500, previous: undefined, current: 1, next: 2 },
    { positionMs: 10_501, previous: 1, current: 1, next: 2 },
    { positionMs: 15_000, previous: 1, current: 1, next: 2 },
    { positionMs: 20_000, previous: 1, current: 2, next: 3 },
    { positionMs: 30_000, previous: 2, current: 3, next: undefined },
    { positionMs: 60_000, previous: 3, current: 3, next: undefined },
  ])(
    "at $positionMs ms finds previous $previous, current $current and next $next",
    ({ positionMs, ...expected }) => {
      const playhead = createPlayhead(positionMs);

      expect({
        previous: findPreviousMarker(markers, playhead)?.number,
        current: findCurrentMarker(markers, playhead)?.number,
        next: findNextMarker(markers, playhead)?.number,
      }).toEqual(expected);
    },
  );
});

describe("navigation after a jump with a lead-in", () => {
  it.each([16_950, 17_000, 19_000, 20_500])("steps by index at %i ms", (positionMs) => {
    const playhead = { ...jumpToMarker(second, 3000), positionMs };

    expect([findPreviousMarker(markers, playhead), findNextMarker(markers, playhead)]).toEqual([
      first,
      third,
    ]);
  });

  it("keeps the active marker current while the lead-in passes an earlier marker", () => {
    const playhead = { ...jumpToMarker(second, 10_000), positionMs: 10_200 };

    expect(findCurrentMarker(markers, playhead)).toBe(second);
  });

  it("releases the active marker 500 ms after it", () => {
    const playhead = { ...jumpToMarker(second, 3000), positionMs: 20_501 };

    expect(findPreviousMarker(markers, playhead)).toBe(second);
  });

  it("compares positions if the active marker has been deleted", () => {
    expect(findCurrentMarker([first, third], jumpToMarker(second, 3000))).toBe(first);
  });
});

describe("navigation during a loop", () => {
  it("steps by index until the end of the loop", () => {
    const playhead = {
      positionMs: 23_500,
      jump: null,
      loop: getLoopRange(second, 3000, DURATION_MS),
    };

    expect(findPreviousMarker(markers, playhead)).toBe(first);
  });
});

describe("stepping through any markers with any lead-in", () => {
  // The second range makes equal times and times within each other's tolerance frequent.
  const timeMs = fc.oneof(
    fc.integer({ min: 51, max: DURATION_MS - 501 }),
    fc.integer({ min: 1000, max: 1010 }),
  );
  const scenario = fc.record({
    markerList: fc.array(timeMs, { maxLength: 40 }).map(createMarkersAtTimes),
    leadInMs: fc.integer({ min: 0, max: 10 }).map((leadInSec) => leadInSec * 1000),
    seekOffsetMs: fc.integer({ min: -50, max: 500 }),
  });

  it.each([
    { name: "Next from the start", findMarker: findNextMarker, startMs: 0, isReversed: false },
    {
      name: "Prev from the end",
      findMarker: findPreviousMarker,
      startMs: DURATION_MS,
      isReversed: true,
    },
  ])("$name visits every marker once", ({ findMarker, startMs, isReversed }) => {
    fc.assert(
      fc.property(scenario, ({ markerList, leadInMs, seekOffsetMs }) => {
        const visitedMarkers: NumberedMarker[] = [];
        let marker = findMarker(markerList, createPlayhead(startMs));
        while (marker && visitedMarkers.length <= markerList.length) {
          visitedMarkers.push(marker);
          const playhead = jumpToMarker(marker, leadInMs);
          marker = findMarker(markerList, {
            ...playhead,
            positionMs: playhead.positionMs + seekOffsetMs,
          });
        }

        expect(isReversed ? visitedMarkers.reverse() : visitedMarkers).toEqual(markerList);
      }),
    );
  });
});

describe("getMarkerRange", () => {
  it.each([
    { timeMs: 30_000, startMs: 27_000, endMs: 34_000 },
    { timeMs: 1000, startMs: 0, endMs: 5000 },
    { timeMs: 58_000, startMs: 55_000, endMs: 60_000 },
    { timeMs: 70_000, startMs: 57_000, endMs: 60_000 },
  ])("gives $startMs to $endMs ms for a marker at $timeMs ms", ({ timeMs, ...expected }) => {
    expect(getMarkerRange(timeMs, 3000, DURATION_MS)).toEqual(expected);
  });
});

describe("findMarkerWithVisibleDrawing", () => {
  const drawnMarker = { ...first, drawing: RED_LINE };

  it.each([
    { positionMs: 9949, isPlaying: false, isVisible: false },
    { positionMs: 9950, isPlaying: false, isVisible: true },
    { positionMs: 10_500, isPlaying: false, isVisible: true },
    { positionMs: 10_501, isPlaying: false, isVisible: false },
    { positionMs: 9900, isPlaying: true, isVisible: false },
    { positionMs: 10_999, isPlaying: true, isVisible: true },
    { positionMs: 11_000, isPlaying: true, isVisible: false },
  ])(
    "at $positionMs ms with isPlaying $isPlaying gives isVisible $isVisible",
    ({ positionMs, isPlaying, isVisible }) => {
      expect(findMarkerWithVisibleDrawing([drawnMarker], positionMs, isPlaying)).toBe(
        isVisible ? drawnMarker : undefined,
      );
    },
  );

  it("keeps a drawing visible while playback passes a marker without one", () => {
    const nearbyMarker = { ...second, timeMs: 10_400 };

    expect(findMarkerWithVisibleDrawing([drawnMarker, nearbyMarker], 10_600, true)).toBe(
      drawnMarker,
    );
  });
});
