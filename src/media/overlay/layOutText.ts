import type { SkParagraph, TextAlign } from "@shopify/react-native-skia";

import { OVERLAY_FONT_FAMILY, type Graphics } from "@/services/graphics";

// Importing the enum's value would load the native Skia module.
const TEXT_ALIGN_CENTER: TextAlign.Center = 2;

const LINE_HEIGHT_FACTOR = 1.35;

export type TextLayout = { fontSize: number; color: string; width: number; maxLineCount: number };

/** Returns `text` centered in `width`, with an ellipsis if it overflows. The caller disposes it. */
export function layOutText(
  { skia, fontProvider }: Graphics,
  text: string,
  { fontSize, color, width, maxLineCount }: TextLayout,
): SkParagraph {
  // The native builder has no `dispose` method, although its type declares one.
  const paragraph = skia.ParagraphBuilder.Make(
    { textAlign: TEXT_ALIGN_CENTER, maxLines: maxLineCount, ellipsis: "…" },
    fontProvider,
  )
    .pushStyle({
      color: skia.Color(color),
      fontFamilies: [OVERLAY_FONT_FAMILY],
      fontSize,
      heightMultiplier: LINE_HEIGHT_FACTOR,
      halfLeading: true,
    })
    .addText(text)
    .build();
  paragraph.layout(width);
  return paragraph;
}
