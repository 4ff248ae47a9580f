import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import UserMultipleIcon from "@hugeicons/core-free-icons/UserMultipleIcon";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useAppSelector } from "@/store/hooks";
import { selectStudents } from "@/store/students/studentsSlice";
import { spacing } from "@/theme";

import { SettingsSection } from "./SettingsSection";
import { StudentRow } from "./StudentRow";
import { TextRow } from "./TextRow";

const COLLAPSED_ROW_COUNT = 6;

export function StudentsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const students = useAppSelector(selectStudents);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleStudents = isExpanded ? students : students.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <SettingsSection icon={UserMultipleIcon} title={t("settings.students.title")}>
      {students.length === 0 && (
        <TextRow title={t("settings.students.empty")} body={t("settings.students.hint")} />
      )}
      {visibleStudents.map(({ id, name }) => (
        <StudentRow
          key={id}
          name={name}
          onPress={() => navigation.navigate("StudentEditor", { studentId: id })}
        />
      ))}
      <View style={styles.actions}>
        <Button
          label={t("common.addStudent")}
          icon={Add01Icon}
          variant="tinted"
          size="medium"
          onPress={() => navigation.navigate("StudentEditor", {})}
          style={styles.addButton}
        />
        {students.length > COLLAPSED_ROW_COUNT && (
          <Button
            label={
              isExpanded
                ? t("settings.students.showFewer")
                : t("settings.students.showAll", { total: students.length })
            }
            variant="text"
            size="medium"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  addButton: { flexGrow: 1 },
});
