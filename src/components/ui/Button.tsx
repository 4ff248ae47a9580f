import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { radii, sizes, spacing, useTheme, type ColorName } from "@/theme";

import { Icon, type IconSource } from "./Icon";
import { ScalePressable, type ScalePressableProps } from "./ScalePressable";
import { Text } from "./Text";

type ButtonVariant =
  | "filled"
  | "tinted"
  | "outline"
  | "danger"
  | "marker"
  | "neutral"
  | "text"
  | "dangerText"
  | "mutedText";

type ButtonProps = Omit<ScalePressableProps, "children"> & {
  label: string;
  variant?: ButtonVariant;
  size?: "large" | "medium";
  icon?: IconSource;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
};

type VariantColors = { foreground: ColorName; background?: ColorName; border?: ColorName };

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  filled: { foreground: "onPrimary", background: "primary" },
  tinted: { foreground: "primary", background: "primaryTint" },
  outline: { foreground: "text", border: "inputBorder" },
  danger: { foreground: "onPrimary", background: "danger" },
  marker: { foreground: "onMarker", background: "marker" },
  neutral: { foreground: "text", background: "controlFill" },
  text: { foreground: "primary" },
  dangerText: { foreground: "danger" },
  mutedText: { foreground: "textMuted" },
};

export function Button({
  label,
  variant = "filled",
  size = "large",
  icon,
  isBusy = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  const isTextOnly = !background && !border;

  return (
    <ScalePressable
      aria-label={label}
      {...pressableProps}
      aria-busy={isBusy}
      disabled={disabled === true || isBusy}
      isDimmed={disabled === true}
      style={[
        styles.button,
        styles[size],
        isTextOnly && styles.textOnly,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} />}
      <Text variant="button" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  large: { minHeight: sizes.control },
  medium: { minHeight: sizes.touchTarget },
  textOnly: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
