import CameraOff01Icon from "@hugeicons/core-free-icons/CameraOff01Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import SecurityCheckIcon from "@hugeicons/core-free-icons/SecurityCheckIcon";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FailureState } from "@/components/ui/FailureState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { logError } from "@/lib/logError";
import { useServices } from "@/store/hooks";
import { spacing } from "@/theme";

type RetryProps = { onRetry: () => void };

function MessageScreen({ children }: { children: ReactNode }): ReactElement {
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
        {children}
      </View>
    </Screen>
  );
}

/** Explains the system's permission prompts while they are shown over it. */
export function PermissionRequestMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <EmptyState
        icon={SecurityCheckIcon}
        title={t("recorder.permissionRequest.title")}
        message={t("recorder.permissionRequest.message")}
      />
    </MessageScreen>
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
    <MessageScreen>
      <EmptyState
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
      </EmptyState>
    </MessageScreen>
  );
}

export function CameraFailedMessage({ onRetry }: RetryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <FailureState
        icon={CameraOff01Icon}
        title={t("recorder.cameraFailed.title")}
        message={t("recorder.cameraFailed.message")}
        onRetry={onRetry}
      />
    </MessageScreen>
  );
}

export function SaveFailedMessage({ onRetry }: RetryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <FailureState
        tone="warning"
        title={t("recorder.saveFailed.title")}
        message={t("recorder.saveFailed.message")}
        onRetry={onRetry}
      />
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  backButton: { position: "absolute", top: spacing.sm, left: spacing.lg, zIndex: 1 },
});
