import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

import { type Graphics, OVERLAY_FONT_FAMILY } from "@/services/graphics";

export async function loadGraphics(): Promise<Graphics> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // The web build of this package reads the CanvasKit global when it is evaluated.
  const { Skia } = await import("@shopify/react-native-skia");

  const fontUri = Asset.fromModule(Poppins_600SemiBold).uri;
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(fontUri));
  if (!typeface) throw new Error(`fontUri ${fontUri} is not a font`);

  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, OVERLAY_FONT_FAMILY);
  return { skia: Skia, fontProvider };
}
