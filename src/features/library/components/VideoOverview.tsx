import Location01Icon from "@hugeicons/core-free-icons/Location01Icon";
import VideoOffIcon from "@hugeicons/core-free-icons/VideoOffIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { VideoThumbnail } from "@/components/media/VideoThumbnail";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import type { VideoSummary } from "@/domain/video";
import { formatDateTime } from "@/i18n/formatters";
import { useAppSelector, useServices } from "@/store/hooks";
import { selectIsSavingToGallery } from "@/store/videos/videoFilesSlice";
import { getThumbnailUri } from "@/store/videos/videoUris";
import { createThemedStyles, iconSizes, spacing } from "@/theme";

type CaptionKey = "savingToGallery" | "notInGallery" | "recovered" | "imported" | "received";

function getCaptionKey(video: VideoSummary, isSavingToGallery: boolean): CaptionKey | null {
  if (isSavingToGallery) return "savingToGallery";
  if (video.origin !== "recorded") return video.origin;
  if (video.status === "missing") return null;
  if (video.gallerySaveFailure !== null) return "notInGallery";
  return video.stopReason === "crash" ? "recovered" : null;
}

export function VideoOverview({ video }: { video: VideoSummary }): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const isSavingToGallery = useAppSelector((state) => selectIsSavingToGallery(state, video.id));
  const styles = useStyles();
  const isMissing = video.status === "missing";
  const captionKey = getCaptionKey(video, isSavingToGallery);

  return (
    <View style={styles.container}>
      <VideoThumbnail
        uri={getThumbnailUri(video, fileStorage)}
        placeholderIcon={isMissing ? VideoOffIcon : undefined}
        durationMs={isMissing ? undefined : video.durationMs}
      >
        {isMissing && (
          <View style={styles.missingOverlay}>
            <Icon icon={VideoOffIcon} size={iconSizes.xl} color="onStage" />
          </View>
        )}
      </VideoThumbnail>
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

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  missingOverlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.stagePill,
  },
  details: { flex: 1, gap: spacing.xxs },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    marginTop: spacing.xs,
  },
}));
