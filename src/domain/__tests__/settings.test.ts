import { DEFAULT_SETTINGS } from "../settings";

describe("DEFAULT_SETTINGS", () => {
  it("has the values that a new installation must start with", () => {
    expect(DEFAULT_SETTINGS).toMatchObject({
      resolution: "1080p",
      wakeEnabled: true,
      sensitivity: 5,
      micGain: 1,
      noteWindowSec: 6,
      gridOn: false,
      leadInSec: 3,
      skipSec: 5,
      volume: 1,
    });
  });
});
