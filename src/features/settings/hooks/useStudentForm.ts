import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { useFailureToast } from "@/components/ui/useFailureToast";
import { findStudentByName, normalizeStudentName, type Student } from "@/domain/student";
import { logError } from "@/lib/logError";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectStudents } from "@/store/students/studentsSlice";
import { addStudent, deleteStudent, renameStudent } from "@/store/students/studentThunks";

type StudentForm = {
  /** The student as of the first render; undefined when adding one. */
  student: Student | undefined;
  name: string;
  error: string | null;
  hasChanges: boolean;
  changeName: (name: string) => void;
  submitName: () => Promise<void>;
  submitRemoval: (student: Student) => Promise<void>;
};

/** Adds, renames or removes a student, and calls `onStored` once the database has the change. */
export function useStudentForm(studentId: string | undefined, onStored: () => void): StudentForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportRemovalFailure = useFailureToast(
    "deleteStudent",
    t("settings.studentEditor.removeFailed"),
  );
  const students = useAppSelector(selectStudents);
  const [student] = useState(() => students.find(({ id }) => id === studentId));
  const [name, setName] = useState(student?.name ?? "");
  const [error, setError] = useState<string | null>(null);
  const normalizedName = normalizeStudentName(name);

  function changeName(nextName: string): void {
    setName(nextName);
    setError(null);
  }

  function validateName(): string | null {
    const otherStudents = students.filter(({ id }) => id !== studentId);
    if (normalizedName === "") return t("settings.studentEditor.errors.blankName");
    if (findStudentByName(otherStudents, name)) {
      return t("settings.studentEditor.errors.duplicateName");
    }
    return null;
  }

  async function submitName(): Promise<void> {
    const validationError = validateName();
    setError(validationError);
    if (validationError !== null) return;

    try {
      if (student) {
        await dispatch(renameStudent(student.id, name));
      } else {
        await dispatch(addStudent(name));
        showToast({
          message: t("settings.studentEditor.added", { name: normalizedName }),
          tone: "success",
        });
      }
      onStored();
    } catch (saveError) {
      logError("saveStudent", saveError);
      setError(t("common.saveFailed"));
    }
  }

  async function submitRemoval({ id }: Student): Promise<void> {
    try {
      await dispatch(deleteStudent(id));
      onStored();
    } catch (removalError) {
      reportRemovalFailure(removalError);
    }
  }

  const hasChanges = normalizedName !== (student?.name ?? "");
  return { student, name, error, hasChanges, changeName, submitName, submitRemoval };
}
