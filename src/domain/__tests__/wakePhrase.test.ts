import fc from "fast-check";

import { findWakePhrases } from "../wakePhrase";

const classWordsArbitrary = fc.array(
  fc.constantFrom("drop", "and", "spin", "your", "chin", "in", "a", "the", "clip", "plié", "5"),
);

describe("findWakePhrases", () => {
  it.each(["clip note", "drop a pin", "Clip Note", "CLIP, NOTE!", "clip-note", " Drop a pin. "])(
    "matches %j exactly",
    (transcript) => {
      expect(findWakePhrases(transcript)).toMatchObject([{ wordIndex: 0, isExact: true }]);
    },
  );

  it.each(["clipnote", "clip notes", "cliff note", "drop a pen", "drop the pin"])(
    "matches %j as a variant",
    (transcript) => {
      expect(findWakePhrases(transcript)).toMatchObject([{ isExact: false }]);
    },
  );

  it.each([
    "",
    "drop and spin",
    "drop your chin",
    "drop in",
    "drop a pinch",
    "backdrop a pin",
    "eclipse note",
    "clip notebook",
    "clip noté",
    "drop a pin's width",
    "note clip",
  ])("does not match %j", (transcript) => {
    expect(findWakePhrases(transcript)).toEqual([]);
  });

  it("returns several phrases in order", () => {
    expect(findWakePhrases("OK, clip note: arms. Drop a pin")).toEqual([
      { wordIndex: 1, wordCount: 2, isExact: true },
      { wordIndex: 4, wordCount: 3, isExact: true },
    ]);
  });

  it("finds only the phrase that is inserted into any class speech", () => {
    const phrases = fc.constantFrom("clip note", "drop a pin");
    fc.assert(
      fc.property(classWordsArbitrary, phrases, classWordsArbitrary, (before, phrase, after) => {
        const matches = findWakePhrases([...before, phrase, ...after].join(" "));

        expect(matches).toMatchObject([{ wordIndex: before.length }]);
      }),
    );
  });
});
