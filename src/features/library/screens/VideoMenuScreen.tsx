import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useSheet } from "@/components/ui/useSheet";
import { useAppSelector } from "@/store/hooks";
import { selectVideo } from "@/store/videos/videosSlice";

import { VideoCard } from "../components/VideoCard";

export function VideoMenuScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"VideoMenu">): ReactElement {
  const { videoId } = route.params;
  const { t } = useTranslation();
  const video = useAppSelector((state) => selectVideo(state, videoId));
  const sheet = useSheet(navigation.goBack);

  return (
    <Sheet controller={sheet} title={t("library.row.menuTitle")}>
      {video && <VideoCard video={video} />}
      <View>
        <ListRow
          icon={PencilEdit02Icon}
          title={t("common.rename")}
          onPress={() => sheet.closeThen(() => navigation.navigate("RenameVideo", { videoId }))}
        />
        <ListRow
          icon={Delete02Icon}
          tone="danger"
          title={t("common.delete")}
          onPress={() => sheet.closeThen(() => navigation.navigate("DeleteVideo", { videoId }))}
        />
      </View>
    </Sheet>
  );
}
