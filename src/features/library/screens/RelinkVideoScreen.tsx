import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useSheet } from "@/components/ui/useSheet";
import { hasDifferentDuration } from "@/domain/library";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { PickedFile } from "@/store/library/pickedFileThunks";
import { relinkVideo } from "@/store/library/relinkThunks";
import { discardEntry } from "@/store/videos/discardThunks";
import { selectVideo } from "@/store/videos/videosSlice";

import { DurationWarning } from "../components/DurationWarning";
import { PickerStatus } from "../components/PickerStatus";
import { useVideoPicker } from "../hooks/useVideoPicker";

export function RelinkVideoScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"RelinkVideo">): ReactElement {
  const { videoId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const video = useAppSelector((state) => selectVideo(state, videoId));
  const [unconfirmedFile, setUnconfirmedFile] = useState<PickedFile | null>(null);

  function discardUnconfirmedFile(): void {
    if (unconfirmedFile) void dispatch(discardEntry(unconfirmedFile.uri));
    setUnconfirmedFile(null);
  }

  const sheet = useSheet(() => {
    discardUnconfirmedFile();
    navigation.goBack();
  });

  async function relinkFile(file: PickedFile): Promise<void> {
    setUnconfirmedFile(null);
    await dispatch(relinkVideo(videoId, file));
    sheet.closeThen(() => showToast({ message: t("library.relink.done"), tone: "success" }));
  }

  async function checkFile(file: PickedFile): Promise<void> {
    if (video && hasDifferentDuration(video.durationMs, file.metadata.durationMs)) {
      setUnconfirmedFile(file);
    } else {
      await relinkFile(file);
    }
  }

  const picker = useVideoPicker({ onPick: checkFile, onCancel: sheet.close });

  return (
    <Sheet controller={sheet} title={t("library.relink.title")}>
      {video && unconfirmedFile ? (
        <>
          <DurationWarning
            video={video}
            replacementDurationMs={unconfirmedFile.metadata.durationMs}
          />
          <Button
            label={t("library.relink.chooseAnother")}
            onPress={() => {
              discardUnconfirmedFile();
              picker.pickAgain();
            }}
          />
          <Button
            label={t("library.relink.confirm")}
            variant="outline"
            onPress={() => void relinkFile(unconfirmedFile).catch(picker.reportFailure)}
          />
        </>
      ) : (
        <PickerStatus picker={picker} onCancel={sheet.close} />
      )}
    </Sheet>
  );
}
