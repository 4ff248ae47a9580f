import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { DiscardSheet } from "@/components/ui/DiscardSheet";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useSheet } from "@/components/ui/useSheet";
import { MAX_STUDENT_NAME_LENGTH } from "@/domain/student";

import { useStudentForm } from "../hooks/useStudentForm";

export function StudentEditorScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"StudentEditor">): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(() => navigation.goBack());
  const form = useStudentForm(route.params.studentId, sheet.close);
  const [confirmation, setConfirmation] = useState<"remove" | "discard" | null>(null);
  const { student } = form;

  function handleCancel(): void {
    if (form.hasChanges) setConfirmation("discard");
    else sheet.close();
  }

  const removeButton = student && (
    <Button
      label={t("common.remove")}
      icon={Delete02Icon}
      variant="dangerText"
      size="medium"
      onPress={() => setConfirmation("remove")}
    />
  );
  const footer = (
    <ButtonRow>
      <Button label={t("common.cancel")} variant="outline" onPress={handleCancel} />
      <Button label={t("common.save")} onPress={() => void form.submitName()} />
    </ButtonRow>
  );

  return (
    <>
      <Sheet
        controller={sheet}
        title={t(student ? "settings.studentEditor.editTitle" : "settings.studentEditor.addTitle")}
        headerAction={removeButton}
        footer={footer}
        onDismissRequest={handleCancel}
      >
        <TextField
          label={t("settings.studentEditor.name")}
          placeholder={t("settings.studentEditor.namePlaceholder")}
          value={form.name}
          onChangeText={form.changeName}
          onSubmitEditing={() => void form.submitName()}
          error={form.error}
          maxCharacters={MAX_STUDENT_NAME_LENGTH}
          hasCounter
          autoFocus={!student}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Sheet>
      {confirmation === "remove" && student && (
        <ConfirmSheet
          title={t("settings.studentEditor.removeTitle", { name: student.name })}
          message={t("settings.studentEditor.removeMessage")}
          confirmLabel={t("common.remove")}
          isDestructive
          onConfirm={() => void form.submitRemoval(student)}
          onClosed={() => setConfirmation(null)}
        />
      )}
      {confirmation === "discard" && (
        <DiscardSheet
          title={t("settings.studentEditor.discardTitle")}
          message={t("settings.studentEditor.discardMessage")}
          onDiscard={sheet.close}
          onClosed={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
