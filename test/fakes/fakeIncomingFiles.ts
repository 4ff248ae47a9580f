import { randomUUID } from "node:crypto";

import { createEmitter } from "@/lib/emitter";
import type { IncomingFiles } from "@/services/incomingFiles";
import { ServiceError } from "@/services/ServiceError";

import type { FakeFileStorage } from "./fakeFileStorage";

export function createFakeIncomingFiles(fileStorage: FakeFileStorage) {
  const deliveries = createEmitter<string>();
  let launchUri: string | null = null;
  let nextPickedUri: string | null = null;

  function copyToInbox(bytes: Uint8Array) {
    const uri = fileStorage.getDocumentUri(`Inbox/${randomUUID()}`);
    fileStorage.setBytes(uri, bytes);
    return uri;
  }

  const incomingFiles: IncomingFiles = {
    subscribe(listener) {
      if (launchUri !== null) listener(launchUri);
      launchUri = null;
      return deliveries.subscribe(listener);
    },
    async pickFile() {
      const uri = nextPickedUri;
      nextPickedUri = null;
      return uri;
    },
    open: (uri) =>
      fileStorage.openForReading(uri).catch((cause: unknown) => {
        throw new ServiceError("sourceUnavailable", `cannot open ${uri}`, { cause });
      }),
    release: (uri) => fileStorage.deleteEntry(uri),
  };

  return {
    ...incomingFiles,
    /** Opens a file in the running app and returns its URI. */
    deliverFile: (bytes: Uint8Array) => {
      const uri = copyToInbox(bytes);
      deliveries.emit(uri);
      return uri;
    },
    deliverUri: deliveries.emit,
    setLaunchFile: (bytes: Uint8Array) => {
      launchUri = copyToInbox(bytes);
    },
    setNextPickedFile: (bytes: Uint8Array) => {
      nextPickedUri = copyToInbox(bytes);
    },
  };
}
