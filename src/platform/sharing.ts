import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { setStringAsync } from "expo-clipboard";
import { printToFileAsync } from "expo-print";
import { shareAsync, type SharingOptions } from "expo-sharing";
import { Platform } from "react-native";

import { PACKAGE_MIME_TYPE, PACKAGE_UTI } from "@/media/package/packageFileType";
import type { FileStorage } from "@/services/fileStorage";
import type { SharedFileType, Sharing } from "@/services/sharing";

import { resolveBundledFile } from "./bundledFiles";
import { detectStorageFull } from "./storageFull";

const A4_SIZE_PT = { width: 595, height: 842 };
/** Only iOS reads these; Android takes its margins from the document's `@page` rule. */
const PAGE_MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

const MIME_TYPES: Record<SharedFileType, string> = {
  video: "video/mp4",
  package: PACKAGE_MIME_TYPE,
  pdf: "application/pdf",
  srt: "application/x-subrip",
  vtt: "text/vtt",
  csv: "text/csv",
};

/** iOS takes the type from the extension, and appends a second one if a declared type differs. */
function getSharingOptions(type: SharedFileType): SharingOptions {
  if (Platform.OS === "android") return { mimeType: MIME_TYPES[type] };
  return type === "package" ? { UTI: PACKAGE_UTI } : {};
}

export function createSharing(fileStorage: FileStorage): Sharing {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
    shareFile: (fileUri, type) => shareAsync(fileUri, getSharingOptions(type)),
    async printToPdf(html, outputUri) {
      const { uri } = await detectStorageFull(() =>
        // Without `textZoom`, Android scales the text by the system font size.
        printToFileAsync({ html, ...A4_SIZE_PT, margins: PAGE_MARGINS_PT, textZoom: 100 }),
      );
      await fileStorage.moveFile(uri, outputUri);
    },
    async loadReportFonts() {
      const regularFile = await resolveBundledFile(Poppins_400Regular);
      const semiBoldFile = await resolveBundledFile(Poppins_600SemiBold);
      return { regular: await regularFile.base64(), semiBold: await semiBoldFile.base64() };
    },
  };
}
