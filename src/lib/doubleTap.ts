/** A press within this time of another at the same position is the second half of a double tap. */
export const DOUBLE_TAP_MS = 500;

/** Returns a function that is called for each press and tells whether it completes a double tap. */
export function createDoubleTapDetector(): () => boolean {
  let firstTapAtMs = -Infinity;
  return () => {
    const isSecondTap = performance.now() - firstTapAtMs < DOUBLE_TAP_MS;
    if (!isSecondTap) firstTapAtMs = performance.now();
    return isSecondTap;
  };
}
