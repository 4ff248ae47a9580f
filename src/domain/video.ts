import type { TimeRange } from "./timeRange";

export const MAX_TITLE_LENGTH = 80;

/** Frames per second of a video whose container does not state a frame rate. */
export const DEFAULT_FRAME_RATE = 30;

export type VideoOrigin = "recorded" | "imported" | "received";

export type VideoStatus = "recording" | "ready" | "missing";

/** The cause of a recording that ended without the Stop button. */
export type StopReason = "call" | "background" | "storage" | "camera" | "crash";

export type GallerySaveFailure = "galleryDenied" | "storageFull" | "unknown";

export type VideoMetadata = {
  durationMs: number;
  /** Display size in pixels, after rotation. */
  width: number;
  height: number;
  /** Frames per second; the average for a variable frame rate. */
  frameRate: number;
  sizeBytes: number;
};

export type Video = VideoMetadata & {
  id: string;
  title: string;
  /** The app's copy, relative to the documents directory; null if the app has no copy. */
  localPath: string | null;
  galleryAssetId: string | null;
  /** Relative to the documents directory; null if thumbnail generation failed. */
  thumbnailPath: string | null;
  origin: VideoOrigin;
  status: VideoStatus;
  /** ISO 8601, in UTC. */
  createdAt: string;
  isMirrored: boolean;
  /** Non-null until the user dismisses the explanation in Player. */
  stopReason: StopReason | null;
  /** Non-null while the last attempt to copy the video to the gallery has failed. */
  gallerySaveFailure: GallerySaveFailure | null;
  /** The `dictation` of each deleted marker, whose note is still on the soundtrack. */
  deletedDictations: TimeRange[];
};

export type VideoSummary = Video & { markerCount: number };

export type VideoAvailability = "available" | "missing" | "accessDenied" | "inCloud";

/** Returns a ready video created now, without files or metadata unless `fields` has them. */
export function buildVideo(fields: Pick<Video, "id" | "title" | "origin"> & Partial<Video>): Video {
  return {
    localPath: null,
    galleryAssetId: null,
    thumbnailPath: null,
    status: "ready",
    durationMs: 0,
    width: 0,
    height: 0,
    frameRate: DEFAULT_FRAME_RATE,
    sizeBytes: 0,
    createdAt: new Date().toISOString(),
    isMirrored: false,
    stopReason: null,
    gallerySaveFailure: null,
    deletedDictations: [],
    ...fields,
  };
}
