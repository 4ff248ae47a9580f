import { estimateRecordableMs, getStorageLevel } from "../recordingStorage";

describe("getStorageLevel", () => {
  it.each([
    [500e6, "sufficient"],
    [500e6 - 1, "low"],
    [100e6, "low"],
    [100e6 - 1, "full"],
  ])("rates %d free bytes as %s", (freeBytes, expected) => {
    expect(getStorageLevel(freeBytes)).toBe(expected);
  });
});

describe("estimateRecordableMs", () => {
  it("excludes the 100 MB at which a recording stops", () => {
    expect(estimateRecordableMs(1300e6, "1080p")).toBe(9 * 60_000);
  });

  it("rounds down to 10 minutes from one hour on", () => {
    expect(estimateRecordableMs(27e9, "1080p")).toBe(200 * 60_000);
  });

  it("returns 0 when storage is full", () => {
    expect(estimateRecordableMs(50e6, "720p")).toBe(0);
  });
});
