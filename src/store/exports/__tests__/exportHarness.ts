import type { ExportKind } from "@/domain/exportJob";
import type { ExportRequest, MarkerSelection } from "@/domain/exportRequest";
import { formatMarkerName, RED_LINE } from "@test/fixtures/exportMarkers";
import { createTestStore } from "@test/harness/createTestStore";
import type { VideoSeed } from "@test/harness/seed";

import { loadMarkers } from "../../markers/markerThunks";
import { loadVideo } from "../../videos/videoThunks";
import type { ExportText } from "../exportTasks";
import { runExport } from "../runExport";

export const VIDEO_ID = "video";
export const EXPORT_KINDS = ["burnIn", "highlights", "package", "report"] as const;

const EXPORT_TEXT: ExportText = {
  formatMarkerName,
  getFileLabel: ({ kind }) => kind,
  getReportHeader: ({ video }) => ({
    appName: "Floornote",
    heading: "Report",
    title: video.title,
    details: [],
  }),
};

const MARKERS = [
  { timeMs: 10_000, note: "left arm late", studentIds: ["Maya"], drawing: RED_LINE },
  { timeMs: 25_000, note: "knees soft", studentIds: ["Jonah"] },
  { timeMs: 40_000, note: "", studentIds: ["Maya", "Jonah"] },
];

export function createRequest(kind: ExportKind, selection: MarkerSelection = {}): ExportRequest {
  if (kind === "highlights") return { kind, videoId: VIDEO_ID, selection, includeAudio: true };
  return kind === "report" ? { kind, videoId: VIDEO_ID, selection } : { kind, videoId: VIDEO_ID };
}

/** Returns a store with one loaded video that has markers for Maya, Jonah and both. */
export async function createExportHarness(videoFields: VideoSeed = {}) {
  const { store, services, database } = await createTestStore({
    students: ["Maya", "Jonah"],
    videos: [{ id: VIDEO_ID, width: 320, height: 180, markers: MARKERS, ...videoFields }],
  });
  await store.dispatch(loadVideo(VIDEO_ID));
  await store.dispatch(loadMarkers(VIDEO_ID));
  const { fileStorage } = services;

  return {
    store,
    services,
    database,
    startExport: (request: ExportRequest, options: Parameters<typeof runExport>[2] = {}) =>
      store.dispatch(runExport(request, EXPORT_TEXT, options)),
    listCacheFiles: () =>
      fileStorage
        .listAppFiles()
        .filter((uri) => uri.startsWith(fileStorage.getCacheUri("")))
        .map((uri) => uri.replace(fileStorage.getCacheUri(""), "")),
  };
}
