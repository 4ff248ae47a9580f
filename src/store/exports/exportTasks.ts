import { estimateOutputBytes, planBurnIn, planHighlights, type BurnPlan } from "@/domain/burnPlan";
import { getVisibleTimeMs } from "@/domain/captions";
import type { ExportRequest } from "@/domain/exportRequest";
import { getNoteText, type FormatMarkerName } from "@/domain/noteText";
import type { Video } from "@/domain/video";
import { burnVideo } from "@/media/overlay/burnVideo";
import { PACKAGE_EXTENSION } from "@/media/package/packageFileType";
import { writePackage } from "@/media/package/writePackage";
import type { ReportHeader } from "@/media/report/buildReportHtml";
import { estimateReportBytes, writeReport } from "@/media/report/writeReport";
import type { TaskOptions } from "@/services/common";
import { ServiceError } from "@/services/ServiceError";
import type { Services } from "@/services/services";
import type { SharedFileType } from "@/services/sharing";

import { getPlaybackUri, getReadableUri } from "../videos/videoUris";
import { getTemporaryUri } from "./exportFiles";
import type { ExportSource } from "./exportSource";

/** The localized text that goes into an export. */
export type ExportText = {
  formatMarkerName: FormatMarkerName;
  /** Returns the last part of the file name, such as "Highlights". */
  getFileLabel: (request: ExportRequest, source: ExportSource) => string | undefined;
  getReportHeader: (source: ExportSource) => ReportHeader;
};

/** What differs between the kinds of export. */
export type ExportTask = {
  fileType: SharedFileType;
  extension: string;
  estimatedBytes: number;
  writeOutput: (outputUri: string, services: Services, options: TaskOptions) => Promise<void>;
};

type MediaUris = { sourceUri: string; getTemporaryUri: (fileName: string) => string };

function getMediaUris(video: Video, { fileStorage }: Services): MediaUris {
  const sourceUri = getPlaybackUri(video, fileStorage);
  if (sourceUri === null) {
    throw new ServiceError("sourceUnavailable", `video ${video.id} has no copy`);
  }
  return { sourceUri, getTemporaryUri: (fileName) => getTemporaryUri(fileStorage, fileName) };
}

export function planVideoExport(
  kind: "burnIn" | "highlights",
  { video, markers, leadInMs }: ExportSource,
  formatMarkerName: FormatMarkerName,
): BurnPlan {
  const planSource = { video, markers, formatMarkerName };
  return kind === "burnIn" ? planBurnIn(planSource) : planHighlights(planSource, leadInMs);
}

function createVideoTask(video: Video, plan: BurnPlan, includeAudio: boolean): ExportTask {
  return {
    fileType: "video",
    extension: "mp4",
    estimatedBytes: estimateOutputBytes(plan, video.frameRate),
    writeOutput: (outputUri, services, options) =>
      burnVideo(
        { ...getMediaUris(video, services), outputUri, plan, includeAudio },
        services,
        options,
      ),
  };
}

function createPackageTask({ video, markers, students }: ExportSource): ExportTask {
  return {
    fileType: "package",
    extension: PACKAGE_EXTENSION,
    estimatedBytes: video.sizeBytes,
    async writeOutput(outputUri, services, options) {
      const videoUri = await getReadableUri(video, services);
      await writePackage(
        { ...video, videoUri, outputUri, markers, students },
        services.fileStorage,
        options,
      );
    },
  };
}

function createReportTask(source: ExportSource, text: ExportText): ExportTask {
  const { video, students } = source;
  const content = {
    header: text.getReportHeader(source),
    isPortrait: video.height > video.width,
    markers: source.markers.map((marker) => ({
      number: marker.number,
      timeMs: marker.timeMs,
      frameTimeMs: getVisibleTimeMs(marker.timeMs, video.durationMs),
      drawing: marker.drawing,
      note: getNoteText(marker, text.formatMarkerName),
      studentNames: students
        .filter(({ id }) => marker.studentIds.includes(id))
        .map(({ name }) => name),
    })),
  };
  return {
    fileType: "pdf",
    extension: "pdf",
    estimatedBytes: estimateReportBytes(source.markers.length),
    writeOutput: (outputUri, services, options) =>
      writeReport({ ...content, ...getMediaUris(video, services), outputUri }, services, options),
  };
}

export function createExportTask(
  request: ExportRequest,
  source: ExportSource,
  text: ExportText,
): ExportTask {
  switch (request.kind) {
    case "burnIn":
    case "highlights": {
      const plan = planVideoExport(request.kind, source, text.formatMarkerName);
      return createVideoTask(source.video, plan, request.kind === "burnIn" || request.includeAudio);
    }
    case "package":
      return createPackageTask(source);
    case "report":
      return createReportTask(source, text);
  }
}
