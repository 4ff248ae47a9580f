import { and, desc, eq, getTableColumns, isNotNull, ne, or, type SQL, sql } from "drizzle-orm";

import type { Marker } from "@/domain/marker";
import type { Student } from "@/domain/student";
import type { Video, VideoSummary } from "@/domain/video";
import { foldText } from "@/lib/text";

import { buildMarkerInserts } from "./markerRepository";
import type { Orm } from "./orm";
import { markers, students, videos } from "./schema";

const NO_LIMIT = -1;

export type VideoChanges = Partial<Omit<Video, "id">>;

/** The sort key of the last video of a page. */
export type VideoCursor = Pick<Video, "createdAt" | "id">;

/** Every list is ordered newest first. */
export type VideoRepository = {
  findById: (id: string) => Promise<VideoSummary | undefined>;
  /** Lists up to `limit` videos after `cursor`, except those with the status `recording`. */
  listPage: (cursor: VideoCursor | null, limit: number) => Promise<VideoSummary[]>;
  listUnfinishedRecordings: () => Promise<VideoSummary[]>;
  /** Lists the finished videos that have both copies, or are recordings with only the app's. */
  listPendingGallerySaves: () => Promise<VideoSummary[]>;
  /** Inserts a video, its markers and the students that they introduce, atomically. */
  insert: (
    video: Video,
    newMarkers?: readonly Marker[],
    newStudents?: readonly Student[],
  ) => Promise<void>;
  update: (id: string, changes: VideoChanges) => Promise<void>;
  /** Also deletes the video's markers and export jobs. */
  delete: (id: string) => Promise<void>;
};

export function createVideoRepository(orm: Orm): VideoRepository {
  const { foldedTitle, ...videoColumns } = getTableColumns(videos);

  async function listVideos(condition: SQL | undefined, limit = NO_LIMIT): Promise<VideoSummary[]> {
    return orm
      .select({ ...videoColumns, markerCount: orm.$count(markers, eq(markers.videoId, videos.id)) })
      .from(videos)
      .where(condition)
      .orderBy(desc(videos.createdAt), desc(videos.id))
      .limit(limit);
  }

  return {
    async findById(id) {
      const [video] = await listVideos(eq(videos.id, id));
      return video;
    },

    listPage(cursor, limit) {
      const isAfterCursor = cursor
        ? sql`(${videos.createdAt}, ${videos.id}) < (${cursor.createdAt}, ${cursor.id})`
        : undefined;
      return listVideos(and(ne(videos.status, "recording"), isAfterCursor), limit);
    },

    listUnfinishedRecordings() {
      return listVideos(eq(videos.status, "recording"));
    },

    listPendingGallerySaves() {
      return listVideos(
        and(
          eq(videos.status, "ready"),
          isNotNull(videos.localPath),
          or(eq(videos.origin, "recorded"), isNotNull(videos.galleryAssetId)),
        ),
      );
    },

    async insert(video, newMarkers = [], newStudents = []) {
      await orm.batch([
        orm.insert(videos).values({ ...video, foldedTitle: foldText(video.title) }),
        ...newStudents.map((student) => orm.insert(students).values(student)),
        ...buildMarkerInserts(orm, newMarkers),
      ]);
    },

    async update(id, changes) {
      const foldedTitle = changes.title === undefined ? undefined : foldText(changes.title);
      await orm
        .update(videos)
        .set({ ...changes, foldedTitle })
        .where(eq(videos.id, id));
    },

    async delete(id) {
      await orm.delete(videos).where(eq(videos.id, id));
    },
  };
}
