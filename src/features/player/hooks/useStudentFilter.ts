import { useMemo, useState } from "react";

import { filterMarkersByStudent, type NumberedMarker } from "@/domain/marker";
import type { Student } from "@/domain/student";
import { useAppSelector } from "@/store/hooks";
import { selectStudents } from "@/store/students/studentsSlice";

export type StudentFilter = {
  /** The students who have a marker in the video. */
  students: readonly Student[];
  /** Undefined while the filter is off, which includes a student who has no marker left. */
  student: Student | undefined;
  /** The markers that pass the filter, in time order. */
  markers: readonly NumberedMarker[];
  selectStudent: (studentId: string | null) => void;
};

export function useStudentFilter(
  allMarkers: readonly NumberedMarker[],
  initialStudentId: string | undefined,
): StudentFilter {
  const allStudents = useAppSelector(selectStudents);
  const [studentId, selectStudent] = useState(initialStudentId ?? null);

  return useMemo(() => {
    const taggedIds = new Set(allMarkers.flatMap((marker) => marker.studentIds));
    const students = allStudents.filter(({ id }) => taggedIds.has(id));
    const student = students.find(({ id }) => id === studentId);
    const markers = filterMarkersByStudent(allMarkers, student?.id ?? null);
    return { students, student, markers, selectStudent };
  }, [allMarkers, allStudents, studentId]);
}
