import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";

import { OVERLAY_FONT_FAMILY, type Graphics } from "@/services/graphics";

import { resolveBundledFile } from "./bundledFiles";

async function initializeGraphics(): Promise<Graphics> {
  // Importing Skia installs its native bindings, which only an export needs.
  const { Skia } = await import("@shopify/react-native-skia");
  const fontFile = await resolveBundledFile(Poppins_600SemiBold);
  const fontData = Skia.Data.fromBytes(await fontFile.bytes());
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(fontData);
  if (!typeface) throw new Error(`font asset ${OVERLAY_FONT_FAMILY} is not a valid typeface`);

  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, OVERLAY_FONT_FAMILY);
  return { skia: Skia, fontProvider };
}

/** The returned function caches its result, but not a failure. */
export function createGraphicsLoader(): () => Promise<Graphics> {
  let graphics: Graphics | undefined;
  return async () => {
    graphics ??= await initializeGraphics();
    return graphics;
  };
}
