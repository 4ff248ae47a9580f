import type { SkCanvas } from "@shopify/react-native-skia";

import type { Size } from "@/domain/videoViewport";
import type { Graphics } from "@/services/graphics";
import { stageColors } from "@/theme/palette";

import { layOutText, type TextLayout } from "./layOutText";
import { paintTextBackground } from "./paintTextBackground";

/** `fontSizeRatio` is a fraction of the frame's shorter side. */
const LANDSCAPE_STYLE = { fontSizeRatio: 0.054, maxLineCount: 2 };
const PORTRAIT_STYLE = { fontSizeRatio: 0.046, maxLineCount: 3 };

// Multiples of the font size.
const MARGIN_FACTOR = 0.8;
const HORIZONTAL_PADDING_FACTOR = 0.8;
const VERTICAL_PADDING_FACTOR = 0.35;
const RADIUS_FACTOR = 0.55;

function getCaptionLayout({ width, height }: Size): TextLayout {
  const { fontSizeRatio, maxLineCount } = height > width ? PORTRAIT_STYLE : LANDSCAPE_STYLE;
  const fontSize = Math.min(width, height) * fontSizeRatio;
  const inset = fontSize * (MARGIN_FACTOR + HORIZONTAL_PADDING_FACTOR);
  return { fontSize, color: stageColors.onStage, width: width - 2 * inset, maxLineCount };
}

/** Returns whether `paintCaption` would end `text` with an ellipsis. */
export function isCaptionTruncated(graphics: Graphics, text: string, frame: Size): boolean {
  // Skia does not report an overflow, so the text is laid out with one more line.
  const layout = getCaptionLayout(frame);
  const paragraph = layOutText(graphics, text, {
    ...layout,
    maxLineCount: layout.maxLineCount + 1,
  });
  const lineCount = paragraph.getLineMetrics().length;
  paragraph.dispose();
  return lineCount > layout.maxLineCount;
}

/** Paints `text` on a dark background at the top of the frame, clear of the dancers' feet. */
export function paintCaption(
  graphics: Graphics,
  canvas: SkCanvas,
  text: string,
  frame: Size,
): void {
  const layout = getCaptionLayout(frame);
  const paragraph = layOutText(graphics, text, layout);
  const margin = layout.fontSize * MARGIN_FACTOR;
  const verticalPadding = layout.fontSize * VERTICAL_PADDING_FACTOR;
  const backgroundWidth =
    paragraph.getLongestLine() + 2 * layout.fontSize * HORIZONTAL_PADDING_FACTOR;

  paintTextBackground(graphics, canvas, {
    x: (frame.width - backgroundWidth) / 2,
    y: margin,
    width: backgroundWidth,
    height: paragraph.getHeight() + 2 * verticalPadding,
    radius: layout.fontSize * RADIUS_FACTOR,
    color: stageColors.stagePanel,
  });
  paragraph.paint(canvas, (frame.width - layout.width) / 2, margin + verticalPadding);
  paragraph.dispose();
}
