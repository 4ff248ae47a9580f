import type { Theme } from "@react-navigation/native";

import { colorsByScheme, type ColorScheme } from "./palette";
import { fontFamilies } from "./typography";

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = colorsByScheme[scheme];
  return {
    dark: scheme === "dark",
    colors: {
      primary: colors.primary,
      background: colors.screen,
      card: colors.tabBar,
      text: colors.text,
      border: colors.cardBorder,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: "normal" },
      medium: { fontFamily: fontFamilies.semiBold, fontWeight: "normal" },
      bold: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
      heavy: { fontFamily: fontFamilies.extraBold, fontWeight: "normal" },
    },
  };
}
