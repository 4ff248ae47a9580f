import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { DiscardSheet } from "@/components/ui/DiscardSheet";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useSheet } from "@/components/ui/useSheet";
import { MAX_TITLE_LENGTH } from "@/domain/video";

import { useTitleForm } from "../hooks/useTitleForm";

export function RenameVideoScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"RenameVideo">): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(navigation.goBack);
  const form = useTitleForm(route.params.videoId, sheet.close);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function handleCancel(): void {
    if (form.hasChanges) setIsConfirmingDiscard(true);
    else sheet.close();
  }

  return (
    <>
      <Sheet
        controller={sheet}
        title={t("library.rename.title")}
        onDismissRequest={handleCancel}
        footer={
          <ButtonRow>
            <Button label={t("common.cancel")} variant="outline" onPress={handleCancel} />
            <Button label={t("common.save")} onPress={() => void form.submitTitle()} />
          </ButtonRow>
        }
      >
        <TextField
          autoFocus
          selectTextOnFocus
          label={t("library.rename.label")}
          value={form.title}
          onChangeText={form.changeTitle}
          maxCharacters={MAX_TITLE_LENGTH}
          hasCounter
          error={form.error}
          returnKeyType="done"
          onSubmitEditing={() => void form.submitTitle()}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet
          title={t("library.rename.discardTitle")}
          message={t("library.rename.discardMessage", { title: form.storedTitle })}
          onDiscard={sheet.close}
          onClosed={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
