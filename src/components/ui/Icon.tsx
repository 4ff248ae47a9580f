import { HugeiconsIcon, type IconSvgElement } from "@hugeicons/react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, iconSizes, useTheme } from "@/theme";

export type IconSource = IconSvgElement;

type IconProps = { icon: IconSource; size?: number; color?: ColorName; isFilled?: boolean };

const STROKE_WIDTH = 1.8;

/** A decorative icon. The control that contains it provides the accessible name. */
export function Icon({
  icon,
  size = iconSizes.lg,
  color = "text",
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <HugeiconsIcon
        icon={icon}
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : "none"}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
});
