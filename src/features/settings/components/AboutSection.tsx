import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/store/hooks";
import { spacing } from "@/theme";

import { SettingsSection } from "./SettingsSection";
import { TextRow } from "./TextRow";

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().device;

  return (
    <SettingsSection icon={InformationCircleIcon} title={t("settings.about.title")}>
      <View style={styles.appRow}>
        <Logo size={44} />
        <View style={styles.appLabels}>
          <Text variant="subtitle">{t("common.appName")}</Text>
          <Text variant="caption" color="textMuted">
            {t("settings.about.version", { version: appVersion })}
          </Text>
        </View>
      </View>
      <TextRow title={t("settings.about.privacyTitle")} body={t("settings.about.privacy")} />
      <TextRow title={t("settings.about.backupsTitle")} body={t("settings.about.backups")} />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  appRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  appLabels: { flex: 1 },
});
