import fc from "fast-check";

import { buildFileName } from "../fileName";

const partsArbitrary = fc.array(
  fc.oneof(
    fc.string({ unit: "binary", maxLength: 80, size: "max" }),
    fc.string({ unit: "binary-ascii" }),
  ),
  { minLength: 1, maxLength: 3 },
);

describe("buildFileName", () => {
  it.each([
    [["Tuesday jazz", "Maya", "Highlights"], "Tuesday jazz - Maya - Highlights.mp4"],
    [["Tuesday class, 18:00"], "Tuesday class, 18.00.mp4"],
    [["Plié 💃 练习"], "Plié 💃 练习.mp4"],
    [["../../videos/a"], "videos a.mp4"],
    [['100% <b>"up"</b> #1?'], "100 b up b 1.mp4"],
    [["line\nbreak\u0000\u202e"], "line break.mp4"],
    [["a\ud83d"], "a.mp4"],
    [["???", "Maya"], "Maya.mp4"],
    [[".."], "Floornote.mp4"],
  ])("converts %j to %j", (parts, expected) => {
    expect(buildFileName(parts, "mp4")).toBe(expected);
  });

  it("does not split a surrogate pair when it truncates", () => {
    expect(buildFileName([`a${"💃".repeat(79)}`], "pdf")).toMatch(/^a💃+\.pdf$/u);
  });

  it("stays within 255 bytes", () => {
    fc.assert(
      fc.property(partsArbitrary, (parts) => {
        expect(Buffer.byteLength(buildFileName(parts, "floornote"))).toBeLessThanOrEqual(255);
      }),
    );
  });

  it("returns one visible path segment", () => {
    fc.assert(
      fc.property(partsArbitrary, (parts) => {
        expect(buildFileName(parts, "pdf")).toMatch(/^(?!\.)[^/\\:*?"<>|\p{Cc}]+\.pdf$/u);
      }),
    );
  });
});
