import type { ReactElement } from "react";

import { getToggleProps } from "@/components/ui/getToggleProps";
import { Icon, type IconSource } from "@/components/ui/Icon";
import { ScalePressable, type ScalePressableProps } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { type ColorName, createThemedStyles, radii, sizes, spacing } from "@/theme";

const ICON_SIZE = 22;

type CaptionedButtonProps = Omit<ScalePressableProps, "children"> & {
  /** An icon, or a short value such as "1×". */
  icon: IconSource | string;
  caption: string;
  color?: ColorName;
  /** Makes the button a toggle. */
  isSelected?: boolean;
};

export function CaptionedButton({
  icon,
  caption,
  color = "textSecondary",
  isSelected,
  style,
  ...pressableProps
}: CaptionedButtonProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected ? "primary" : color;

  return (
    <ScalePressable
      aria-label={caption}
      haptic="selection"
      style={[styles.button, isSelected && styles.selected, style]}
      {...getToggleProps(isSelected)}
      {...pressableProps}
    >
      {typeof icon === "string" ? (
        <Text variant="button" style={styles.value} color={contentColor} numberOfLines={1}>
          {icon}
        </Text>
      ) : (
        <Icon icon={icon} size={ICON_SIZE} color={contentColor} />
      )}
      <Text variant="micro" color={contentColor} numberOfLines={1}>
        {caption}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    minWidth: sizes.control,
    minHeight: sizes.control,
    borderRadius: radii.md,
  },
  value: { minHeight: ICON_SIZE },
  selected: { backgroundColor: colors.primaryTint },
}));
