import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useMarkerDeletedToast } from "@/components/media/useMarkerDeletedToast";
import { useFailureToast } from "@/components/ui/useFailureToast";
import type { SheetController } from "@/components/ui/useSheet";
import type { NumberedMarker } from "@/domain/marker";
import { normalizeStudentName } from "@/domain/student";
import { useAppDispatch } from "@/store/hooks";
import { deleteMarker, editMarker, restoreMarker } from "@/store/markers/markerThunks";
import { addStudent } from "@/store/students/studentThunks";

import type { MarkerDraftState } from "./useMarkerDraft";

type MarkerEditor = {
  hasSaveAttempt: boolean;
  newStudentName: string | null;
  setNewStudentName: (name: string) => void;
  handleAddStudent: () => void;
  handleSave: () => void;
  handleShare: () => void;
  handleDelete: () => void;
};

/** The editor's actions. The sheet closes only after its write succeeds, so no text is lost. */
export function useMarkerEditor(
  marker: NumberedMarker,
  draft: MarkerDraftState,
  sheet: SheetController,
): MarkerEditor {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showDeletedToast = useMarkerDeletedToast();
  const reportFailure = useFailureToast("marker edit");
  const [hasSaveAttempt, setHasSaveAttempt] = useState(false);
  const [newStudentName, setNewStudentName] = useState<string | null>(null);
  const markerKey = { videoId: marker.videoId, markerId: marker.id };

  async function addTypedStudent(): Promise<string | undefined> {
    const name = normalizeStudentName(newStudentName ?? "");
    const student = name === "" ? undefined : await dispatch(addStudent(name));
    if (student) draft.setTag(student.id, true);
    setNewStudentName(null);
    return student?.id;
  }

  async function saveDraft(onSaved: () => void): Promise<void> {
    setHasSaveAttempt(true);
    if (draft.timeError !== null) return;

    const edit = { ...draft.edit };
    const newStudentId = await addTypedStudent();
    if (newStudentId) edit.studentIds = [...new Set([...draft.studentIds, newStudentId])];
    if (Object.keys(edit).length > 0) await dispatch(editMarker({ ...markerKey, ...edit }));
    onSaved();
  }

  function openHighlights(): void {
    sheet.closeThen(() => navigation.navigate("Highlights", markerKey));
  }

  async function deleteWithUndo(): Promise<void> {
    await dispatch(deleteMarker(marker));
    sheet.close();
    showDeletedToast(marker.number, () => dispatch(restoreMarker(marker)));
  }

  return {
    hasSaveAttempt,
    newStudentName,
    setNewStudentName,
    handleAddStudent: () => void addTypedStudent().catch(reportFailure),
    handleSave: () => void saveDraft(sheet.close).catch(reportFailure),
    handleShare: () => void saveDraft(openHighlights).catch(reportFailure),
    handleDelete: () => void deleteWithUndo().catch(reportFailure),
  };
}
