import FolderOpenIcon from "@hugeicons/core-free-icons/FolderOpenIcon";
import ImageAdd01Icon from "@hugeicons/core-free-icons/ImageAdd01Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useFailureToast } from "@/components/ui/useFailureToast";
import { useSheet } from "@/components/ui/useSheet";
import { useServices } from "@/store/hooks";
import { useTheme } from "@/theme";

export function LibraryMenuScreen({
  navigation,
}: ReactNavigation.ScreenProps<"LibraryMenu">): ReactElement {
  const { t } = useTranslation();
  const { incomingFiles } = useServices();
  const { colors } = useTheme();
  const reportFailure = useFailureToast("pickFile", t("library.menu.pickFailed"));
  const sheet = useSheet(navigation.goBack);
  const [isPicking, setIsPicking] = useState(false);

  // The sheet stays open under the picker, which iOS cannot present from a closing modal.
  async function openSharedFile(): Promise<void> {
    setIsPicking(true);
    try {
      const uri = await incomingFiles.pickFile();
      if (uri !== null) sheet.closeThen(() => navigation.navigate("ReceivePackage", { uri }));
    } catch (error) {
      reportFailure(error);
    }
    setIsPicking(false);
  }

  return (
    <Sheet controller={sheet} title={t("library.menu.title")}>
      <View>
        <ListRow
          icon={FolderOpenIcon}
          title={t("library.menu.openSharedFile")}
          subtitle={t("library.menu.openSharedFileHint")}
          trailing={isPicking && <ActivityIndicator color={colors.primary} />}
          disabled={isPicking}
          onPress={() => void openSharedFile()}
        />
        <ListRow
          icon={ImageAdd01Icon}
          title={t("library.menu.importVideo")}
          subtitle={t("library.menu.importVideoHint")}
          disabled={isPicking}
          onPress={() => sheet.closeThen(() => navigation.navigate("ImportVideo"))}
        />
      </View>
    </Sheet>
  );
}
