import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import CloudIcon from "@hugeicons/core-free-icons/CloudIcon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MissingVideoButtons } from "@/components/media/MissingVideoButtons";
import { AsyncButton } from "@/components/ui/AsyncButton";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useFailureToast } from "@/components/ui/useFailureToast";
import type { VideoAvailability } from "@/domain/video";
import { useAppDispatch } from "@/store/hooks";
import { downloadVideo, restoreGalleryAccess } from "@/store/library/accessThunks";
import { createThemedStyles, iconSizes, spacing } from "@/theme";

const APPEARANCES = {
  missing: { icon: Alert02Icon, color: "warningText" },
  accessDenied: { icon: SquareLock02Icon, color: "warningText" },
  inCloud: { icon: CloudIcon, color: "infoText" },
} as const;

type AvailabilityNoticeProps = {
  videoId: string;
  availability: Exclude<VideoAvailability, "available">;
};

export function AvailabilityNotice({
  videoId,
  availability,
}: AvailabilityNoticeProps): ReactElement {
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
  const styles = useStyles();
  const { icon, color } = APPEARANCES[availability];

  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <Icon icon={icon} color={color} size={iconSizes.md} />
        <Text variant="bodySmall" color={color} style={styles.message}>
          {t(`library.availability.${availability}`)}
        </Text>
      </View>
      {availability === "missing" && <MissingVideoButtons videoId={videoId} isCompact />}
      {availability === "accessDenied" && (
        <AsyncButton
          label={t("library.availability.allowAccess")}
          variant="tinted"
          size="medium"
          onPress={() => dispatch(restoreGalleryAccess())}
          onError={reportAccessFailure}
        />
      )}
      {availability === "inCloud" && (
        <AsyncButton
          label={t("library.availability.download")}
          variant="tinted"
          size="medium"
          onPress={() => dispatch(downloadVideo(videoId))}
          onError={reportDownloadFailure}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    gap: spacing.md,
    padding: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  message: { flex: 1 },
}));
