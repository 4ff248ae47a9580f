import type { OverlayContent } from "@/domain/burnPlan";
import type { Size } from "@/domain/videoViewport";
import type { Graphics } from "@/services/graphics";

import { paintCaption } from "./paintCaption";
import { paintDrawing } from "./paintDrawing";
import { renderImage } from "./renderImage";

/** Returns a PNG of the size of `frame` that is transparent outside the drawing and the caption. */
export function renderOverlay(
  graphics: Graphics,
  { text, drawing }: OverlayContent,
  frame: Size,
): Uint8Array {
  const image = renderImage(graphics, frame, (canvas) => {
    paintDrawing(graphics, canvas, drawing, frame);
    paintCaption(graphics, canvas, text, frame);
  });
  const pngBytes = image.encodeToBytes();
  image.dispose();
  return pngBytes;
}
