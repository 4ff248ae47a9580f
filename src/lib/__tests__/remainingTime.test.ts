import { estimateRemainingMs } from "../remainingTime";

describe("estimateRemainingMs", () => {
  const first = { progress: 0, timeMs: 5000 };

  it("extrapolates the mean rate", () => {
    expect(estimateRemainingMs(first, { progress: 0.25, timeMs: 15_000 })).toBe(30_000);
  });

  it("excludes progress made before the first sample from the rate", () => {
    expect(
      estimateRemainingMs({ progress: 0.5, timeMs: 0 }, { progress: 0.6, timeMs: 10_000 }),
    ).toBe(40_000);
  });

  it("returns 0 for a finished task", () => {
    expect(estimateRemainingMs(first, { progress: 1, timeMs: 15_000 })).toBe(0);
  });

  it("returns null when the samples span less than 1000 ms", () => {
    expect(estimateRemainingMs(first, { progress: 0.1, timeMs: 5999 })).toBeNull();
  });

  it("returns null when progress has not increased", () => {
    expect(estimateRemainingMs(first, { progress: 0, timeMs: 60_000 })).toBeNull();
  });
});
