import fc from "fast-check";

import { clamp } from "@/lib/clamp";

import { DEFAULT_SETTINGS } from "../settings";
import {
  applyGain,
  getThresholdDbfs,
  isLevelAboveThreshold,
  isRecentPeakAboveThreshold,
} from "../voiceLevel";

describe("getThresholdDbfs", () => {
  it.each([
    [1, -42],
    [5, -50],
    [10, -60],
  ])("maps sensitivity %d to %d dBFS", (sensitivity, expected) => {
    expect(getThresholdDbfs(sensitivity)).toBe(expected);
  });
});

describe("applyGain", () => {
  it("adds 6 dB for a gain of 2", () => {
    expect(applyGain(-50, 2)).toBeCloseTo(-44, 1);
  });
});

describe("isLevelAboveThreshold", () => {
  it("accepts a level equal to the threshold", () => {
    expect(isLevelAboveThreshold(-50, DEFAULT_SETTINGS)).toBe(true);
  });

  it("agrees with a comparison of the normalized level with 0.95 - 0.05 * sensitivity", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -90, max: 0 }).map((level) => level + 0.5),
        fc.integer({ min: 1, max: 10 }),
        fc.integer({ min: 5, max: 40 }).map((tenths) => tenths / 10),
        (levelDbfs, sensitivity, micGain) => {
          const level = clamp((levelDbfs + 20 * Math.log10(micGain) + 78) / 40, 0, 1);

          expect(isLevelAboveThreshold(levelDbfs, { sensitivity, micGain })).toBe(
            level >= 0.95 - 0.05 * sensitivity,
          );
        },
      ),
    );
  });
});

describe("isRecentPeakAboveThreshold", () => {
  const samples = [
    { levelDbfs: -30, measuredAtMs: 0 },
    { levelDbfs: -70, measuredAtMs: 2400 },
  ];

  it("accepts a peak from 2,500 ms ago", () => {
    expect(isRecentPeakAboveThreshold(samples, 2500, DEFAULT_SETTINGS)).toBe(true);
  });

  it("ignores an older peak", () => {
    expect(isRecentPeakAboveThreshold(samples, 2501, DEFAULT_SETTINGS)).toBe(false);
  });

  it("accepts when there are no samples", () => {
    expect(isRecentPeakAboveThreshold([], 0, DEFAULT_SETTINGS)).toBe(true);
  });
});
