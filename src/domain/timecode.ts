const TIMECODE_PATTERN = /^(\d{1,6}(?::\d{1,2}){0,2})(?:[.,](\d*))?$/;

/** Formats whole seconds, truncated: `01:42`, or `1:15:02` from one hour on. */
export function formatDuration(timeMs: number): string {
  "worklet";
  const totalSeconds = Math.floor(timeMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, "0");
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats tenths of a second, truncated: `01:42.3`, or `1:15:02.3` from one hour on. */
export function formatTimecode(timeMs: number): string {
  "worklet";
  return `${formatDuration(timeMs)}.${Math.floor(timeMs / 100) % 10}`;
}

/**
 * Parses `[[h:]m:]s[.fraction]` to milliseconds, with a decimal point or comma.
 * Only the first field may exceed 59. Returns null for any other text.
 */
export function parseTimecode(text: string): number | null {
  const [, wholePart, fraction = ""] = TIMECODE_PATTERN.exec(text.trim()) ?? [];
  if (wholePart === undefined) return null;

  const fields = wholePart.split(":").map(Number);
  if (fields.slice(1).some((field) => field > 59)) return null;

  const totalSeconds = fields.reduce((total, field) => total * 60 + field, 0);
  return totalSeconds * 1000 + Number(fraction.slice(0, 3).padEnd(3, "0"));
}
