import type { ReactElement } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import {
  DIGIT_WIDTH_EM,
  MAX_CONTROL_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from "@/theme";

import { Text } from "./Text";

type TimeTextProps = {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

/** Draws each digit in a cell of fixed width, so that a running time does not shift sideways. */
export function TimeText({
  text,
  variant = "captionStrong",
  color,
  "aria-label": label = text,
  style,
}: TimeTextProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const digitStyle = { width: typography[variant].fontSize * fontScale * DIGIT_WIDTH_EM };

  return (
    <View accessible aria-label={label} style={[styles.row, style]}>
      {Array.from(text, (character, index) => (
        <Text
          key={index}
          aria-hidden
          variant={variant}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={/\d/.test(character) && digitStyle}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
