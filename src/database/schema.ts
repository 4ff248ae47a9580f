import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Drawing } from "@/domain/drawing";
import type { ExportJobState, ExportKind } from "@/domain/exportJob";
import type { MarkerSource, NoteSource, TranscriptionState } from "@/domain/marker";
import type { Resolution, SkipStepSec, ThemePreference } from "@/domain/settings";
import type { TimeRange } from "@/domain/timeRange";
import type { GallerySaveFailure, StopReason, VideoOrigin, VideoStatus } from "@/domain/video";

export const videos = sqliteTable(
  "videos",
  {
    id: text("id").primaryKey(),
    title: text("title").notNull(),
    /** `foldText(title)`. SQLite folds only ASCII case and no diacritics. */
    foldedTitle: text("folded_title").notNull(),
    localPath: text("local_path"),
    galleryAssetId: text("gallery_asset_id"),
    thumbnailPath: text("thumbnail_path"),
    origin: text("origin").$type<VideoOrigin>().notNull(),
    status: text("status").$type<VideoStatus>().notNull(),
    durationMs: integer("duration_ms").notNull(),
    width: integer("width").notNull(),
    height: integer("height").notNull(),
    frameRate: real("frame_rate").notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    isMirrored: integer("is_mirrored", { mode: "boolean" }).notNull(),
    stopReason: text("stop_reason").$type<StopReason>(),
    gallerySaveFailure: text("gallery_save_failure").$type<GallerySaveFailure>(),
    deletedDictations: text("deleted_dictations", { mode: "json" })
      .$type<TimeRange[]>()
      .notNull()
      .default([]),
    createdAt: text("created_at").notNull(),
  },
  (table) => [index("videos_by_creation").on(table.createdAt, table.id)],
);

export const markers = sqliteTable(
  "markers",
  {
    id: text("id").primaryKey(),
    videoId: text("video_id")
      .notNull()
      .references(() => videos.id, { onDelete: "cascade" }),
    timeMs: integer("time_ms").notNull(),
    source: text("source").$type<MarkerSource>().notNull(),
    note: text("note").notNull(),
    /** `foldText(note)`. */
    foldedNote: text("folded_note").notNull(),
    noteSource: text("note_source").$type<NoteSource>().notNull(),
    transcriptionState: text("transcription_state").$type<TranscriptionState>().notNull(),
    dictation: text("dictation", { mode: "json" }).$type<TimeRange>(),
    createdAt: text("created_at").notNull(),
    updatedAt: text("updated_at").notNull(),
    drawing: text("drawing", { mode: "json" }).$type<Drawing>().notNull(),
  },
  // With `foldedNote` in the index, a search reads a row only when it matches.
  (table) => [index("markers_by_video").on(table.videoId, table.timeMs, table.foldedNote)],
);

export const students = sqliteTable("students", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
});

export const markerStudents = sqliteTable(
  "marker_students",
  {
    markerId: text("marker_id")
      .notNull()
      .references(() => markers.id, { onDelete: "cascade" }),
    studentId: text("student_id")
      .notNull()
      .references(() => students.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.markerId, table.studentId] }),
    index("marker_students_by_student").on(table.studentId),
  ],
);

export const settings = sqliteTable("settings", {
  id: integer("id").primaryKey(),
  wakeEnabled: integer("wake_enabled", { mode: "boolean" }).notNull(),
  sensitivity: integer("sensitivity").notNull(),
  micGain: real("mic_gain").notNull(),
  noteWindowSec: integer("note_window_sec").notNull(),
  resolution: text("resolution").$type<Resolution>().notNull(),
  gridOn: integer("grid_on", { mode: "boolean" }).notNull(),
  torchBlinkEnabled: integer("torch_blink_enabled", { mode: "boolean" }).notNull(),
  leadInEnabled: integer("lead_in_enabled", { mode: "boolean" }).notNull(),
  leadInSec: integer("lead_in_sec").notNull(),
  skipSec: integer("skip_sec").$type<SkipStepSec>().notNull(),
  volume: real("volume").notNull(),
  theme: text("theme").$type<ThemePreference>().notNull(),
});

export const exportJobs = sqliteTable("export_jobs", {
  id: text("id").primaryKey(),
  videoId: text("video_id")
    .notNull()
    .references(() => videos.id, { onDelete: "cascade" }),
  kind: text("kind").$type<ExportKind>().notNull(),
  state: text("state").$type<ExportJobState>().notNull(),
  progress: real("progress").notNull(),
  outputPath: text("output_path"),
  error: text("error"),
  createdAt: text("created_at").notNull(),
});
