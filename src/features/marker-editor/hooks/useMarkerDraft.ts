import { useState } from "react";

import type { Marker, MarkerEdit } from "@/domain/marker";
import {
  createMarkerDraft,
  findTimeError,
  getDraftEdit,
  getDraftStudentIds,
  type MarkerDraft,
  nudgeDraftTime,
  parseDraftTime,
  type TimeError,
} from "@/domain/markerDraft";
import { useAppSelector } from "@/store/hooks";
import { selectStudents } from "@/store/students/studentsSlice";

export type MarkerDraftState = {
  timeText: string;
  timeError: TimeError | null;
  note: string;
  studentIds: string[];
  edit: MarkerEdit;
  hasChanges: boolean;
  setTimeText: (timeText: string) => void;
  nudgeTime: (offsetMs: number) => void;
  setNote: (note: string) => void;
  setTag: (studentId: string, isTagged: boolean) => void;
};

export function useMarkerDraft(marker: Marker, durationMs: number): MarkerDraftState {
  const students = useAppSelector(selectStudents);
  const [draft, setDraft] = useState(() => createMarkerDraft(marker));
  const edit = getDraftEdit(draft, marker, students);
  const timeError = findTimeError(draft, marker, durationMs);

  function updateDraft(getChanges: (current: MarkerDraft) => Partial<MarkerDraft>): void {
    setDraft((current) => ({ ...current, ...getChanges(current) }));
  }

  return {
    timeText: draft.timeText,
    timeError,
    note: draft.note,
    studentIds: getDraftStudentIds(draft, marker, students),
    edit,
    hasChanges: timeError !== null || Object.keys(edit).length > 0,
    setTimeText: (timeText) => updateDraft(() => parseDraftTime(timeText, marker)),
    nudgeTime: (offsetMs) =>
      updateDraft(({ timeMs }) => nudgeDraftTime(timeMs ?? marker.timeMs, offsetMs, durationMs)),
    setNote: (note) => updateDraft(() => ({ note })),
    setTag: (studentId, isTagged) =>
      updateDraft(({ tagOverrides }) => ({
        tagOverrides: { ...tagOverrides, [studentId]: isTagged },
      })),
  };
}
