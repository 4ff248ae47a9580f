import Location01Icon from "@hugeicons/core-free-icons/Location01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { VideoThumbnail } from "@/components/media/VideoThumbnail";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import type { VideoSummary } from "@/domain/video";
import { formatDateTime } from "@/i18n/formatters";
import { useAppSelector, useServices } from "@/store/hooks";
import { selectIsSavingToGallery } from "@/store/videos/videoFilesSlice";
import { getThumbnailUri } from "@/store/videos/videoUris";
import { opacities, spacing } from "@/theme";

type CaptionKey = "savingToGallery" | "notInGallery" | "imported" | "received";

function getCaptionKey(video: VideoSummary, isSavingToGallery: boolean): CaptionKey | null {
  if (isSavingToGallery) return "savingToGallery";
  if (video.origin !== "recorded") return video.origin;
  return video.gallerySaveFailure === null ? null : "notInGallery";
}

export function VideoOverview({ video }: { video: VideoSummary }): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const isSavingToGallery = useAppSelector((state) => selectIsSavingToGallery(state, video.id));
  const captionKey = getCaptionKey(video, isSavingToGallery);

  return (
    <View style={styles.container}>
      <VideoThumbnail
        uri={getThumbnailUri(video, fileStorage)}
        durationMs={video.durationMs}
        style={video.status === "missing" && styles.missingThumbnail}
      />
      <View style={styles.details}>
        <Text variant="subtitle" numberOfLines={2}>
          {video.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(video.createdAt)}
        </Text>
        <View style={styles.badges}>
          <Pill
            icon={Location01Icon}
            label={t("common.markerCount", { count: video.markerCount })}
          />
          {captionKey && (
            <Text
              variant="caption"
              color={captionKey === "notInGallery" ? "warningText" : "textMuted"}
            >
              {t(`library.row.${captionKey}`)}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  missingThumbnail: { opacity: opacities.disabled },
  details: { flex: 1, gap: spacing.xxs },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    marginTop: spacing.xs,
  },
});
