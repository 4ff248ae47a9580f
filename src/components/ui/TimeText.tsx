import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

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
};

/** Draws each digit in a cell of fixed width, so that a running time does not shift sideways. */
export function TimeText({
  text,
  variant = "captionStrong",
  color,
  "aria-label": label = text,
}: TimeTextProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const digitStyle = { width: typography[variant].fontSize * fontScale * DIGIT_WIDTH_EM };

  return (
    <View accessible aria-label={label} style={styles.row}>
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
