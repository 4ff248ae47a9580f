import type { Database } from "@/database/database";

const MAX_VIDEO_COUNT = 100;

/** Lists the finished videos in the database, newest first. */
export function listStoredVideos(database: Database) {
  return database.videos.listPage(null, MAX_VIDEO_COUNT);
}

/** Lists the markers of every video that `listStoredVideos` returns. */
export async function listStoredMarkers(database: Database) {
  const videos = await listStoredVideos(database);
  const markerLists = await Promise.all(videos.map(({ id }) => database.markers.listByVideo(id)));
  return markerLists.flat();
}
