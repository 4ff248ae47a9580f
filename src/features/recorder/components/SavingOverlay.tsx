import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { createThemedStyles, spacing, useTheme } from "@/theme";

import { StagePanel } from "./StagePanel";

export function SavingOverlay(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.overlay}>
      <StagePanel accessible aria-live="polite" aria-busy style={styles.panel}>
        <ActivityIndicator size="large" color={colors.primary} style={styles.spinner} />
        <Text variant="titleSmall" color="onStage" align="center">
          {t("recorder.saving.title")}
        </Text>
        <Text variant="bodySmall" color="onStageMuted" align="center">
          {t("recorder.saving.message")}
        </Text>
      </StagePanel>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  panel: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingVertical: spacing.xl },
  spinner: { marginBottom: spacing.md },
}));
