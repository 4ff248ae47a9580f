import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import CameraOff01Icon from "@hugeicons/core-free-icons/CameraOff01Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import SecurityCheckIcon from "@hugeicons/core-free-icons/SecurityCheckIcon";
import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { logError } from "@/lib/logError";
import { useServices } from "@/store/hooks";
import { spacing } from "@/theme";

type RetryProps = { onRetry: () => void };

function RecorderMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen background="stage">
      <View style={styles.content}>
        <IconButton
          icon={Cancel01Icon}
          label={t("common.back")}
          variant="neutral"
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
        <EmptyState {...props} />
      </View>
    </Screen>
  );
}

/** Explains the system's permission prompts while they are shown over it. */
export function PermissionRequestMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecorderMessage
      icon={SecurityCheckIcon}
      title={t("recorder.permissionRequest.title")}
      message={t("recorder.permissionRequest.message")}
    />
  );
}

export function CameraDeniedMessage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useServices();

  function openSystemSettings(): void {
    permissions
      .openSystemSettings()
      .catch((error: unknown) => logError("openSystemSettings", error));
  }

  return (
    <RecorderMessage
      icon={CameraOff01Icon}
      title={t("recorder.cameraDenied.title")}
      message={t("recorder.cameraDenied.message")}
    >
      <Button label={t("common.openSettings")} onPress={openSystemSettings} />
      <Button
        label={t("recorder.cameraDenied.import")}
        variant="outline"
        onPress={() => navigation.navigate("ImportVideo")}
      />
    </RecorderMessage>
  );
}

export function CameraFailedMessage({ onRetry }: RetryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RecorderMessage
      icon={CameraOff01Icon}
      tone="danger"
      title={t("recorder.cameraFailed.title")}
      message={t("recorder.cameraFailed.message")}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
    </RecorderMessage>
  );
}

export function SaveFailedMessage({ onRetry }: RetryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RecorderMessage
      icon={Alert02Icon}
      tone="warning"
      title={t("recorder.saveFailed.title")}
      message={t("recorder.saveFailed.message")}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
    </RecorderMessage>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  backButton: { position: "absolute", top: spacing.sm, left: spacing.lg, zIndex: 1 },
});
