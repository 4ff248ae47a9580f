import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radii, sizes, useTheme, type ColorName } from "@/theme";

import { getHitSlop } from "./getHitSlop";
import { getToggleProps } from "./getToggleProps";
import { Icon, type IconSource } from "./Icon";
import { ScalePressable, type ScalePressableProps } from "./ScalePressable";
import { TONE_COLORS } from "./tones";

type IconButtonVariant = "plain" | "neutral" | "overVideo" | "marker";

type IconButtonProps = Omit<ScalePressableProps, "children" | "aria-label"> & {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  variant?: IconButtonVariant;
  size?: number;
  iconSize?: number;
  color?: ColorName;
  /** Defined only for a toggle. */
  isSelected?: boolean;
};

type VariantColors = { foreground: ColorName; background?: ColorName };

const VARIANT_COLORS: Record<IconButtonVariant, VariantColors> = {
  plain: { foreground: "text" },
  neutral: { foreground: "text", background: "controlFill" },
  overVideo: { foreground: "onStage", background: "stagePill" },
  marker: { foreground: "onMarker", background: "marker" },
};

function getVariantColors(variant: IconButtonVariant, isSelected = false): VariantColors {
  if (!isSelected) return VARIANT_COLORS[variant];
  return variant === "overVideo"
    ? { foreground: "stageSolid", background: "onStage" }
    : TONE_COLORS.primary;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  size = sizes.touchTarget,
  iconSize,
  color,
  isSelected,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = getVariantColors(variant, isSelected);

  return (
    <ScalePressable
      aria-label={label}
      hitSlop={getHitSlop(size)}
      {...getToggleProps(isSelected)}
      {...pressableProps}
      style={[
        styles.button,
        variant === "marker" && styles.marker,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon} size={iconSize} color={color ?? foreground} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  marker: { borderRadius: radii.lg },
});
