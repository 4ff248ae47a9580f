import { crc32 } from "node:zlib";

import type { FileStorage, ReadableFile } from "@/services/fileStorage";
import { ServiceError, throwIfAborted } from "@/services/ServiceError";

const APP_DIRECTORY_URI = "file:///app/";
const DEFAULT_CAPACITY_BYTES = 64e9;

export type FakeFileStorage = ReturnType<typeof createFakeFileStorage>;

export function openBytes(bytes: Uint8Array): ReadableFile {
  return {
    sizeBytes: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: () => Promise.resolve(),
  };
}

/** An in-memory disk. Every file, a gallery asset included, reduces its free space. */
export function createFakeFileStorage() {
  const files = new Map<string, { bytes: Uint8Array; modifiedAtMs: number }>();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;

  function getUsedBytes() {
    return [...files.values()].reduce((total, { bytes }) => total + bytes.length, 0);
  }

  function getBytes(uri: string) {
    const file = files.get(uri);
    if (!file) throw new Error(`no file exists at ${uri}`);
    return file.bytes;
  }

  function setBytes(uri: string, bytes: Uint8Array) {
    files.set(uri, { bytes, modifiedAtMs: Date.now() });
  }

  function appendBytes(uri: string, bytes: Uint8Array) {
    if (bytes.length > capacityBytes - getUsedBytes()) {
      throw new ServiceError("storageFull", `no space for ${bytes.length} bytes in ${uri}`);
    }
    setBytes(uri, new Uint8Array(Buffer.concat([getBytes(uri), bytes])));
  }

  const fileStorage: FileStorage = {
    getDocumentUri: (relativePath) => `${APP_DIRECTORY_URI}documents/${relativePath}`,
    getCacheUri: (relativePath) => `${APP_DIRECTORY_URI}cache/${relativePath}`,
    getFreeBytes: () => capacityBytes - getUsedBytes(),
    getFileSize: async (uri) => files.get(uri)?.bytes.length ?? null,
    listFiles: async (directoryUri) =>
      [...files]
        .filter(([uri]) => uri.slice(0, uri.lastIndexOf("/")) === directoryUri)
        .map(([uri, { bytes, modifiedAtMs }]) => ({
          uri,
          name: uri.slice(directoryUri.length + 1),
          sizeBytes: bytes.length,
          modifiedAtMs,
        })),
    openForReading: async (uri) => openBytes(getBytes(uri)),
    async computeCrc32(uri, options) {
      throwIfAborted(options?.signal);
      options?.onProgress?.(1);
      return crc32(Buffer.from(getBytes(uri)));
    },
    async openForWriting(uri) {
      setBytes(uri, new Uint8Array());
      return { write: async (bytes) => appendBytes(uri, bytes), close: () => Promise.resolve() };
    },
    async writeFile(uri, content) {
      setBytes(uri, new Uint8Array());
      appendBytes(uri, Buffer.from(content));
    },
    async moveFile(sourceUri, destinationUri) {
      const bytes = getBytes(sourceUri);
      files.delete(sourceUri);
      setBytes(destinationUri, bytes);
    },
    async deleteEntry(entryUri) {
      for (const uri of files.keys()) {
        if (uri === entryUri || uri.startsWith(`${entryUri}/`)) files.delete(uri);
      }
    },
  };

  return {
    ...fileStorage,
    getBytes,
    /** Creates a file regardless of the free space. */
    setBytes,
    setFreeBytes: (freeBytes: number) => {
      capacityBytes = getUsedBytes() + freeBytes;
    },
    /** Lists the URIs of all files in the documents and cache directories. */
    listAppFiles: () => [...files.keys()].filter((uri) => uri.startsWith(APP_DIRECTORY_URI)),
  };
}
