import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import CloudDownloadIcon from "@hugeicons/core-free-icons/CloudDownloadIcon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import VideoOffIcon from "@hugeicons/core-free-icons/VideoOffIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MissingVideoButtons } from "@/components/media/MissingVideoButtons";
import { AsyncButton } from "@/components/ui/AsyncButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { useFailureToast } from "@/components/ui/useFailureToast";
import type { Video, VideoAvailability } from "@/domain/video";
import { useAppDispatch } from "@/store/hooks";
import { checkVideos, downloadVideo, restoreGalleryAccess } from "@/store/library/accessThunks";
import { spacing } from "@/theme";

const APPEARANCES = {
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

/** Shows why a video cannot be played, with the action that resolves it. */
export function UnavailableNotice({
  video,
  reason,
  onRetry,
}: UnavailableNoticeProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportAccessFailure = useFailureToast(
    "restoreGalleryAccess",
    t("library.availability.accessFailed"),
  );
  const reportDownloadFailure = useFailureToast(
    "downloadVideo",
    t("library.availability.downloadFailed"),
  );
  const videoId = video.id;
  // A recording that left no playable file has never had a size.
  const textKey = reason === "missing" && video.sizeBytes === 0 ? "lost" : reason;

  function requestAccess(): void {
    dispatch(restoreGalleryAccess())
      .then(() => dispatch(checkVideos([videoId])))
      .catch(reportAccessFailure);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <IconBadge {...APPEARANCES[reason]} size={72} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {t(`player.unavailable.${textKey}.title`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`player.unavailable.${textKey}.message`)}
        </Text>
      </View>
      {reason === "missing" && <MissingVideoButtons videoId={videoId} />}
      {reason === "accessDenied" && (
        <Button label={t("library.availability.allowAccess")} onPress={requestAccess} />
      )}
      {reason === "inCloud" && (
        <AsyncButton
          label={t("library.availability.download")}
          onPress={() => dispatch(downloadVideo(videoId))}
          onError={reportDownloadFailure}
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
