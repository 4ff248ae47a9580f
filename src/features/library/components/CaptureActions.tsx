import ImageAdd01Icon from "@hugeicons/core-free-icons/ImageAdd01Icon";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { createThemedStyles, iconSizes, MAX_CONTROL_FONT_SCALE, radii, spacing } from "@/theme";

export function CaptureActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <ScalePressable
        aria-label={t("library.record")}
        accessibilityHint={t("library.recordHint")}
        onPress={() => navigation.navigate("Recorder")}
        style={styles.recordCard}
      >
        <View style={styles.recordRing}>
          <View style={styles.recordDot} />
        </View>
        <View style={styles.recordText}>
          <Text
            variant="titleSmall"
            color="onRecordCard"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {t("library.record")}
          </Text>
          <Text
            variant="caption"
            color="onRecordCardMuted"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {t("library.recordHint")}
          </Text>
        </View>
      </ScalePressable>
      <ScalePressable onPress={() => navigation.navigate("ImportVideo")} style={styles.importCard}>
        <Icon icon={ImageAdd01Icon} size={iconSizes.xl} color="primary" />
        <Text variant="label" color="primary">
          {t("library.import")}
        </Text>
      </ScalePressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: "row", gap: spacing.sm, marginHorizontal: spacing.lg },
  recordCard: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.recordCard,
  },
  recordRing: {
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.onRecordCard,
  },
  recordDot: { width: 34, height: 34, borderRadius: radii.pill, backgroundColor: colors.recordDot },
  recordText: { flex: 1 },
  importCard: {
    minWidth: 84,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.primaryTint,
  },
}));
