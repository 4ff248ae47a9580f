import type { NumberedMarker } from "./marker";
import { formatTimecode } from "./timecode";

/** Returns the localized "Marker n", which stands in for a blank note. */
export type FormatMarkerName = (markerNumber: number) => string;

const LINE_BREAK = /[\n\v\f\r\u2028\u2029]/;

/** Returns the trimmed note, or the marker's name if the note is blank. */
export function getNoteText(
  { note, number }: NumberedMarker,
  formatMarkerName: FormatMarkerName,
): string {
  return note.trim() || formatMarkerName(number);
}

/** Returns the non-blank lines of `getNoteText`, with collapsed whitespace. */
export function getNoteLines(marker: NumberedMarker, formatMarkerName: FormatMarkerName): string[] {
  return getNoteText(marker, formatMarkerName)
    .split(LINE_BREAK)
    .map((line) => line.replace(/\s+/g, " ").trim())
    .filter((line) => line !== "");
}

export function joinNoteLines(lines: readonly string[]): string {
  return lines.join(" / ");
}

/** Formats one line for each marker, such as "01:42.3 — left arm late on turn". */
export function formatNotesAsText(
  markers: readonly NumberedMarker[],
  formatMarkerName: FormatMarkerName,
): string {
  return markers
    .map((marker) => {
      const note = joinNoteLines(getNoteLines(marker, formatMarkerName));
      return `${formatTimecode(marker.timeMs)} — ${note}`;
    })
    .join("\n");
}
