import { and, desc, eq, inArray, isNotNull, ne, or, type SQL, sql } from "drizzle-orm";
import { alias, type SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { SearchFilter, SearchMatch } from "@/domain/search";

import type { Orm } from "./orm";
import { markers, markerStudents, videos } from "./schema";

export type SearchRepository = {
  /** Lists the first `limit` matches, ordered by video, newest first, then by time. */
  listMatches: (filter: SearchFilter, limit: number) => Promise<SearchMatch[]>;
};

/** Uses `instr`, which unlike `LIKE` gives no character a special meaning. */
function buildTermsCondition(column: SQLiteColumn, terms: readonly string[]): SQL | undefined {
  return and(...terms.map((term) => sql`instr(${column}, ${term}) > 0`));
}

export function createSearchRepository(orm: Orm): SearchRepository {
  // Counts in the order of `MarkerRepository.listByVideo`.
  const siblings = alias(markers, "siblings");
  const markerNumber = orm
    .select({ number: sql`count(*)` })
    .from(siblings)
    .where(
      and(
        eq(siblings.videoId, markers.videoId),
        sql`(${siblings.timeMs}, ${siblings.createdAt}, ${siblings}.rowid)
          <= (${markers.timeMs}, ${markers.createdAt}, ${markers}.rowid)`,
      ),
    );

  function buildMarkerCondition(filter: SearchFilter): SQL | undefined {
    if (filter.type === "text") return buildTermsCondition(markers.foldedNote, filter.terms);

    const taggedMarkerIds = orm
      .select({ id: markerStudents.markerId })
      .from(markerStudents)
      .where(eq(markerStudents.studentId, filter.studentId));
    return inArray(markers.id, taggedMarkerIds);
  }

  return {
    async listMatches(filter, limit) {
      const hasMatchingTitle =
        filter.type === "text" ? buildTermsCondition(videos.foldedTitle, filter.terms) : undefined;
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
            number: sql<number>`${markerNumber}`,
          },
        })
        .from(videos)
        .leftJoin(markers, and(eq(markers.videoId, videos.id), buildMarkerCondition(filter)))
        .where(and(ne(videos.status, "recording"), or(isNotNull(markers.id), hasMatchingTitle)))
        .orderBy(desc(videos.createdAt), desc(videos.id), markers.timeMs)
        .limit(limit);
    },
  };
}
