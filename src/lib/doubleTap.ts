/** A press within this time of another at the same position is the second half of a double tap. */
export const DOUBLE_TAP_MS = 500;
