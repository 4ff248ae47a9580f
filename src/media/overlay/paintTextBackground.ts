import type { SkCanvas } from "@shopify/react-native-skia";

import type { Graphics } from "@/services/graphics";

type TextBackground = {
  x: number;
  y: number;
  width: number;
  height: number;
  radius: number;
  color: string;
};

/** Paints the rounded rectangle behind a text. */
export function paintTextBackground(
  { skia }: Graphics,
  canvas: SkCanvas,
  { x, y, width, height, radius, color }: TextBackground,
): void {
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  canvas.drawRRect({ rect: { x, y, width, height }, rx: radius, ry: radius }, paint);
  paint.dispose();
}
