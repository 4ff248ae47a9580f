import type { ExportKind } from "@/domain/exportJob";

export type ShareConditions = { hasMarkers: boolean; hasVideo: boolean; hasStudentFilter: boolean };

/** Returns why an export of `kind` cannot be made, or null if it can. */
export function getUnavailableReason(
  kind: ExportKind,
  { hasMarkers, hasVideo, hasStudentFilter }: ShareConditions,
): "noVideo" | "studentFilter" | "noMarkers" | null {
  if (!hasVideo) return "noVideo";
  if (hasStudentFilter && (kind === "burnIn" || kind === "package")) return "studentFilter";
  return hasMarkers || kind === "package" ? null : "noMarkers";
}
