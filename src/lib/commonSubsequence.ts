export type IndexPair = { previousIndex: number; nextIndex: number };

/**
 * Returns the index pairs of a longest common subsequence, in order.
 * The cost is linear in the common prefix and quadratic in the rest.
 */
export function findCommonSubsequence(
  previous: readonly string[],
  next: readonly string[],
): IndexPair[] {
  const mismatchIndex = previous.findIndex((value, index) => value !== next[index]);
  const prefixLength = mismatchIndex === -1 ? previous.length : mismatchIndex;

  // A cell holds the subsequence length of `previous.slice(row)` and `next.slice(column)`.
  const columnCount = next.length - prefixLength + 1;
  const lengths = new Uint32Array((previous.length - prefixLength + 1) * columnCount);
  const getCellIndex = (row: number, column: number): number =>
    (row - prefixLength) * columnCount + (column - prefixLength);
  const getLength = (row: number, column: number): number =>
    lengths[getCellIndex(row, column)] ?? 0;

  for (let row = previous.length - 1; row >= prefixLength; row -= 1) {
    for (let column = next.length - 1; column >= prefixLength; column -= 1) {
      lengths[getCellIndex(row, column)] =
        previous[row] === next[column]
          ? getLength(row + 1, column + 1) + 1
          : Math.max(getLength(row + 1, column), getLength(row, column + 1));
    }
  }

  const pairs: IndexPair[] = [];
  let previousIndex = 0;
  let nextIndex = 0;
  while (previousIndex < previous.length && nextIndex < next.length) {
    if (previous[previousIndex] === next[nextIndex]) {
      pairs.push({ previousIndex, nextIndex });
      previousIndex += 1;
      nextIndex += 1;
    } else if (getLength(previousIndex + 1, nextIndex) >= getLength(previousIndex, nextIndex + 1)) {
      previousIndex += 1;
    } else {
      nextIndex += 1;
    }
  }
  return pairs;
}
