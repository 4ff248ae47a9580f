import type { Marker } from "./marker";

/** Each field that is present narrows the markers; an empty selection includes all of them. */
export type MarkerSelection = { studentId?: string; markerId?: string };

/** The whole-video kinds accept no selection, because their soundtrack holds every dictated note. */
export type ExportRequest = { videoId: string } & (
  | { kind: "burnIn"; selection?: never }
  | { kind: "package"; selection?: never }
  | { kind: "report"; selection: MarkerSelection }
  | { kind: "highlights"; selection: MarkerSelection; includeAudio: boolean }
);

export function isMarkerSelected(
  marker: Marker,
  { studentId, markerId }: MarkerSelection,
): boolean {
  return (
    (studentId === undefined || marker.studentIds.includes(studentId)) &&
    (markerId === undefined || marker.id === markerId)
  );
}
