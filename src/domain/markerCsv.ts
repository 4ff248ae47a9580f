import type { NumberedMarker } from "./marker";
import { getNoteText, type FormatMarkerName } from "./noteText";

const HEADER = "Start,End,Name";

/** A spreadsheet evaluates a cell that starts with one of these, even when it is quoted. */
const FORMULA_PREFIX = /^[=+\-@]/;

function formatTextCell(text: string): string {
  const literalText = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return `"${literalText.replace(/"/g, '""')}"`;
}

/** Formats RFC 4180 rows in LosslessCut's layout: `Start` in seconds, and no `End` for a marker. */
export function formatMarkerCsv(
  markers: readonly NumberedMarker[],
  formatMarkerName: FormatMarkerName,
): string {
  const rows = markers.map(
    (marker) => `${marker.timeMs / 1000},,${formatTextCell(getNoteText(marker, formatMarkerName))}`,
  );
  return [HEADER, ...rows].map((row) => `${row}\r\n`).join("");
}
