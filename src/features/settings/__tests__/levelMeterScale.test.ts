import fc from "fast-check";

import { applyGain, getThresholdDbfs, isLevelAboveThreshold } from "@/domain/voiceLevel";

import { formatLevel, getSegmentIndex } from "../levelMeterScale";

describe("getSegmentIndex", () => {
  it.each([
    [-Infinity, -1],
    [-72.1, -1],
    [-72, 0],
    [-50, 11],
    [0, 35],
    [12, 35],
  ])("maps %d dBFS to index %i", (levelDbfs, expectedIndex) => {
    expect(getSegmentIndex(levelDbfs)).toBe(expectedIndex);
  });

  it("reaches the threshold's segment exactly when the detector accepts the level", () => {
    const levels = fc.integer({ min: -900, max: 0 }).map((tenths) => tenths / 10);
    const gains = fc.integer({ min: 5, max: 40 }).map((tenths) => tenths / 10);

    fc.assert(
      fc.property(
        levels,
        gains,
        fc.integer({ min: 1, max: 10 }),
        (levelDbfs, micGain, sensitivity) => {
          const levelIndex = getSegmentIndex(applyGain(levelDbfs, micGain));
          const thresholdIndex = getSegmentIndex(getThresholdDbfs(sensitivity));

          expect(levelIndex >= thresholdIndex).toBe(
            isLevelAboveThreshold(levelDbfs, { sensitivity, micGain }),
          );
        },
      ),
    );
  });
});

describe("formatLevel", () => {
  it.each([
    [-Infinity, "−72"],
    [-50.2, "−51"],
    [-28, "−28"],
    [6, "0"],
  ])("formats %d dBFS as %s", (levelDbfs, expected) => {
    expect(formatLevel(levelDbfs)).toBe(expected);
  });
});
