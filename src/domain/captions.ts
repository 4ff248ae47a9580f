import type { Drawing } from "./drawing";
import type { NumberedMarker } from "./marker";
import { DRAWING_DURATION_MS, DURATION_AFTER_MARKER_MS } from "./markerNavigation";
import { getNoteLines, type FormatMarkerName } from "./noteText";
import type { TimeRange } from "./timeRange";

const END_MARGIN_MS = 500;

type CaptionContent = {
  /** The time at which `drawing` matches the frame. It lies within the caption's range. */
  markerTimeMs: number;
  lines: string[];
  drawing: Drawing;
};

/** Its range is in source time and is never empty. */
export type Caption = TimeRange & CaptionContent;

type CaptionOptions = {
  durationMs: number;
  formatMarkerName: FormatMarkerName;
  /** How long before its marker a caption starts. */
  leadInMs?: number;
};

/** Moves a time within `END_MARGIN_MS` of the end back, so that it has a frame to show. */
export function getVisibleTimeMs(timeMs: number, durationMs: number): number {
  return Math.min(timeMs, Math.max(0, durationMs - END_MARGIN_MS));
}

function groupMarkersByTime(
  markers: readonly NumberedMarker[],
  { durationMs, formatMarkerName }: CaptionOptions,
): CaptionContent[] {
  const contentsByTime = new Map<number, CaptionContent>();
  for (const marker of markers) {
    const markerTimeMs = getVisibleTimeMs(marker.timeMs, durationMs);
    const content = contentsByTime.get(markerTimeMs) ?? { markerTimeMs, lines: [], drawing: [] };
    content.lines.push(...getNoteLines(marker, formatMarkerName));
    content.drawing.push(...marker.drawing);
    contentsByTime.set(markerTimeMs, content);
  }
  return [...contentsByTime.values()];
}

/**
 * Returns sorted, disjoint captions for `markers`, which must be in time order. A caption ends
 * `DURATION_AFTER_MARKER_MS` after its marker, or when the next one starts. Markers with equal
 * times share a caption.
 */
export function buildCaptions(
  markers: readonly NumberedMarker[],
  options: CaptionOptions,
): Caption[] {
  const { durationMs, leadInMs = 0 } = options;
  const contents = groupMarkersByTime(markers, options);

  const openEndedCaptions = contents.map((content, index) => {
    const previous = contents[index - 1];
    // A lead-in does not replace the previous caption before its marker has been shown.
    const earliestStartMs = previous ? previous.markerTimeMs + DRAWING_DURATION_MS : 0;
    const leadInStartMs = Math.max(content.markerTimeMs - leadInMs, earliestStartMs);
    return { ...content, startMs: Math.min(leadInStartMs, content.markerTimeMs) };
  });

  return openEndedCaptions.map((caption, index) => {
    const latestEndMs = openEndedCaptions[index + 1]?.startMs ?? durationMs;
    return {
      ...caption,
      endMs: Math.min(caption.markerTimeMs + DURATION_AFTER_MARKER_MS, latestEndMs),
    };
  });
}
