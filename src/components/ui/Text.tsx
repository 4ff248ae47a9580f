import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import {
  MAX_CONTROL_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from "@/theme";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center";
};

const CONTROL_VARIANTS: readonly TextVariant[] = ["button", "label", "captionStrong", "micro"];

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        CONTROL_VARIANTS.includes(variant) ? MAX_CONTROL_FONT_SCALE : undefined
      }
      {...textProps}
      style={[typography[variant], { color: colors[color] }, align && { textAlign: align }, style]}
    />
  );
}
