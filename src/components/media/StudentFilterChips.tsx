import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { Student } from "@/domain/student";
import { spacing } from "@/theme";

import { Chip } from "../ui/Chip";

type StudentFilterChipsProps = {
  students: readonly Student[];
  /** Null selects the "All" chip. */
  selectedStudentId: string | null;
  onSelect: (studentId: string | null) => void;
  countsByStudentId?: Readonly<Record<string, number>>;
  totalCount?: number;
  /** The padding before the first chip and after the last. */
  inset?: number;
  style?: StyleProp<ViewStyle>;
};

export function StudentFilterChips({
  students,
  selectedStudentId,
  onSelect,
  countsByStudentId,
  totalCount,
  inset = spacing.lg,
  style,
}: StudentFilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  if (students.length === 0) return null;

  function formatLabel(label: string, total: number | undefined): string {
    return total === undefined ? label : t("common.labelWithCount", { label, total });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
    >
      <Chip
        label={t("common.allStudents")}
        count={totalCount}
        aria-label={formatLabel(t("common.allStudents"), totalCount)}
        isSelected={selectedStudentId === null}
        onPress={() => onSelect(null)}
      />
      {students.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          count={countsByStudentId?.[id]}
          aria-label={formatLabel(name, countsByStudentId?.[id])}
          isSelected={id === selectedStudentId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding contains the chips' hit slop.
  content: { gap: spacing.sm, paddingVertical: spacing.xs },
});
