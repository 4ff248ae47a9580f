import { escapeMarkup } from "@/lib/escapeMarkup";

import type { Caption } from "./captions";
import type { TimeRange } from "./timeRange";

type DecimalSeparator = "," | ".";

function formatTimestamp(timeMs: number, decimalSeparator: DecimalSeparator): string {
  const fields = [timeMs / 3_600_000, (timeMs / 60_000) % 60, (timeMs / 1000) % 60];
  const wholeSeconds = fields.map((field) => String(Math.floor(field)).padStart(2, "0")).join(":");
  return `${wholeSeconds}${decimalSeparator}${String(timeMs % 1000).padStart(3, "0")}`;
}

function formatTiming({ startMs, endMs }: TimeRange, decimalSeparator: DecimalSeparator): string {
  return [startMs, endMs].map((timeMs) => formatTimestamp(timeMs, decimalSeparator)).join(" --> ");
}

/** SRT has no escapes and parsers detect a timing line by "-->", so that becomes an arrow. */
export function formatSrt(captions: readonly Caption[]): string {
  return captions
    .map((caption, index) => {
      const text = caption.lines.join("\n").replace(/-{2,}>/g, "→");
      return `${index + 1}\n${formatTiming(caption, ",")}\n${text}\n`;
    })
    .join("\n");
}

export function formatWebVtt(captions: readonly Caption[]): string {
  const cues = captions.map(
    (caption) => `${formatTiming(caption, ".")}\n${escapeMarkup(caption.lines.join("\n"))}\n`,
  );
  return ["WEBVTT\n", ...cues].join("\n");
}
