import type { SharePayload, SharingOptions } from "expo-sharing";

import { getDiskFile, toPath } from "./disk";
import { linking } from "./expoLinking";
import { createMockState, IS_IOS } from "./mockSupport";

const IOS_EXTENSIONS_BY_TYPE: Record<string, string> = {
  "app.floornote.package": ".floornote",
  "application/zip": ".zip",
  "video/mp4": ".mp4",
};

/** A file as the receiving app gets it. */
type SharedFile = { name: string; bytes: Uint8Array; options: SharingOptions };

export const shareSheet = createMockState(() => ({
  sharedFiles: new Array<SharedFile>(),
  receivedPayloads: new Array<SharePayload>(),
}));

/** Delivers an Android SEND intent, which a running app sees as a URL of its own scheme. */
export function deliverSendIntent(uri: string): void {
  shareSheet.receivedPayloads = [{ value: uri, shareType: "file" }];
  linking.urlEvents.emit({ url: "floornote://expo-sharing" });
}

export async function shareAsync(uri: string, options: SharingOptions): Promise<void> {
  const fileName = toPath(uri).replace(/.*\//, "");
  const extension = IOS_EXTENSIONS_BY_TYPE[options.UTI ?? options.mimeType ?? ""] ?? "";
  const name = IS_IOS && !fileName.endsWith(extension) ? fileName + extension : fileName;
  shareSheet.sharedFiles.push({ name, bytes: getDiskFile(uri).bytes, options });
}

function assertCanReceive(): void {
  if (IS_IOS) throw new Error("Failed to resolve the app group id of the share extension");
}

export function getSharedPayloads(): SharePayload[] {
  assertCanReceive();
  return shareSheet.receivedPayloads;
}

export function clearSharedPayloads(): void {
  assertCanReceive();
  shareSheet.receivedPayloads = [];
}
