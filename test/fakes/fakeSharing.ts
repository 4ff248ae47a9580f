import type { SharedFileType } from "@/services/sharing";

import type { FakeFileStorage } from "./fakeFileStorage";

export function createFakeSharing(fileStorage: FakeFileStorage) {
  const sharing = {
    clipboardText: "",
    sharedFiles: [] as { uri: string; type: SharedFileType; bytes: Uint8Array }[],
    copyText: async (text: string) => {
      sharing.clipboardText = text;
    },
    shareFile: async (uri: string, type: SharedFileType) => {
      sharing.sharedFiles.push({ uri, type, bytes: fileStorage.getBytes(uri) });
    },
    /** Writes `html` itself, so that a test can read the report's content. */
    printToPdf: (html: string, outputUri: string) => fileStorage.writeFile(outputUri, html),
    loadReportFonts: async () => ({ regular: btoa("regular"), semiBold: btoa("semiBold") }),
  };
  return sharing;
}
