import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { filterMarkersByStudent, type NumberedMarker } from "@/domain/marker";
import type { Student } from "@/domain/student";
import { spacing } from "@/theme";

import { StudentFilterChips } from "./StudentFilterChips";

type MarkerFilterChipsProps = {
  /** All markers of one video. */
  markers: readonly NumberedMarker[];
  students: readonly Student[];
  selectedStudentId: string | null;
  onSelect: (studentId: string | null) => void;
  style?: StyleProp<ViewStyle>;
};

/** A sheet's chips, with marker counts. It omits unselected students who have no marker. */
export function MarkerFilterChips({
  markers,
  students,
  selectedStudentId,
  onSelect,
  style,
}: MarkerFilterChipsProps): ReactElement {
  const countsByStudentId = Object.fromEntries(
    students.map(({ id }) => [id, filterMarkersByStudent(markers, id).length]),
  );
  return (
    <StudentFilterChips
      students={students.filter(
        ({ id }) => id === selectedStudentId || countsByStudentId[id] !== 0,
      )}
      selectedStudentId={selectedStudentId}
      onSelect={onSelect}
      countsByStudentId={countsByStudentId}
      totalCount={markers.length}
      inset={spacing.xl}
      style={style}
    />
  );
}
