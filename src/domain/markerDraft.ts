import { clamp } from "@/lib/clamp";

import type { Marker, MarkerEdit } from "./marker";
import { findLeadingStudentIds, type Student } from "./student";
import { formatTimecode, parseTimecode } from "./timecode";

export const NUDGE_STEP_MS = 500;

/** The unsaved content of the marker editor. */
export type MarkerDraft = {
  timeText: string;
  /** More precise than `timeText` unless that was typed; null if `timeText` is invalid. */
  timeMs: number | null;
  note: string;
  /** The tags that the user set or cleared, by student id. */
  tagOverrides: Record<string, boolean>;
};

type DraftTime = Pick<MarkerDraft, "timeText" | "timeMs">;

export type TimeError = "invalidFormat" | "pastEnd";

export function createMarkerDraft({ timeMs, note }: Marker): MarkerDraft {
  return { timeText: formatTimecode(timeMs), timeMs, note, tagOverrides: {} };
}

/** Text that shows the marker's own time keeps its exact `timeMs`. */
export function parseDraftTime(timeText: string, marker: Marker): DraftTime {
  const isUnchanged = timeText.trim() === formatTimecode(marker.timeMs);
  return { timeText, timeMs: isUnchanged ? marker.timeMs : parseTimecode(timeText) };
}

export function nudgeDraftTime(fromMs: number, offsetMs: number, durationMs: number): DraftTime {
  const timeMs = clamp(fromMs + offsetMs, 0, durationMs);
  return { timeText: formatTimecode(timeMs), timeMs };
}

/** An unchanged time is valid even past the end, where a relink to a shorter video can leave it. */
export function findTimeError(
  { timeMs }: MarkerDraft,
  marker: Marker,
  durationMs: number,
): TimeError | null {
  if (timeMs === null) return "invalidFormat";
  return timeMs !== marker.timeMs && timeMs > durationMs ? "pastEnd" : null;
}

/** Adding or removing a name at the start of the note changes its tag, unless the user set it. */
export function getDraftStudentIds(
  draft: MarkerDraft,
  marker: Marker,
  students: readonly Student[],
): string[] {
  const originalLeadingIds = findLeadingStudentIds(marker.note, students);
  const leadingIds = findLeadingStudentIds(draft.note, students);

  function isTagged(id: string): boolean {
    const hasNameChanged = leadingIds.includes(id) !== originalLeadingIds.includes(id);
    return draft.tagOverrides[id] ?? (hasNameChanged ? leadingIds : marker.studentIds).includes(id);
  }

  return students.map(({ id }) => id).filter(isTagged);
}

/** Returns the fields in which `draft` differs from `marker`. */
export function getDraftEdit(
  draft: MarkerDraft,
  marker: Marker,
  students: readonly Student[],
): MarkerEdit {
  const edit: MarkerEdit = {};
  if (draft.timeMs !== null && draft.timeMs !== marker.timeMs) edit.timeMs = draft.timeMs;
  if (draft.note !== marker.note) edit.note = draft.note.trim();

  const studentIds = getDraftStudentIds(draft, marker, students);
  if (students.some(({ id }) => studentIds.includes(id) !== marker.studentIds.includes(id))) {
    edit.studentIds = studentIds;
  }
  return edit;
}
