import fc from "fast-check";

import { countCharacters, foldText, truncateCharacters } from "../text";

describe("countCharacters", () => {
  it("counts a surrogate pair once", () => {
    expect(countCharacters("a💃")).toBe(2);
  });
});

describe("truncateCharacters", () => {
  const textAndLimit = [fc.string({ unit: "binary" }), fc.nat(12)] as const;

  it("keeps as many code points as maxLength allows", () => {
    fc.assert(
      fc.property(...textAndLimit, (text, maxLength) => {
        expect(countCharacters(truncateCharacters(text, maxLength))).toBe(
          Math.min(countCharacters(text), maxLength),
        );
      }),
    );
  });

  it("never splits a surrogate pair", () => {
    fc.assert(
      fc.property(...textAndLimit, (text, maxLength) => {
        expect(truncateCharacters(text, maxLength).isWellFormed()).toBe(true);
      }),
    );
  });
});

describe("foldText", () => {
  it.each([
    ["Plié", "plie"],
    ["PLIE\u0301", "plie"],
    ["Łucja Søby", "lucja soby"],
    ["Maya’s", "maya's"],
  ])("folds %s to %s", (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});
