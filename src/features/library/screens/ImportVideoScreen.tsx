import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui/Sheet";
import { useSheet } from "@/components/ui/useSheet";
import { useAppDispatch } from "@/store/hooks";
import { importVideo } from "@/store/library/importThunks";
import type { PickedFile } from "@/store/library/pickedFileThunks";

import { PickerStatus } from "../components/PickerStatus";
import { useVideoPicker } from "../hooks/useVideoPicker";

export function ImportVideoScreen({
  navigation,
}: ReactNavigation.ScreenProps<"ImportVideo">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet(navigation.goBack);

  async function importFile(file: PickedFile, signal: AbortSignal): Promise<void> {
    const videoId = await dispatch(
      importVideo(file, t("library.importVideo.defaultTitle"), signal),
    );
    sheet.closeThen(() => {
      // The Recorder also opens this route, and must not stay mounted under Player.
      navigation.popTo("Tabs");
      navigation.navigate("Player", { videoId });
    });
  }

  const picker = useVideoPicker({ onPick: importFile, onCancel: sheet.close });

  return (
    <Sheet controller={sheet} title={t("library.importVideo.title")}>
      <PickerStatus picker={picker} onCancel={sheet.close} />
    </Sheet>
  );
}
