import fc from "fast-check";

import {
  getFrameStepTimeMs,
  INITIAL_PLAYBACK_STATE,
  type PlaybackState,
  transitionPlayback,
} from "../playback";

const range = { markerId: "marker", startMs: 7000, endMs: 14_000 };

function createState(fields: Partial<PlaybackState>): PlaybackState {
  return { ...INITIAL_PLAYBACK_STATE, status: "paused", ...fields };
}

describe("transitionPlayback", () => {
  it("clears the active marker on a manual seek", () => {
    expect(
      transitionPlayback(createState({ jump: range }), { type: "seek", positionMs: 8000 }).jump,
    ).toBeNull();
  });

  it("keeps the loop on a seek inside it", () => {
    expect(
      transitionPlayback(createState({ loop: range }), { type: "seek", positionMs: 8000 }).loop,
    ).toBe(range);
  });

  it("ends the loop on a seek outside it", () => {
    expect(
      transitionPlayback(createState({ loop: range }), { type: "seek", positionMs: 14_000 }).loop,
    ).toBeNull();
  });

  it("is paused after a seek from the end", () => {
    expect(
      transitionPlayback(createState({ status: "ended" }), { type: "seek", positionMs: 0 }).status,
    ).toBe("paused");
  });

  it("keeps playing when the source loads after Play was pressed", () => {
    expect(transitionPlayback(createState({ status: "playing" }), { type: "load" }).status).toBe(
      "playing",
    );
  });

  it("stays failed", () => {
    expect(transitionPlayback(createState({ status: "failed" }), { type: "play" }).status).toBe(
      "failed",
    );
  });
});

describe("getFrameStepTimeMs", () => {
  it.each([
    { positionMs: 10_000, frameCount: 1, frameRate: 30, timeMs: 10_034 },
    { positionMs: 10_000, frameCount: -1, frameRate: 30, timeMs: 9967 },
    { positionMs: 10_000, frameCount: 1, frameRate: 60, timeMs: 10_017 },
    { positionMs: 0, frameCount: -1, frameRate: 30, timeMs: 1 },
    { positionMs: 60_000, frameCount: 1, frameRate: 30, timeMs: 59_967 },
    { positionMs: 60_000, frameCount: -1, frameRate: 30, timeMs: 59_934 },
  ])(
    "steps $frameCount from $positionMs ms to $timeMs ms at $frameRate fps",
    ({ positionMs, frameCount, frameRate, timeMs }) => {
      expect(getFrameStepTimeMs(positionMs, frameCount, { frameRate, durationMs: 60_000 })).toBe(
        timeMs,
      );
    },
  );

  it("moves by exactly one frame from any position", () => {
    const frameRates = fc.constantFrom(23.976, 25, 29.97, 30, 59.94, 60, 120, 240);
    fc.assert(
      fc.property(
        frameRates,
        fc.integer({ min: 100, max: 5_399_000 }),
        fc.constantFrom(-1, 1),
        (frameRate, positionMs, frameCount) => {
          const getFrameIndex = (timeMs: number): number => Math.floor((timeMs * frameRate) / 1000);

          const timeMs = getFrameStepTimeMs(positionMs, frameCount, {
            frameRate,
            durationMs: 5_400_000,
          });

          expect(getFrameIndex(timeMs)).toBe(getFrameIndex(positionMs) + frameCount);
        },
      ),
    );
  });
});
