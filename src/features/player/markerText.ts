import type { TFunction } from "i18next";

import type { Marker, NumberedMarker } from "@/domain/marker";
import { formatTimecode } from "@/domain/timecode";

export function hasNote({ note }: Marker): boolean {
  return note.trim() !== "";
}

export function getNoteOrPlaceholder(marker: Marker, t: TFunction): string {
  if (hasNote(marker)) return marker.note;
  return t(marker.transcriptionState === "failed" ? "player.note.failed" : "player.note.blank");
}

export function getMarkerAccessibilityLabel(marker: NumberedMarker, t: TFunction): string {
  return t("player.list.row", {
    number: marker.number,
    time: formatTimecode(marker.timeMs),
    note: getNoteOrPlaceholder(marker, t),
  });
}

export function formatMarkerCount(shownCount: number, totalCount: number, t: TFunction): string {
  if (totalCount === 0) return t("player.list.empty");
  return shownCount === totalCount
    ? t("common.markerCount", { count: totalCount })
    : t("player.filter.markerCount", { shownCount, count: totalCount });
}
