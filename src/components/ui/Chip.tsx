import type { ReactElement } from "react";

import { createThemedStyles, iconSizes, radii, sizes, spacing } from "@/theme";

import { getHitSlop } from "./getHitSlop";
import { getToggleProps } from "./getToggleProps";
import { Icon, type IconSource } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

type ChipProps = {
  label: string;
  /** Follows `label`, and stays whole when `label` is truncated. */
  count?: number;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconSource;
  "aria-label"?: string;
};

const CHIP_HEIGHT = 36;

export function Chip({
  label,
  count,
  onPress,
  isSelected,
  icon,
  "aria-label": accessibleName = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const foreground = isSelected ? "onPrimary" : "text";

  return (
    <ScalePressable
      aria-label={accessibleName}
      {...getToggleProps(isSelected)}
      haptic="selection"
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={iconSizes.sm} color={foreground} />}
      <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text
          variant="bodySmall"
          color={isSelected ? foreground : "textMuted"}
          style={styles.count}
        >
          {count}
        </Text>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: 220,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  count: { marginLeft: spacing.xxs },
}));
