import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { type ColorName, radii, sizes, spacing, useTheme } from "@/theme";

import { Icon, type IconSource } from "./Icon";
import { Text } from "./Text";
import { TONE_COLORS, type ColorPair, type Tone } from "./tones";

type PillTone = Tone | "marker" | "overVideo";

type PillProps = {
  label: string;
  icon?: IconSource;
  iconColor?: ColorName;
  tone?: PillTone;
  size?: "small" | "medium";
  style?: StyleProp<ViewStyle>;
};

const PILL_COLORS: Record<PillTone, ColorPair> = {
  ...TONE_COLORS,
  marker: { background: "marker", foreground: "onMarker" },
  overVideo: { background: "stagePill", foreground: "onStage" },
};

/** A short, non-interactive label. `Chip` is the pressable counterpart. */
export function Pill({
  label,
  icon,
  iconColor,
  tone = "primary",
  size = "small",
  style,
}: PillProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = PILL_COLORS[tone];
  const isSmall = size === "small";

  return (
    <View style={[styles.pill, styles[size], { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={isSmall ? 13 : 16} color={iconColor ?? foreground} />}
      <Text
        variant={isSmall ? "captionStrong" : "label"}
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  small: { minHeight: 22, gap: spacing.xs, paddingHorizontal: spacing.sm },
  medium: { minHeight: sizes.smallControl, gap: 6, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
