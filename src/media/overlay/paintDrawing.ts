import type { PaintStyle, SkCanvas, StrokeCap, StrokeJoin } from "@shopify/react-native-skia";

import type { Drawing } from "@/domain/drawing";
import { buildDrawingGeometry, type AngleLabel } from "@/domain/drawingGeometry";
import type { Size } from "@/domain/videoViewport";
import type { Graphics } from "@/services/graphics";
import { drawingColors, stageColors } from "@/theme/palette";

import { layOutText } from "./layOutText";
import { paintTextBackground } from "./paintTextBackground";

// Importing the enums' values would load the native Skia module.
const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
const STROKE_CAP_ROUND: StrokeCap.Round = 1;
const STROKE_JOIN_ROUND: StrokeJoin.Round = 1;

type Stroke = { svgPath: string; color: string; width: number };

function paintStroke(
  { skia }: Graphics,
  canvas: SkCanvas,
  { svgPath, color, width }: Stroke,
): void {
  const path = skia.Path.MakeFromSVGString(svgPath);
  if (!path) throw new Error(`svgPath "${svgPath}" is invalid`);

  const paint = skia.Paint();
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeCap(STROKE_CAP_ROUND);
  paint.setStrokeJoin(STROKE_JOIN_ROUND);
  paint.setStrokeWidth(width);
  paint.setColor(skia.Color(color));
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

function paintAngleLabel(graphics: Graphics, canvas: SkCanvas, label: AngleLabel): void {
  const { text, color, fontSize, centerX, baselineY, background } = label;
  paintTextBackground(graphics, canvas, { ...background, color: stageColors.stagePanel });

  const paragraph = layOutText(graphics, text, {
    fontSize,
    color: drawingColors[color],
    width: background.width,
    maxLineCount: 1,
  });
  const baselineOffset = paragraph.getLineMetrics()[0]?.baseline ?? 0;
  paragraph.paint(canvas, centerX - background.width / 2, baselineY - baselineOffset);
  paragraph.dispose();
}

/** Paints `drawing` for the frame as it was filmed: exports ignore the Player's mirror. */
export function paintDrawing(
  graphics: Graphics,
  canvas: SkCanvas,
  drawing: Drawing,
  { width, height }: Size,
): void {
  const { strokes, labels, strokeWidth, outlineWidth } = buildDrawingGeometry(drawing, {
    width,
    height,
    isMirrored: false,
  });
  for (const { path: svgPath, color } of strokes) {
    paintStroke(graphics, canvas, {
      svgPath,
      color: stageColors.drawingOutline,
      width: outlineWidth,
    });
    paintStroke(graphics, canvas, { svgPath, color: drawingColors[color], width: strokeWidth });
  }
  for (const label of labels) paintAngleLabel(graphics, canvas, label);
}
