import fc from "fast-check";

import { formatDuration, formatTimecode, parseTimecode } from "../timecode";

const anyTimeMs = fc.nat(12 * 3_600_000);

describe("formatTimecode", () => {
  it.each([
    [0, "00:00.0"],
    [59_960, "00:59.9"],
    [102_300, "01:42.3"],
    [3_599_999, "59:59.9"],
    [3_600_000, "1:00:00.0"],
    [4_502_300, "1:15:02.3"],
  ])("formats %i ms as %s", (timeMs, expected) => {
    expect(formatTimecode(timeMs)).toBe(expected);
  });
});

describe("formatDuration", () => {
  it("truncates to whole seconds", () => {
    expect(formatDuration(102_999)).toBe("01:42");
  });
});

describe("parseTimecode", () => {
  it.each([
    ["01:42.3", 102_300],
    ["1:42", 102_000],
    ["102.3", 102_300],
    ["75:02.3", 4_502_300],
    ["1:15:02.3", 4_502_300],
    ["1:42,3", 102_300],
    ["  1:42.3 ", 102_300],
    ["1:42.", 102_000],
    ["1.2349", 1234],
  ])("parses %j as %i ms", (text, expected) => {
    expect(parseTimecode(text)).toBe(expected);
  });

  it.each(["", "1:75", "1:60:00", "-5", "soon", "1:", "1e3", "1:2:3:4", "1.2.3"])(
    "rejects %j",
    (text) => {
      expect(parseTimecode(text)).toBeNull();
    },
  );

  it("inverts formatTimecode to a tenth of a second", () => {
    fc.assert(
      fc.property(anyTimeMs, (timeMs) => {
        expect(parseTimecode(formatTimecode(timeMs))).toBe(timeMs - (timeMs % 100));
      }),
    );
  });

  it("returns null or a non-negative integer for any text", () => {
    const timeLikeText = fc.string({ unit: fc.constantFrom(...Array.from("0159:.,- e")) });
    fc.assert(
      fc.property(timeLikeText, (text) => {
        expect(String(parseTimecode(text))).toMatch(/^(null|\d+)$/);
      }),
    );
  });
});
