import { chooseResolution, getNextResolution } from "../resolution";

describe("chooseResolution", () => {
  it.each([
    ["1080p", ["720p", "1080p", "2160p"], "1080p"],
    ["2160p", ["1080p", "720p"], "1080p"],
    ["720p", ["1080p", "2160p"], "1080p"],
    ["1080p", [], "1080p"],
  ] as const)("for %s among %j returns %s", (preferred, supported, expected) => {
    expect(chooseResolution(preferred, supported)).toBe(expected);
  });
});

describe("getNextResolution", () => {
  it.each([
    ["720p", "1080p"],
    ["1080p", "720p"],
  ] as const)("follows %s with %s on a camera without 4K", (current, expected) => {
    expect(getNextResolution(current, ["720p", "1080p"])).toBe(expected);
  });
});
