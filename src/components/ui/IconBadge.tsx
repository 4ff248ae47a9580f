import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, useTheme } from "@/theme";

import { Icon, type IconSource } from "./Icon";
import { TONE_COLORS, type Tone } from "./tones";

type IconBadgeProps = { icon: IconSource; size?: number; shape?: "circle" | "square"; tone?: Tone };

const MIN_ICON_SIZE = 18;
const SQUARE_RADIUS_RATIO = 0.28;

export function IconBadge({
  icon,
  size = 44,
  shape = "circle",
  tone = "primary",
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const borderRadius = shape === "circle" ? radii.pill : size * SQUARE_RADIUS_RATIO;

  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={Math.max(size / 2, MIN_ICON_SIZE)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
