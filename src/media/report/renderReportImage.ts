import type { ImageFormat } from "@shopify/react-native-skia";

import type { Drawing } from "@/domain/drawing";
import type { Graphics } from "@/services/graphics";

import { paintDrawing } from "../overlay/paintDrawing";
import { renderImage } from "../overlay/renderImage";

// Importing the enum's value would load the native Skia module.
const IMAGE_FORMAT_JPEG: ImageFormat.JPEG = 3;

const JPEG_QUALITY = 82;

/** Paints `drawing` over the encoded image `frameBytes` and returns a base64 JPEG. */
export function renderReportImage(
  graphics: Graphics,
  frameBytes: Uint8Array,
  drawing: Drawing,
): string {
  // `fromBytes` reads the whole underlying buffer, so a view has to be copied.
  const data = graphics.skia.Data.fromBytes(new Uint8Array(frameBytes));
  const frame = graphics.skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!frame) throw new Error(`frameBytes of length ${frameBytes.length} is not an image`);

  const size = { width: frame.width(), height: frame.height() };
  const image = renderImage(graphics, size, (canvas) => {
    canvas.drawImage(frame, 0, 0);
    paintDrawing(graphics, canvas, drawing, size);
  });
  const jpegBase64 = image.encodeToBase64(IMAGE_FORMAT_JPEG, JPEG_QUALITY);
  image.dispose();
  frame.dispose();
  return jpegBase64;
}
