import fc from "fast-check";

import { findCommonSubsequence } from "../commonSubsequence";

describe("findCommonSubsequence", () => {
  it("pairs the values around a replacement", () => {
    expect(findCommonSubsequence(["a", "b", "c", "d"], ["a", "x", "d"])).toEqual([
      { previousIndex: 0, nextIndex: 0 },
      { previousIndex: 3, nextIndex: 2 },
    ]);
  });

  it("finds the whole of any subsequence", () => {
    const sequenceWithSubsequence = fc
      .array(fc.constantFrom("a", "b", "c"))
      .chain((values) => fc.tuple(fc.constant(values), fc.subarray(values)));
    fc.assert(
      fc.property(sequenceWithSubsequence, ([values, subsequence]) => {
        const pairs = findCommonSubsequence(values, subsequence);

        expect(pairs.map(({ previousIndex }) => values[previousIndex])).toEqual(subsequence);
      }),
    );
  });
});
