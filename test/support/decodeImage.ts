import { loadTestGraphics } from "@test/fakes/graphics";

const CHANNEL_COUNT = 4;

/** Decodes a PNG or JPEG with Skia, for assertions on its pixels. */
export async function decodeImage(bytes: Uint8Array | undefined) {
  const { skia } = await loadTestGraphics();
  const image =
    bytes && skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(new Uint8Array(bytes)));
  const pixels = image?.readPixels();
  if (!image || !pixels) throw new Error("bytes is not an image");
  const width = image.width();
  const height = image.height();
  image.dispose();

  const getRgba = (x: number, y: number) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * CHANNEL_COUNT;
    const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.subarray(
      offset,
      offset + CHANNEL_COUNT,
    );
    return { red, green, blue, alpha };
  };

  /** Returns `#rrggbb` for an opaque pixel, otherwise `#rrggbbaa`. */
  const getColor = (x: number, y: number) => {
    const { red, green, blue, alpha } = getRgba(x, y);
    const channels = alpha === 255 ? [red, green, blue] : [red, green, blue, alpha];
    return `#${Buffer.from(channels).toString("hex")}`;
  };

  const pixelValues = new Uint32Array(Uint8Array.from(pixels).buffer);

  /** Returns the bounding box of the pixels whose 32-bit value satisfies `predicate`. */
  const findBounds = (predicate: (pixelValue: number) => boolean) => {
    const bounds = { left: width, top: height, right: 0, bottom: 0 };
    pixelValues.forEach((pixelValue, index) => {
      if (!predicate(pixelValue)) return;
      const x = index % width;
      const y = (index - x) / width;
      if (x < bounds.left) bounds.left = x;
      if (x >= bounds.right) bounds.right = x + 1;
      if (y < bounds.top) bounds.top = y;
      bounds.bottom = y + 1;
    });
    return bounds;
  };

  return {
    width,
    height,
    getRgba,
    getColor,
    findPaintedBounds: () => findBounds((pixelValue) => pixelValue !== 0),
    findWhiteBounds: () => findBounds((pixelValue) => pixelValue === 0xffffffff),
  };
}
