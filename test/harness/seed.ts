import { openDatabase } from "@/database/database";
import type { Marker } from "@/domain/marker";
import type { Settings } from "@/domain/settings";
import type { Video } from "@/domain/video";
import { getVideoDirectoryPath } from "@/store/videos/videoUris";
import type { FakeServices } from "@test/fakes/fakeServices";
import { createMarker, createVideo } from "@test/fixtures/models";
import { createVideoFile } from "@test/fixtures/videoFile";

export type VideoSeed = Partial<Video> & {
  markers?: Partial<Marker>[];
  /** Where the video's file exists. The default is `app`. */
  location?: "app" | "gallery" | "none";
};

export type Seed = {
  videos?: VideoSeed[];
  /** Each name is also the student's id. */
  students?: string[];
  settings?: Partial<Settings>;
};

/** Passing the `services` of an earlier launch simulates a relaunch. */
export type LaunchOptions = Seed & { services?: FakeServices };

/** Stores `seed` as an earlier launch would have, and returns the videos with their markers. */
export async function seedLibrary(services: FakeServices, seed: Seed) {
  const database = await openDatabase(services.sqlConnection);
  if (seed.settings) await database.settings.update(seed.settings);
  for (const name of seed.students ?? []) await database.students.upsert({ id: name, name });

  const videos = [];
  for (const { markers: markerSeeds = [], location = "app", ...fields } of seed.videos ?? []) {
    const video = createVideo(fields);
    const bytes = createVideoFile(video);
    video.sizeBytes ||= bytes.length;
    if (location === "gallery") video.galleryAssetId = services.gallery.addAsset(bytes);
    if (location === "app") {
      video.localPath = `${getVideoDirectoryPath(video.id)}/video.mp4`;
      services.fileStorage.setBytes(services.fileStorage.getDocumentUri(video.localPath), bytes);
    }
    const markers = markerSeeds.map((marker) => createMarker({ ...marker, videoId: video.id }));
    await database.videos.insert(video, markers);
    videos.push({ ...video, markers });
  }
  return { database, videos };
}
