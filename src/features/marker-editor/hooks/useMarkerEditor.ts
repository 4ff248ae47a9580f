import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import type { SheetController } from "@/components/ui/useSheet";
import type { NumberedMarker } from "@/domain/marker";
import { normalizeStudentName } from "@/domain/student";
import { logError } from "@/lib/logError";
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
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [hasSaveAttempt, setHasSaveAttempt] = useState(false);
  const [newStudentName, setNewStudentName] = useState<string | null>(null);
  const markerKey = { videoId: marker.videoId, markerId: marker.id };

  function reportFailure(error: unknown): void {
    logError("marker edit", error);
    showToast({ message: t("common.saveFailed"), tone: "error" });
  }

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
    showToast({
      message: t("markerEditor.deleted", { number: marker.number }),
      action: {
        label: t("common.undo"),
        onPress: () => void dispatch(restoreMarker(marker)).catch(reportFailure),
      },
    });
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
