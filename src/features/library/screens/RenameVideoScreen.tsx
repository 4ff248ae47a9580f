import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useSheet } from "@/components/ui/useSheet";
import { normalizeTitle } from "@/domain/library";
import { MAX_TITLE_LENGTH } from "@/domain/video";
import { logError } from "@/lib/logError";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectVideo } from "@/store/videos/videosSlice";
import { updateVideo } from "@/store/videos/videoThunks";

export function RenameVideoScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"RenameVideo">): ReactElement {
  const { videoId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet(navigation.goBack);
  const storedTitle = useAppSelector((state) => selectVideo(state, videoId)?.title ?? "");
  const [text, setText] = useState(storedTitle);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const title = normalizeTitle(text);
  const hasUnsavedTitle = title !== "" && title !== storedTitle;

  async function saveTitle(): Promise<void> {
    if (title === "") {
      setErrorMessage(t("library.rename.required"));
      return;
    }
    try {
      await dispatch(updateVideo(videoId, { title }));
      sheet.close();
    } catch (error) {
      logError("saveTitle", error);
      setErrorMessage(t("common.saveFailed"));
    }
  }

  function requestDismissal(): void {
    if (hasUnsavedTitle) setIsConfirmingDiscard(true);
    else sheet.close();
  }

  return (
    <>
      <Sheet
        controller={sheet}
        title={t("library.rename.title")}
        onDismissRequest={requestDismissal}
        footer={
          <ButtonRow>
            <Button label={t("common.cancel")} variant="outline" onPress={requestDismissal} />
            <Button label={t("common.save")} onPress={() => void saveTitle()} />
          </ButtonRow>
        }
      >
        <TextField
          autoFocus
          selectTextOnFocus
          label={t("library.rename.label")}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            setErrorMessage(undefined);
          }}
          maxCharacters={MAX_TITLE_LENGTH}
          hasCounter
          error={errorMessage}
          returnKeyType="done"
          onSubmitEditing={() => void saveTitle()}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t("library.rename.discardTitle")}
          message={t("library.rename.discardMessage", { title: storedTitle })}
          confirmLabel={t("library.rename.discard")}
          cancelLabel={t("library.rename.keepEditing")}
          isDestructive
          onConfirm={sheet.close}
          onClosed={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
