import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { MAX_STUDENT_NAME_LENGTH } from "@/domain/student";
import { useAppSelector } from "@/store/hooks";
import { selectStudents } from "@/store/students/studentsSlice";
import { spacing } from "@/theme";

type StudentTagsProps = {
  taggedIds: readonly string[];
  /** The content of the new student's name field; null while that field is closed. */
  newName: string | null;
  onTagChange: (studentId: string, isTagged: boolean) => void;
  onNewNameChange: (name: string) => void;
  onNewNameSubmit: () => void;
};

export function StudentTags({
  taggedIds,
  newName,
  onTagChange,
  onNewNameChange,
  onNewNameSubmit,
}: StudentTagsProps): ReactElement {
  const { t } = useTranslation();
  const students = useAppSelector(selectStudents);
  // The marker's students come first. Later changes keep the order, so no chip moves under a tap.
  const [initialIds] = useState(taggedIds);
  const orderedStudents = [
    ...students.filter(({ id }) => initialIds.includes(id)),
    ...students.filter(({ id }) => !initialIds.includes(id)),
  ];

  return (
    <View style={styles.section}>
      <Text variant="label">{t("markerEditor.students")}</Text>
      <View style={styles.chips}>
        {orderedStudents.map(({ id, name }) => {
          const isTagged = taggedIds.includes(id);
          return (
            <Chip
              key={id}
              label={name}
              isSelected={isTagged}
              onPress={() => onTagChange(id, !isTagged)}
            />
          );
        })}
        {newName === null && (
          <Chip
            label={t("markerEditor.newStudent")}
            aria-label={t("common.addStudent")}
            icon={Add01Icon}
            onPress={() => onNewNameChange("")}
          />
        )}
      </View>
      {newName !== null && (
        <TextField
          label={t("markerEditor.studentName")}
          placeholder={t("markerEditor.studentName")}
          isLabelHidden
          value={newName}
          maxCharacters={MAX_STUDENT_NAME_LENGTH}
          onChangeText={onNewNameChange}
          onSubmitEditing={onNewNameSubmit}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          trailing={
            <Button label={t("markerEditor.add")} variant="tinted" onPress={onNewNameSubmit} />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
