import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import CloudIcon from "@hugeicons/core-free-icons/CloudIcon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/ToastProvider";
import type { VideoAvailability } from "@/domain/video";
import { logError } from "@/lib/logError";
import { useAppDispatch } from "@/store/hooks";
import { downloadVideo, restoreGalleryAccess } from "@/store/library/accessThunks";
import type { AppThunk } from "@/store/types";
import { createThemedStyles, spacing } from "@/theme";

const APPEARANCES = {
  missing: { icon: Alert02Icon, color: "warningText" },
  accessDenied: { icon: SquareLock02Icon, color: "warningText" },
  inCloud: { icon: CloudIcon, color: "infoText" },
} as const;

type AvailabilityNoticeProps = {
  videoId: string;
  availability: Exclude<VideoAvailability, "available">;
};

type RecoveryButtonProps = {
  label: string;
  thunk: AppThunk<Promise<void>>;
  failureMessage: string;
};

function RecoveryButton({ label, thunk, failureMessage }: RecoveryButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function runThunk(): Promise<void> {
    setIsBusy(true);
    try {
      await dispatch(thunk);
    } catch (error) {
      logError("RecoveryButton", error);
      showToast({ message: failureMessage, tone: "error" });
    }
    setIsBusy(false);
  }

  return (
    <Button
      label={label}
      variant="tinted"
      size="medium"
      isBusy={isBusy}
      onPress={() => void runThunk()}
    />
  );
}

export function AvailabilityNotice({
  videoId,
  availability,
}: AvailabilityNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { icon, color } = APPEARANCES[availability];

  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <Icon icon={icon} color={color} size={18} />
        <Text variant="bodySmall" color={color} style={styles.message}>
          {t(`library.availability.${availability}`)}
        </Text>
      </View>
      {availability === "missing" && (
        <ButtonRow>
          <Button
            label={t("common.remove")}
            variant="outline"
            size="medium"
            onPress={() => navigation.navigate("DeleteVideo", { videoId })}
          />
          <Button
            label={t("library.availability.relink")}
            variant="tinted"
            size="medium"
            onPress={() => navigation.navigate("RelinkVideo", { videoId })}
          />
        </ButtonRow>
      )}
      {availability === "accessDenied" && (
        <RecoveryButton
          label={t("library.availability.allowAccess")}
          thunk={restoreGalleryAccess()}
          failureMessage={t("library.availability.accessFailed")}
        />
      )}
      {availability === "inCloud" && (
        <RecoveryButton
          label={t("library.availability.download")}
          thunk={downloadVideo(videoId)}
          failureMessage={t("library.availability.downloadFailed")}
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
