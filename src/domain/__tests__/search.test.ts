import fc from "fast-check";

import { buildExcerpt, parseSearchTerms, splitAtMatches } from "../search";

function bracketMatches(text: string, query: string): string {
  return splitAtMatches(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join("");
}

describe("parseSearchTerms", () => {
  it.each([
    ["  Grand   PLIÉ ", ["grand", "plie"]],
    ["turn Turn", ["turn"]],
    ["Maya’s", ["maya's"]],
    [" \n", []],
  ])("parses %j as %j", (query, expectedTerms) => {
    expect(parseSearchTerms(query)).toEqual(expectedTerms);
  });

  it("keeps the first 20 words of a pasted paragraph", () => {
    const words = Array.from({ length: 2000 }, (_, index) => `word${index}`);

    expect(parseSearchTerms(words.join(" "))).toEqual(words.slice(0, 20));
  });
});

describe("splitAtMatches", () => {
  it.each([
    ["Knees soft on landing", "LANDING", "Knees soft on [landing]"],
    ["Deeper plié here", "plie", "Deeper [plié] here"],
    ["Deeper plie\u0301 here", "plie", "Deeper [plie\u0301] here"],
    ["De\u0301veloppe\u0301, then turn", "turn", "De\u0301veloppe\u0301, then [turn]"],
    ["Turn, then turn again", "turn", "[Turn], then [turn] again"],
    ["Knees soft on landing", "landing knee", "[Knee]s soft on [landing]"],
    ["landing", "land ding", "[landing]"],
    ["💃 İpek (50%)", "(50%)", "💃 İpek [(50%)]"],
    ["Any text", ".*", "Any text"],
  ])("marks %j for the query %j as %j", (text, query, expectedText) => {
    expect(bracketMatches(text, query)).toBe(expectedText);
  });

  it("preserves the text for any query", () => {
    const anyText = fc.string({ unit: "grapheme" });

    fc.assert(
      fc.property(anyText, anyText, (prefix, query) => {
        const segments = splitAtMatches(prefix + query, parseSearchTerms(query));

        expect(segments.map((segment) => segment.text).join("")).toBe(prefix + query);
      }),
    );
  });
});

describe("buildExcerpt", () => {
  it("keeps the beginning of a note with an early match", () => {
    expect(buildExcerpt("Knees soft on landing", ["landing"])).toBe("Knees soft on landing");
  });

  it("begins a few words before a late match", () => {
    const note = `${"shoulders ".repeat(50)}then the plié`;

    expect(buildExcerpt(note, ["plie"])).toBe("…shoulders shoulders shoulders then the plié");
  });

  it("joins the lines of a note", () => {
    expect(buildExcerpt("Arms\n\nthen feet", [])).toBe("Arms then feet");
  });
});
