import { readFileSync } from "node:fs";

import type { CanvasKit } from "canvaskit-wasm";

import { OVERLAY_FONT_FAMILY, type Graphics } from "@/services/graphics";

type InitializeCanvasKit = () => Promise<CanvasKit>;
type SkiaWebModule = { JsiSkApi: (canvasKit: CanvasKit) => Graphics["skia"] };

const FONT_MODULE_PATH = "@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf";

let cachedGraphics: Promise<Graphics> | undefined;

async function createGraphics(): Promise<Graphics> {
  const initializeCanvasKit = jest.requireActual<InitializeCanvasKit>("canvaskit-wasm/full");
  const { JsiSkApi } = jest.requireActual<SkiaWebModule>(
    "@shopify/react-native-skia/lib/commonjs/skia/web",
  );
  const skia = JsiSkApi(await initializeCanvasKit());

  const fontBytes = new Uint8Array(readFileSync(require.resolve(FONT_MODULE_PATH)));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(fontBytes));
  if (!typeface) throw new Error(`${FONT_MODULE_PATH} is not a valid font`);

  const fontProvider = skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, OVERLAY_FONT_FAMILY);
  return { skia, fontProvider };
}

/** Loads Skia's WebAssembly build on first use, so a test that draws nothing does not compile it. */
export function loadTestGraphics(): Promise<Graphics> {
  cachedGraphics ??= createGraphics();
  return cachedGraphics;
}
