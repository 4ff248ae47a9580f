import type { Skia, SkTypefaceFontProvider } from "@shopify/react-native-skia";

export const OVERLAY_FONT_FAMILY = "Poppins";

export type Graphics = {
  skia: typeof Skia;
  /** Holds Poppins SemiBold under `OVERLAY_FONT_FAMILY`. */
  fontProvider: SkTypefaceFontProvider;
};
