import { and, desc, eq, inArray, isNotNull, ne, or, type SQL, sql } from "drizzle-orm";
import { alias, type SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { SearchFilter, SearchMatch } from "@/domain/search";

import type { Orm } from "./orm";
import { markers, markerStudents, videos } from "./schema";

export type SearchRepository = {
  /** Lists the first `limit` matches, ordered by video, newest first, then by time. */
  listMatches: (filter: SearchFilter, limit: number) => Promise<SearchMatch[]>;
};

type MatchConditions = { isMatchingMarker: SQL | undefined; isMatchingVideo: SQL | undefined };

/** Uses `instr`, which unlike `LIKE` gives no character a special meaning. */
function buildTermsCondition(column: SQLiteColumn, terms: readonly string[]): SQL | undefined {
  return and(...terms.map((term) => sql`instr(${column}, ${term}) > 0`));
}

function buildTextConditions(orm: Orm, terms: readonly string[]): MatchConditions {
  const isMatchingMarker = buildTermsCondition(markers.foldedNote, terms);
  // For a rare term, one scan of all notes takes half the time of a lookup for each video.
  const videoIds = orm
    .selectDistinct({ id: markers.videoId })
    .from(markers)
    .where(isMatchingMarker);
  const hasMatchingTitle = buildTermsCondition(videos.foldedTitle, terms);
  return { isMatchingMarker, isMatchingVideo: or(hasMatchingTitle, inArray(videos.id, videoIds)) };
}

function buildStudentConditions(orm: Orm, studentId: string): MatchConditions {
  const markerIds = orm
    .select({ id: markerStudents.markerId })
    .from(markerStudents)
    .where(eq(markerStudents.studentId, studentId));
  return {
    isMatchingMarker: inArray(markers.id, markerIds),
    isMatchingVideo: isNotNull(markers.id),
  };
}

/** Counts in the order of `MarkerRepository.listByVideo`. */
function buildMarkerNumber(orm: Orm): SQL<number> {
  const siblings = alias(markers, "siblings");
  const isNotLater = sql`(${siblings.timeMs}, ${siblings.createdAt}, ${siblings}.rowid)
    <= (${markers.timeMs}, ${markers.createdAt}, ${markers}.rowid)`;
  const countQuery = orm
    .select({ count: sql`count(*)` })
    .from(siblings)
    .where(and(eq(siblings.videoId, markers.videoId), isNotLater));
  return sql<number>`${countQuery}`;
}

export function createSearchRepository(orm: Orm): SearchRepository {
  return {
    async listMatches(filter, limit) {
      const { isMatchingMarker, isMatchingVideo } =
        filter.type === "text"
          ? buildTextConditions(orm, filter.terms)
          : buildStudentConditions(orm, filter.studentId);
      return orm
        .select({
          video: {
            id: videos.id,
            title: videos.title,
            createdAt: videos.createdAt,
            thumbnailPath: videos.thumbnailPath,
          },
          marker: {
            id: markers.id,
            timeMs: markers.timeMs,
            note: markers.note,
            number: buildMarkerNumber(orm),
          },
        })
        .from(videos)
        .leftJoin(markers, and(eq(markers.videoId, videos.id), isMatchingMarker))
        .where(and(ne(videos.status, "recording"), isMatchingVideo))
        .orderBy(desc(videos.createdAt), desc(videos.id), markers.timeMs)
        .limit(limit);
    },
  };
}
