import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import Video01Icon from "@hugeicons/core-free-icons/Video01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { createThemedStyles, iconSizes, radii, spacing } from "@/theme";

const MARKER_OFFSETS = ["12%", "60%", "83%"] as const;

export function EmptyLibraryIllustration(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.frame}>
        <View style={styles.cameraBadge}>
          <Icon icon={Video01Icon} size={32} color="primary" />
        </View>
        <View style={styles.track}>
          {MARKER_OFFSETS.map((left) => (
            <View key={left} style={[styles.marker, { left }]} />
          ))}
        </View>
      </View>
      <View style={styles.speechBubble}>
        <Icon icon={Mic01Icon} size={iconSizes.sm} color="onPrimary" />
        <Text variant="label" color="onPrimary" allowFontScaling={false}>
          {t("library.empty.phrase")}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: "center", paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
  frame: {
    width: 232,
    height: 148,
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    borderRadius: radii.xl,
    backgroundColor: colors.primaryTint,
  },
  cameraBadge: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.card },
  track: {
    height: 4,
    alignSelf: "stretch",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  marker: {
    position: "absolute",
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.recordCard,
    backgroundColor: colors.marker,
  },
  speechBubble: {
    position: "absolute",
    top: 0,
    right: 0,
    height: 38,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
}));
