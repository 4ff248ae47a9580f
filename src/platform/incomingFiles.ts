import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";

import { logError } from "@/lib/logError";
import type { FileStorage } from "@/services/fileStorage";
import type { IncomingFiles } from "@/services/incomingFiles";

import { createReadableFile, openReadOnlyHandle } from "./fileHandles";
import { detectStorageFull } from "./storageFull";

const COPY_DIRECTORY = "incoming";
const INBOX_DIRECTORY = "Inbox";

/** Excludes the app's own scheme, which the development client and expo-sharing use. */
const FILE_URI_PATTERN = /^(file|content):\/\//;

/** iOS copies an opened file to Documents/Inbox and a picked one to tmp/<bundle id>-Inbox. */
function isInboxCopy(uri: string): boolean {
  // The container is also reachable under /private, so its path is not always a prefix.
  const containerPath = Paths.document.parentDirectory.uri.replace("file://", "");
  return Platform.OS === "ios" && uri.includes(containerPath) && /Inbox\/[^/]+$/.test(uri);
}

/** Consumes the files of an Android SEND intent. iOS has no share extension, and would throw. */
function takeSharedUris(): string[] {
  if (Platform.OS !== "android") return [];
  const uris = getSharedPayloads().map(({ value }) => value);
  clearSharedPayloads();
  return uris;
}

function takeIncomingUris(linkingUrl: string | null): string[] {
  clearInitialURL();
  return [linkingUrl ?? "", ...takeSharedUris()].filter((uri) => FILE_URI_PATTERN.test(uri));
}

export function createIncomingFiles(fileStorage: FileStorage): IncomingFiles {
  const copyDirectoryUri = fileStorage.getCacheUri(COPY_DIRECTORY);
  const copyUrisBySourceUri = new Map<string, string>();
  let isFirstSubscription = true;

  /** An import that was ended by a crash leaves its copy, which is the size of a whole class. */
  async function deleteAbandonedCopies(launchUris: readonly string[]): Promise<void> {
    const launchFileNames = launchUris.filter(isInboxCopy).map((uri) => new File(uri).name);
    const copies = await Promise.all([
      fileStorage.listFiles(fileStorage.getDocumentUri(INBOX_DIRECTORY)),
      fileStorage.listFiles(copyDirectoryUri),
    ]);
    for (const { name, uri } of copies.flat()) {
      if (!launchFileNames.includes(name)) await fileStorage.deleteEntry(uri);
    }
  }

  async function copyToCache(sourceUri: string): Promise<string> {
    const copyUri = copyUrisBySourceUri.get(sourceUri) ?? `${copyDirectoryUri}/${randomUUID()}`;
    copyUrisBySourceUri.set(sourceUri, copyUri);
    new Directory(copyDirectoryUri).create({ idempotent: true });
    await new File(sourceUri).copy(new File(copyUri), { overwrite: true });
    return copyUri;
  }

  return {
    subscribe(listener) {
      const subscription = addEventListener("url", ({ url }) => {
        takeIncomingUris(url).forEach((uri) => listener(uri));
      });
      const launchUris = takeIncomingUris(getLinkingURL());
      if (isFirstSubscription) {
        isFirstSubscription = false;
        deleteAbandonedCopies(launchUris).catch((error: unknown) => {
          logError("deleteAbandonedCopies", error);
        });
      }
      launchUris.forEach((uri) => listener(uri));
      return () => subscription.remove();
    },
    async pickFile() {
      // No type filter: messengers save a package under any name and MIME type.
      const { result } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
      return result?.uri ?? null;
    },
    async open(uri) {
      const handle = openReadOnlyHandle(uri);
      // A content provider can serve a pipe, which has no offset.
      if (handle.offset !== null) return createReadableFile(handle);
      handle.close();
      const copyUri = await detectStorageFull(() => copyToCache(uri));
      return fileStorage.openForReading(copyUri);
    },
    async release(uri) {
      const copyUri = isInboxCopy(uri) ? uri : copyUrisBySourceUri.get(uri);
      copyUrisBySourceUri.delete(uri);
      if (copyUri) await fileStorage.deleteEntry(copyUri);
    },
  };
}
