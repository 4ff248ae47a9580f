import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import FilterIcon from "@hugeicons/core-free-icons/FilterIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from "@/theme";

import { useReview } from "../hooks/useReview";

const PILL_HEIGHT = 30;

/** Shows that a student filter is on, and clears it when pressed. */
export function FilterPill({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { student, selectStudent } = useReview().filter;
  if (!student) return null;

  return (
    <ScalePressable
      aria-label={t("player.filter.clear", { name: student.name })}
      haptic="selection"
      hitSlop={(sizes.touchTarget - PILL_HEIGHT) / 2}
      style={[styles.pill, style]}
      onPress={() => selectStudent(null)}
    >
      <Icon icon={FilterIcon} size={14} color="onPrimary" />
      <Text
        variant="label"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {t("player.filter.active", { name: student.name })}
      </Text>
      <Icon icon={Cancel01Icon} size={14} color="onPrimary" />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.sm,
    height: PILL_HEIGHT,
    maxWidth: 240,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  label: { flexShrink: 1 },
}));
