import type { SkCanvas, SkImage } from "@shopify/react-native-skia";

import type { Size } from "@/domain/videoViewport";
import type { Graphics } from "@/services/graphics";

/** Returns what `paint` draws on a transparent CPU surface. The caller disposes the image. */
export function renderImage(
  { skia }: Graphics,
  { width, height }: Size,
  paint: (canvas: SkCanvas) => void,
): SkImage {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`cannot allocate a surface of width ${width} and height ${height}`);

  try {
    paint(surface.getCanvas());
    surface.flush();
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
