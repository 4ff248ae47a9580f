import type { TFunction } from "i18next";
import { DateTime } from "luxon";

import { groupByDate, isInLastTwelveMonths } from "@/domain/dateSections";
import type { SearchFilter, SearchMatch, SearchResults } from "@/domain/search";
import type { VideoSummary } from "@/domain/video";
import { DATE_OPTIONS, formatDate } from "@/i18n/formatters";

/** `isLast` is true for the bottom row of a video's card. */
export type MatchFields = {
  video: SearchMatch["video"];
  filter: SearchFilter;
  isLast: boolean;
};

export type VideoMatchFields = MatchFields & { dateText: string };
export type NoteMatchFields = MatchFields & { marker: NonNullable<SearchMatch["marker"]> };

export type LibraryRow = { key: string } & (
  | { type: "heading"; text: string }
  | { type: "video"; video: VideoSummary }
  | ({ type: "videoMatch" } & VideoMatchFields)
  | ({ type: "noteMatch" } & NoteMatchFields)
);

export type PagedRows = {
  rows: LibraryRow[];
  /** `incomplete` means that a page, possibly the first, is loading or remains to be loaded. */
  status: "incomplete" | "complete" | "failed";
  loadMore: () => void;
  retry: () => void;
};

export function buildVideoRows(
  videos: readonly VideoSummary[],
  nowMs: number,
  t: TFunction,
): LibraryRow[] {
  return groupByDate(videos, nowMs).flatMap(({ period, start, items }): LibraryRow[] => {
    const text = t(`library.sections.${period}`, {
      month: start.toFormat("LLLL", DATE_OPTIONS),
      year: start.year,
    });
    return [
      { type: "heading", key: text, text },
      ...items.map((video): LibraryRow => ({ type: "video", key: video.id, video })),
    ];
  });
}

function formatSummary({ matches, hasMore }: SearchResults, t: TFunction): string {
  const noteCount = matches.filter(({ marker }) => marker !== null).length;
  const videoCount = new Set(matches.map(({ video }) => video.id)).size;
  const notes = t("library.search.noteCount", { count: noteCount });
  const videos = t("library.search.videoCount", { count: videoCount });
  const summary = noteCount === 0 ? videos : t("library.search.notesInVideos", { notes, videos });
  return hasMore ? t("library.search.partialSummary", { summary }) : summary;
}

/** Matches have no month heading, so an old date includes its year. */
function formatMatchDate(createdAt: string, t: TFunction): string {
  const date = DateTime.fromISO(createdAt);
  return isInLastTwelveMonths(date, DateTime.now())
    ? formatDate(createdAt)
    : t("library.search.dateWithYear", { date: formatDate(createdAt), year: date.year });
}

/** Returns a summary, then a row for each video followed by a row for each of its notes. */
export function buildMatchRows(
  results: SearchResults,
  filter: SearchFilter,
  t: TFunction,
): LibraryRow[] {
  const { matches } = results;
  if (matches.length === 0) return [];

  const rows: LibraryRow[] = [{ type: "heading", key: "summary", text: formatSummary(results, t) }];
  matches.forEach(({ video, marker }, index) => {
    const isFirst = matches[index - 1]?.video.id !== video.id;
    const isLast = matches[index + 1]?.video.id !== video.id;
    if (isFirst) {
      const key = `match-${video.id}`;
      const dateText = formatMatchDate(video.createdAt, t);
      rows.push({ type: "videoMatch", key, video, dateText, filter, isLast: !marker });
    }
    if (marker) rows.push({ type: "noteMatch", key: marker.id, video, marker, filter, isLast });
  });
  return rows;
}
