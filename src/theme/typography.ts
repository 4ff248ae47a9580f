import type { TextStyle } from "react-native";

/** Each weight is its own family: on Android, adding `fontWeight` selects the system font. */
export const fontFamilies = {
  regular: "Poppins_400Regular",
  semiBold: "Poppins_600SemiBold",
  bold: "Poppins_700Bold",
  extraBold: "Poppins_800ExtraBold",
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.3 },
  titleLarge: { fontFamily: bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.2 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.1 },
  titleSmall: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  note: { fontFamily: semiBold, fontSize: 16, lineHeight: 24 },
  subtitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 22 },
  bodySmall: { fontFamily: regular, fontSize: 13, lineHeight: 20 },
  button: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: semiBold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest system font scale that the label of a control follows. */
export const MAX_CONTROL_FONT_SCALE = 1.35;

/** The width of the widest Poppins digit. The font has no tabular figures. */
export const DIGIT_WIDTH_EM = 0.67;
