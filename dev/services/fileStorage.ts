import type { TaskOptions } from "@/services/common";
import type { FileStorage, ReadableFile, WritableFile } from "@/services/fileStorage";
import { throwIfAborted } from "@/services/ServiceError";

import {
  buildFileUri,
  deleteEntry,
  findBlob,
  listFiles,
  readBlob,
  writeBlob,
} from "../browser/fileStore";
import { throwIfExportShouldFail, throwIfStorageFull, waitForStorage } from "../simulator/faults";
import { phone } from "../simulator/phone";
import { updateCrc32 } from "./crc32";

const CHECKSUM_BLOCK_BYTES = 1 << 20;

async function openForReading(uri: string): Promise<ReadableFile> {
  const blob = await readBlob(uri);
  return {
    sizeBytes: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => Promise.resolve(),
  };
}

async function openForWriting(uri: string): Promise<WritableFile> {
  await waitForStorage();
  if (uri.endsWith(".floornote")) throwIfExportShouldFail();

  let content = new Blob();
  await writeBlob(uri, content);
  return {
    write: (bytes) =>
      new Promise((resolve) => {
        throwIfStorageFull(content.size + bytes.length);
        content = new Blob([content, bytes.slice()]);
        resolve();
      }),
    close: () => writeBlob(uri, content),
  };
}

async function computeCrc32(uri: string, options: TaskOptions = {}): Promise<number> {
  const file = await openForReading(uri);
  let checksum = 0;
  for (let offset = 0; offset < file.sizeBytes; offset += CHECKSUM_BLOCK_BYTES) {
    throwIfAborted(options.signal);
    const bytes = await file.read(offset, CHECKSUM_BLOCK_BYTES);
    checksum = updateCrc32(checksum, bytes);
    options.onProgress?.((offset + bytes.length) / file.sizeBytes);
  }
  return checksum;
}

export const fileStorage: FileStorage = {
  getDocumentUri: (relativePath) => buildFileUri("documents", relativePath),
  getCacheUri: (relativePath) => buildFileUri("cache", relativePath),
  getFreeBytes: () => phone.getState().freeBytes,
  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,
  listFiles,
  openForReading,
  computeCrc32,
  openForWriting,
  async writeFile(uri, content) {
    const blob = new Blob([content.slice()]);
    throwIfStorageFull(blob.size);
    await writeBlob(uri, blob);
  },
  async moveFile(sourceUri, destinationUri) {
    await waitForStorage();
    await writeBlob(destinationUri, await readBlob(sourceUri));
    await deleteEntry(sourceUri);
  },
  deleteEntry,
};
