import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";

import { darkColors, lightColors, type ThemeColors } from "./palette";
import { useTheme } from "./ThemeProvider";

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds a style sheet for each scheme once, and returns a hook that selects the current one. */
export function createThemedStyles<const Styles extends NamedStyles>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Readonly<Styles> {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
