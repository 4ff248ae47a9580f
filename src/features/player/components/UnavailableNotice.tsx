import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import CloudDownloadIcon from "@hugeicons/core-free-icons/CloudDownloadIcon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import VideoOffIcon from "@hugeicons/core-free-icons/VideoOffIcon";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import type { Video, VideoAvailability } from "@/domain/video";
import { useAppDispatch } from "@/store/hooks";
import { checkVideos, downloadVideo, restoreGalleryAccess } from "@/store/library/accessThunks";
import { spacing } from "@/theme";

import { useFailureToast } from "../hooks/useFailureToast";

const BADGES = {
  missing: { icon: VideoOffIcon, tone: "warning" },
  accessDenied: { icon: SquareLock02Icon, tone: "warning" },
  inCloud: { icon: CloudDownloadIcon, tone: "info" },
  playbackFailed: { icon: Alert02Icon, tone: "danger" },
} as const;

export type UnavailableNoticeProps = {
  video: Video;
  reason: Exclude<VideoAvailability, "available"> | "playbackFailed";
  onRetry: () => void;
};

/** Says why a video cannot be played, with the action that resolves it. */
export function UnavailableNotice({
  video,
  reason,
  onRetry,
}: UnavailableNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast();
  const [isDownloading, setIsDownloading] = useState(false);
  const videoId = video.id;
  // A recording that left no playable file has never had a size.
  const textKey = reason === "missing" && video.sizeBytes === 0 ? "lost" : reason;

  function requestAccess(): void {
    dispatch(restoreGalleryAccess())
      .then(() => dispatch(checkVideos([videoId])))
      .catch((error: unknown) => reportFailure(error, t("library.availability.accessFailed")));
  }

  function startDownload(): void {
    setIsDownloading(true);
    dispatch(downloadVideo(videoId))
      .finally(() => setIsDownloading(false))
      .catch((error: unknown) => reportFailure(error, t("library.availability.downloadFailed")));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <IconBadge {...BADGES[reason]} size={72} shape="circle" />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {t(`player.unavailable.${textKey}.title`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`player.unavailable.${textKey}.message`)}
        </Text>
      </View>
      {reason === "missing" && (
        <ButtonRow>
          <Button
            label={t("common.remove")}
            variant="outline"
            onPress={() => navigation.navigate("DeleteVideo", { videoId })}
          />
          <Button
            label={t("library.availability.relink")}
            onPress={() => navigation.navigate("RelinkVideo", { videoId })}
          />
        </ButtonRow>
      )}
      {reason === "accessDenied" && (
        <Button label={t("library.availability.allowAccess")} onPress={requestAccess} />
      )}
      {reason === "inCloud" && (
        <Button
          label={t("library.availability.download")}
          isBusy={isDownloading}
          onPress={startDownload}
        />
      )}
      {reason === "playbackFailed" && <Button label={t("common.retry")} onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, margin: spacing.lg, padding: spacing.xl },
  explanation: { alignItems: "center", gap: spacing.xs },
  title: { marginTop: spacing.md },
});
