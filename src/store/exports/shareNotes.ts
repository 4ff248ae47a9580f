import { buildCaptions } from "@/domain/captions";
import type { MarkerSelection } from "@/domain/exportRequest";
import { formatMarkerCsv } from "@/domain/markerCsv";
import { formatNotesAsText, type FormatMarkerName } from "@/domain/noteText";
import { formatSrt, formatWebVtt } from "@/domain/subtitles";
import { assertFreeSpace } from "@/services/freeSpace";

import type { AppThunk } from "../types";
import { getOutputPath } from "./exportFiles";
import { getExportSource, type ExportSource } from "./exportSource";

export const NOTE_FILE_FORMATS = ["srt", "vtt", "csv"] as const;

/** Also the file's extension. */
export type NoteFileFormat = (typeof NOTE_FILE_FORMATS)[number];

type NotesRequest = {
  videoId: string;
  selection: MarkerSelection;
  formatMarkerName: FormatMarkerName;
};

function formatNoteFile(
  format: NoteFileFormat,
  { video, markers }: ExportSource,
  formatMarkerName: FormatMarkerName,
): string {
  if (format === "csv") return formatMarkerCsv(markers, formatMarkerName);

  const captions = buildCaptions(markers, { durationMs: video.durationMs, formatMarkerName });
  return format === "srt" ? formatSrt(captions) : formatWebVtt(captions);
}

export function copyNotes({
  videoId,
  selection,
  formatMarkerName,
}: NotesRequest): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { sharing } }) => {
    const { markers } = getExportSource(getState(), videoId, selection);
    await sharing.copyText(formatNotesAsText(markers, formatMarkerName));
  };
}

/** Writes subtitles or a spreadsheet and opens the system share. It does not read the video file. */
export function shareNoteFile(
  format: NoteFileFormat,
  { videoId, selection, formatMarkerName }: NotesRequest,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { fileStorage, sharing } }) => {
    const source = getExportSource(getState(), videoId, selection);
    const bytes = new TextEncoder().encode(formatNoteFile(format, source, formatMarkerName));
    assertFreeSpace(fileStorage, bytes.length);

    const outputUri = fileStorage.getCacheUri(getOutputPath(source, format));
    try {
      await fileStorage.writeFile(outputUri, bytes);
    } catch (error) {
      await fileStorage.deleteEntry(outputUri);
      throw error;
    }
    await sharing.shareFile(outputUri, format);
  };
}
