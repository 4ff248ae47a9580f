import type { Drawing } from "@/domain/drawing";
import type { TaskOptions } from "@/services/common";
import type { FileStorage } from "@/services/fileStorage";
import { throwIfAborted } from "@/services/ServiceError";
import type { Services } from "@/services/services";

import { getStepOptions } from "../getStepOptions";
import { buildReportHtml, type ReportEntry, type ReportHeader } from "./buildReportHtml";
import { renderReportImage } from "./renderReportImage";

const LANDSCAPE_FRAME_WIDTH = 800;
const PORTRAIT_FRAME_WIDTH = 450;

const ESTIMATED_BYTES_PER_MARKER = 300_000;

// The progress at which each step after frame extraction starts.
const RENDERING_START_PROGRESS = 0.7;
const PRINTING_START_PROGRESS = 0.9;

type ReportMarker = Omit<ReportEntry, "jpegBase64"> & { frameTimeMs: number; drawing: Drawing };

type ReportRequest = {
  header: ReportHeader;
  markers: readonly ReportMarker[];
  isPortrait: boolean;
  sourceUri: string;
  outputUri: string;
  /** Returns the URI of a temporary file, which the caller deletes. */
  getTemporaryUri: (fileName: string) => string;
};

/** Returns the space for the extracted frames and the PDF together. */
export function estimateReportBytes(markerCount: number): number {
  return markerCount * ESTIMATED_BYTES_PER_MARKER;
}

async function readFile(fileStorage: FileStorage, uri: string): Promise<Uint8Array> {
  const file = await fileStorage.openForReading(uri);
  try {
    return await file.read(0, file.sizeBytes);
  } finally {
    await file.close();
  }
}

async function buildEntries(
  { markers, isPortrait, sourceUri, getTemporaryUri }: ReportRequest,
  { fileStorage, frameExtractor, loadGraphics }: Services,
  options: TaskOptions,
): Promise<ReportEntry[]> {
  const getFrameUri = (marker: ReportMarker): string =>
    getTemporaryUri(`frame-${marker.number}.jpg`);
  await frameExtractor.saveFrames(
    sourceUri,
    markers.map((marker) => ({ timeMs: marker.frameTimeMs, outputUri: getFrameUri(marker) })),
    {
      ...getStepOptions(options, 0, RENDERING_START_PROGRESS),
      maxWidth: isPortrait ? PORTRAIT_FRAME_WIDTH : LANDSCAPE_FRAME_WIDTH,
    },
  );

  const { signal, onProgress } = getStepOptions(
    options,
    RENDERING_START_PROGRESS,
    PRINTING_START_PROGRESS,
  );
  const graphics = await loadGraphics();
  const entries: ReportEntry[] = [];
  for (const marker of markers) {
    throwIfAborted(signal);
    const frameBytes = await readFile(fileStorage, getFrameUri(marker));
    entries.push({
      ...marker,
      jpegBase64: renderReportImage(graphics, frameBytes, marker.drawing),
    });
    onProgress?.(entries.length / markers.length);
  }
  return entries;
}

/** Writes a PDF with the frame, drawing, time and full note of each marker. */
export async function writeReport(
  request: ReportRequest,
  services: Services,
  options: TaskOptions,
): Promise<void> {
  const { header, isPortrait, outputUri } = request;
  const entries = await buildEntries(request, services, options);
  const fonts = await services.sharing.loadReportFonts();
  await services.sharing.printToPdf(
    buildReportHtml({ header, entries, isPortrait }, fonts),
    outputUri,
  );
}
