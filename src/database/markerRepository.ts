import { and, eq, getTableColumns, gt, sql } from "drizzle-orm";
import type { BatchItem } from "drizzle-orm/batch";

import type { Marker } from "@/domain/marker";
import { splitIntoChunks } from "@/lib/splitIntoChunks";
import { foldText } from "@/lib/text";

import type { Orm } from "./orm";
import { markers, markerStudents } from "./schema";

// Keeps one INSERT below SQLite's limit of 32,766 bound parameters.
const MAX_ROWS_PER_INSERT = 500;

export type MarkerChanges = Partial<Omit<Marker, "id" | "videoId" | "createdAt">> &
  Pick<Marker, "updatedAt">;

export type MarkerRepository = {
  /** Ordered by time; markers with equal times are in creation order. */
  listByVideo: (videoId: string) => Promise<Marker[]>;
  /** Lists the notes of all videos that contain `term`, which must be folded. */
  listNotesContaining: (term: string) => Promise<Pick<Marker, "id" | "videoId" | "note">[]>;
  insert: (marker: Marker) => Promise<void>;
  update: (id: string, changes: MarkerChanges) => Promise<void>;
  delete: (id: string) => Promise<void>;
  clampTimes: (videoId: string, durationMs: number) => Promise<void>;
  /** Sets each `capturing` marker of a video to `done` if it has a note, otherwise to `failed`. */
  resetCapturing: (videoId: string) => Promise<void>;
};

function buildMarkerInsert(orm: Orm, newMarkers: readonly Marker[]): BatchItem<"sqlite"> {
  return orm
    .insert(markers)
    .values(newMarkers.map((marker) => ({ ...marker, foldedNote: foldText(marker.note) })));
}

function buildTagInserts(
  orm: Orm,
  taggedMarkers: readonly Pick<Marker, "id" | "studentIds">[],
): BatchItem<"sqlite">[] {
  const tags = taggedMarkers.flatMap(({ id, studentIds }) =>
    studentIds.map((studentId) => ({ markerId: id, studentId })),
  );
  return splitIntoChunks(tags, MAX_ROWS_PER_INSERT).map((chunk) =>
    orm.insert(markerStudents).values(chunk),
  );
}

/** Returns the statements that insert `newMarkers` with their student tags. */
export function buildMarkerInserts(orm: Orm, newMarkers: readonly Marker[]): BatchItem<"sqlite">[] {
  return [
    ...splitIntoChunks(newMarkers, MAX_ROWS_PER_INSERT).map((chunk) =>
      buildMarkerInsert(orm, chunk),
    ),
    ...buildTagInserts(orm, newMarkers),
  ];
}

export function createMarkerRepository(orm: Orm): MarkerRepository {
  const { foldedNote, ...markerColumns } = getTableColumns(markers);
  const studentIdList = orm
    .select({ ids: sql`group_concat(${markerStudents.studentId})` })
    .from(markerStudents)
    .where(eq(markerStudents.markerId, markers.id));

  return {
    async listByVideo(videoId) {
      const rows = await orm
        .select({ ...markerColumns, studentIds: sql<string | null>`${studentIdList}` })
        .from(markers)
        .where(eq(markers.videoId, videoId))
        .orderBy(markers.timeMs, markers.createdAt, sql`rowid`);
      return rows.map((row) => ({ ...row, studentIds: row.studentIds?.split(",") ?? [] }));
    },

    async listNotesContaining(term) {
      return orm
        .select({ id: markers.id, videoId: markers.videoId, note: markers.note })
        .from(markers)
        .where(sql`instr(${markers.foldedNote}, ${term}) > 0`);
    },

    async insert(marker) {
      await orm.batch([buildMarkerInsert(orm, [marker]), ...buildTagInserts(orm, [marker])]);
    },

    async update(id, { studentIds, ...columns }) {
      const foldedNote = columns.note === undefined ? undefined : foldText(columns.note);
      const updateRow = orm
        .update(markers)
        .set({ ...columns, foldedNote })
        .where(eq(markers.id, id));
      if (studentIds === undefined) {
        await updateRow;
        return;
      }
      await orm.batch([
        updateRow,
        orm.delete(markerStudents).where(eq(markerStudents.markerId, id)),
        ...buildTagInserts(orm, [{ id, studentIds }]),
      ]);
    },

    async delete(id) {
      await orm.delete(markers).where(eq(markers.id, id));
    },

    async clampTimes(videoId, durationMs) {
      await orm
        .update(markers)
        .set({ timeMs: durationMs })
        .where(and(eq(markers.videoId, videoId), gt(markers.timeMs, durationMs)));
    },

    async resetCapturing(videoId) {
      await orm
        .update(markers)
        .set({ transcriptionState: sql`iif(${markers.note} = '', 'failed', 'done')` })
        .where(and(eq(markers.videoId, videoId), eq(markers.transcriptionState, "capturing")));
    },
  };
}
