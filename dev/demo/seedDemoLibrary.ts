import { DateTime } from "luxon";

import type { Database } from "@/database/database";
import type { Marker } from "@/domain/marker";
import { findLeadingStudentIds, type Student } from "@/domain/student";
import { buildVideo, type Video } from "@/domain/video";
import { getVideoDirectoryPath } from "@/store/videos/videoUris";

import { buildFileUri, writeBlob } from "../browser/fileStore";
import { frameExtractor } from "../services/frameExtractor";
import { addGalleryAsset } from "../services/gallery";
import { DEMO_CLIPS, getClipUrl } from "./demoClips";
import { DEMO_STUDENT_NAMES, DEMO_VIDEOS, type DemoMarker, type DemoVideo } from "./demoLibrary";

const DICTATION_DURATION_MS = 2500;

function getStartDateTime({ daysAgo, startTime }: DemoVideo): DateTime<true> {
  const now = DateTime.now();
  const scheduledStart = now.minus({ days: daysAgo }).startOf("day").set(startTime);
  const latestStart = now.minus({ hours: 1 }).startOf("hour");
  return DateTime.min(scheduledStart, latestStart);
}

function buildMarker(demoMarker: DemoMarker, video: Video, students: readonly Student[]): Marker {
  const { timeMs, source, note, drawing = [] } = demoMarker;
  const isDictated = note !== "" && (source === "voice" || source === "tap");
  const noteSource = isDictated ? "transcribed" : "typed";
  return {
    id: crypto.randomUUID(),
    videoId: video.id,
    timeMs,
    source,
    note,
    noteSource: note === "" ? "none" : noteSource,
    transcriptionState: isDictated ? "done" : "idle",
    dictation: isDictated ? { startMs: timeMs, endMs: timeMs + DICTATION_DURATION_MS } : null,
    drawing,
    studentIds: findLeadingStudentIds(note, students),
    createdAt: video.createdAt,
    updatedAt: video.createdAt,
  };
}

/** As in the app, a recording is stored in the gallery and any other video in app storage. */
async function storeVideo(demoVideo: DemoVideo): Promise<Video> {
  const { clipName, title, origin } = demoVideo;
  const id = crypto.randomUUID();
  const start = getStartDateTime(demoVideo);
  const clipUrl = getClipUrl(clipName);
  const clip = await (await fetch(clipUrl)).blob();

  const localPath = origin === "recorded" ? null : `${getVideoDirectoryPath(id)}/video.mp4`;
  if (localPath) await writeBlob(buildFileUri("documents", localPath), clip);

  const thumbnailPath = `${getVideoDirectoryPath(id)}/thumbnail.jpg`;
  const outputUri = buildFileUri("documents", thumbnailPath);
  await frameExtractor.saveThumbnail(clipUrl, { timeMs: 0, outputUri });

  return buildVideo({
    id,
    title: title.replace("{weekday}", start.setLocale("en").weekdayLong),
    origin,
    localPath,
    galleryAssetId: localPath ? null : await addGalleryAsset(clip),
    thumbnailPath,
    createdAt: start.toUTC().toISO(),
    sizeBytes: clip.size,
    ...DEMO_CLIPS[clipName],
  });
}

export async function seedDemoLibrary(database: Database): Promise<void> {
  const students = DEMO_STUDENT_NAMES.map((name) => ({ id: crypto.randomUUID(), name }));
  for (const student of students) await database.students.upsert(student);

  for (const demoVideo of DEMO_VIDEOS) {
    const video = await storeVideo(demoVideo);
    const markers = demoVideo.markers.map((marker) => buildMarker(marker, video, students));
    await database.videos.insert(video, markers);
  }
}
