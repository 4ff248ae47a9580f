import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import Share03Icon from "@hugeicons/core-free-icons/Share03Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { DiscardSheet } from "@/components/ui/DiscardSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useSheet } from "@/components/ui/useSheet";
import { MAX_NOTE_LENGTH, type NumberedMarker } from "@/domain/marker";
import type { Video } from "@/domain/video";
import { spacing } from "@/theme";

import { useMarkerDraft } from "../hooks/useMarkerDraft";
import { useMarkerEditor } from "../hooks/useMarkerEditor";
import { StudentTags } from "./StudentTags";
import { TimeField } from "./TimeField";

type MarkerEditorSheetProps = { video: Video; marker: NumberedMarker; onClosed: () => void };

export function MarkerEditorSheet({
  video,
  marker,
  onClosed,
}: MarkerEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const draft = useMarkerDraft(marker, video.durationMs);
  const editor = useMarkerEditor(marker, draft, sheet);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function handleCancel(): void {
    Keyboard.dismiss();
    if (draft.hasChanges || editor.newStudentName) setIsConfirmingDiscard(true);
    else sheet.close();
  }

  const headerAction = (
    <View style={styles.headerActions}>
      {video.status === "ready" && (
        <IconButton
          icon={Share03Icon}
          label={t("common.shareHighlight")}
          color="primary"
          onPress={editor.handleShare}
        />
      )}
      <Button
        label={t("common.delete")}
        icon={Delete02Icon}
        variant="dangerText"
        size="medium"
        onPress={editor.handleDelete}
      />
    </View>
  );
  const footer = (
    <ButtonRow>
      <Button label={t("common.cancel")} variant="outline" onPress={handleCancel} />
      <Button label={t("common.save")} onPress={editor.handleSave} />
    </ButtonRow>
  );

  return (
    <>
      <Sheet
        controller={sheet}
        title={t("common.markerNumber", { number: marker.number })}
        headerAction={headerAction}
        footer={footer}
        onDismissRequest={handleCancel}
      >
        <TimeField
          text={draft.timeText}
          error={draft.timeError}
          hasSaveAttempt={editor.hasSaveAttempt}
          onChangeText={draft.setTimeText}
          onNudge={draft.nudgeTime}
        />
        <TextField
          label={t("markerEditor.note")}
          placeholder={t("markerEditor.notePlaceholder")}
          value={draft.note}
          maxCharacters={MAX_NOTE_LENGTH}
          onChangeText={draft.setNote}
          autoFocus={marker.note === ""}
          hasCounter
          multiline
        />
        <StudentTags
          taggedIds={draft.studentIds}
          newName={editor.newStudentName}
          onTagChange={draft.setTag}
          onNewNameChange={editor.setNewStudentName}
          onNewNameSubmit={editor.handleAddStudent}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet
          message={t("markerEditor.discardMessage")}
          onDiscard={sheet.close}
          onClosed={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
