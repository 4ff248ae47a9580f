import type { ExportRequest } from "@/domain/exportRequest";
import { formatDuration } from "@/domain/timecode";
import { i18n } from "@/i18n";
import { formatFullDateTime } from "@/i18n/formatters";
import type { ReportHeader } from "@/media/report/buildReportHtml";
import type { ExportSource } from "@/store/exports/exportSource";
import type { ExportText } from "@/store/exports/exportTasks";

export function formatMarkerName(number: number): string {
  return i18n.t("common.markerNumber", { number });
}

function getFileLabel(
  { kind, selection }: ExportRequest,
  { markers }: ExportSource,
): string | undefined {
  if (kind === "package") return undefined;
  if (kind === "burnIn") return i18n.t("sharing.burnInFileLabel");

  const marker = markers.find(({ id }) => id === selection.markerId);
  return marker ? formatMarkerName(marker.number) : i18n.t(`sharing.kinds.${kind}.title`);
}

function getReportHeader({ video, markers, selectedStudent }: ExportSource): ReportHeader {
  const studentFacts = selectedStudent
    ? [{ label: i18n.t("sharing.report.student"), value: selectedStudent.name }]
    : [];
  return {
    appName: i18n.t("common.appName"),
    heading: i18n.t("sharing.kinds.report.title"),
    title: video.title,
    details: [
      ...studentFacts,
      { label: i18n.t("sharing.report.date"), value: formatFullDateTime(video.createdAt) },
      { label: i18n.t("sharing.report.length"), value: formatDuration(video.durationMs) },
      { label: i18n.t("sharing.report.markers"), value: String(markers.length) },
    ],
  };
}

export const exportText: ExportText = { formatMarkerName, getFileLabel, getReportHeader };
