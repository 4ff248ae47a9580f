/** A half-open interval: it includes `startMs` and excludes `endMs`. */
export type TimeRange = { startMs: number; endMs: number };
