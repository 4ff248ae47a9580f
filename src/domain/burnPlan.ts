import { clamp } from "@/lib/clamp";

import { buildCaptions, type Caption } from "./captions";
import type { Drawing } from "./drawing";
import { getHighlightRanges, getTotalDurationMs } from "./highlights";
import type { NumberedMarker } from "./marker";
import { DRAWING_DURATION_MS } from "./markerNavigation";
import { joinNoteLines, type FormatMarkerName } from "./noteText";
import type { TimeRange } from "./timeRange";
import type { VideoMetadata } from "./video";
import type { Size } from "./videoViewport";

const BURN_IN_SIZE_LIMIT = { longSide: 1920, shortSide: 1080 };
const HIGHLIGHTS_SIZE_LIMIT = { longSide: 1280, shortSide: 720 };

/** About 15 Mbit/s at 1080p and 30 frames per second. */
const ESTIMATED_BITS_PER_PIXEL = 0.25;

export type OverlayContent = { text: string; drawing: Drawing };

/** Its range is in output time. */
type Overlay = TimeRange & OverlayContent;

/** `width` and `height` are the upright output size. */
export type BurnPlan = Size & {
  /** The source ranges to concatenate, sorted and disjoint. */
  ranges: TimeRange[];
  /** Sorted and disjoint. A caption with a drawing has up to three. */
  overlays: Overlay[];
  captionTexts: string[];
};

type PlanSource = {
  video: VideoMetadata;
  /** In time order. */
  markers: readonly NumberedMarker[];
  formatMarkerName: FormatMarkerName;
};

/** Scales `source` down, never up, to fit `limit`. H.264 requires even dimensions. */
function getOutputSize(
  { width, height }: Size,
  limit: { longSide: number; shortSide: number },
): Size {
  const scale = Math.min(
    1,
    limit.longSide / Math.max(width, height),
    limit.shortSide / Math.min(width, height),
  );
  const scaleToEven = (length: number): number => Math.max(2, Math.round((length * scale) / 2) * 2);
  return { width: scaleToEven(width), height: scaleToEven(height) };
}

/** Returns the position of `sourceTimeMs` in the concatenation of `ranges`. */
function getOutputTimeMs(sourceTimeMs: number, ranges: readonly TimeRange[]): number {
  return ranges.reduce(
    (totalMs, { startMs, endMs }) => totalMs + clamp(sourceTimeMs, startMs, endMs) - startMs,
    0,
  );
}

/** Splits `caption` into the parts before, during and after its drawing, in source time. */
function splitCaption({ startMs, endMs, markerTimeMs, lines, drawing }: Caption): Overlay[] {
  const text = joinNoteLines(lines);
  if (drawing.length === 0) return [{ startMs, endMs, text, drawing }];

  const drawingEndMs = Math.min(markerTimeMs + DRAWING_DURATION_MS, endMs);
  return [
    { startMs, endMs: markerTimeMs, text, drawing: [] },
    { startMs: markerTimeMs, endMs: drawingEndMs, text, drawing },
    { startMs: drawingEndMs, endMs, text, drawing: [] },
  ].filter((part) => part.startMs < part.endMs);
}

function buildPlan(size: Size, ranges: TimeRange[], captions: readonly Caption[]): BurnPlan {
  const overlays = captions.flatMap(splitCaption).map((part) => ({
    ...part,
    startMs: getOutputTimeMs(part.startMs, ranges),
    endMs: getOutputTimeMs(part.endMs, ranges),
  }));
  return {
    ...size,
    ranges,
    overlays,
    captionTexts: captions.map(({ lines }) => joinNoteLines(lines)),
  };
}

/** Plans the whole video, at most 1080p, with a caption from each marker's time. */
export function planBurnIn({ video, markers, formatMarkerName }: PlanSource): BurnPlan {
  const { durationMs } = video;
  return buildPlan(
    getOutputSize(video, BURN_IN_SIZE_LIMIT),
    [{ startMs: 0, endMs: durationMs }],
    buildCaptions(markers, { durationMs, formatMarkerName }),
  );
}

/** Plans the marked moments alone, at most 720p, with a caption from each marker's lead-in. */
export function planHighlights(
  { video, markers, formatMarkerName }: PlanSource,
  leadInMs: number,
): BurnPlan {
  const { durationMs } = video;
  return buildPlan(
    getOutputSize(video, HIGHLIGHTS_SIZE_LIMIT),
    getHighlightRanges(markers, leadInMs, durationMs),
    buildCaptions(markers, { durationMs, formatMarkerName, leadInMs }),
  );
}

export function estimateOutputBytes(
  { width, height, ranges }: BurnPlan,
  frameRate: number,
): number {
  const frameCount = (getTotalDurationMs(ranges) / 1000) * frameRate;
  return Math.ceil((width * height * frameCount * ESTIMATED_BITS_PER_PIXEL) / 8);
}
