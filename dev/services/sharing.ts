import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { Asset } from "expo-asset";
import { setStringAsync } from "expo-clipboard";

import type { SharedFileType, Sharing } from "@/services/sharing";

import { downloadFile } from "../browser/fileDialogs";
import { getFileName, readBlob, writeBlob } from "../browser/fileStore";
import { isInsidePhoneFrame } from "../browser/hostWindow";
import { renderPdf } from "../browser/pdf";
import { throwIfExportShouldFail } from "../simulator/faults";
import { phone } from "../simulator/phone";

const MIME_TYPES: Record<SharedFileType, string> = {
  video: "video/mp4",
  package: "application/octet-stream",
  pdf: "application/pdf",
  srt: "application/x-subrip",
  vtt: "text/vtt",
  csv: "text/csv",
};

async function readAssetAsBase64(assetModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

export const sharing: Sharing = {
  async copyText(clipboardText) {
    await setStringAsync(clipboardText);
    phone.setState({ clipboardText });
  },

  /** Lists the file in the simulator panel, or downloads it in a window without the panel. */
  async shareFile(fileUri, type) {
    const file = new File([await readBlob(fileUri)], getFileName(fileUri), {
      type: MIME_TYPES[type],
    });
    const { lastShare } = phone.getState();
    if (lastShare) URL.revokeObjectURL(lastShare.objectUrl);

    const objectUrl = URL.createObjectURL(file);
    phone.setState({ lastShare: { file, objectUrl } });
    if (!isInsidePhoneFrame) downloadFile(objectUrl, file.name);
  },

  async printToPdf(html, outputUri) {
    throwIfExportShouldFail();
    await writeBlob(outputUri, await renderPdf(html));
  },

  loadReportFonts: async () => ({
    regular: await readAssetAsBase64(Poppins_400Regular),
    semiBold: await readAssetAsBase64(Poppins_600SemiBold),
  }),
};
