import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { TaskOptions } from "@/services/common";
import type { FileEntry, FileStorage, WritableFile } from "@/services/fileStorage";
import { throwIfAborted } from "@/services/ServiceError";
import { FileSupport } from "@modules/floornote-native";

import { createReadableFile, createWritableFile, openReadOnlyHandle } from "./fileHandles";
import { detectStorageFull } from "./storageFull";

const CHECKSUM_RANGE_BYTES = 32 * 1024 * 1024;

/**
 * Percent-encodes everything but letters, digits and `-_.()`. `Paths.join` leaves "[" and "|",
 * which Android's URI parser rejects, and "'", which hides the extension from its MIME type lookup.
 */
function encodePathSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function resolveUri(root: Directory, relativePath: string): string {
  return root.uri + relativePath.split("/").map(encodePathSegment).join("/");
}

async function createParentDirectory(fileUri: string): Promise<void> {
  // `File.parentDirectory` would undo the encoding of `encodePathSegment`.
  const directoryUri = fileUri.slice(0, fileUri.lastIndexOf("/") + 1);
  new Directory(directoryUri).create({ intermediates: true, idempotent: true });

  // The cache is never backed up. The documents directory itself must be, for the database in it.
  const documentsUri = Paths.document.uri;
  if (directoryUri.startsWith(documentsUri) && directoryUri !== documentsUri) {
    await FileSupport.excludeFromBackup(directoryUri);
  }
}

async function getFileSize(uri: string): Promise<number | null> {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

async function listFiles(directoryUri: string): Promise<FileEntry[]> {
  const directory = new Directory(directoryUri);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => ({
      uri: file.uri,
      name: file.name,
      sizeBytes: file.size,
      modifiedAtMs: file.lastModified ?? 0,
    }));
}

async function computeCrc32(
  uri: string,
  { signal, onProgress }: TaskOptions = {},
): Promise<number> {
  const handle = openReadOnlyHandle(uri);
  const sizeBytes = handle.size ?? 0;
  handle.close();

  const checksum = new FileSupport.Crc32();
  try {
    let value = 0;
    for (let offset = 0; offset < sizeBytes; offset += CHECKSUM_RANGE_BYTES) {
      throwIfAborted(signal);
      const length = Math.min(CHECKSUM_RANGE_BYTES, sizeBytes - offset);
      value = await checksum.update(uri, offset, length);
      onProgress?.((offset + length) / sizeBytes);
    }
    return value;
  } finally {
    checksum.release();
  }
}

function openForWriting(uri: string): Promise<WritableFile> {
  return detectStorageFull(async () => {
    await createParentDirectory(uri);
    const file = new File(uri);
    file.create({ overwrite: true });
    return createWritableFile(file.open(FileMode.WriteOnly));
  });
}

function writeFile(uri: string, content: string | Uint8Array): Promise<void> {
  return detectStorageFull(async () => {
    await createParentDirectory(uri);
    await new File(uri).write(content);
  });
}

function moveFile(sourceUri: string, destinationUri: string): Promise<void> {
  return detectStorageFull(async () => {
    await createParentDirectory(destinationUri);
    await new File(sourceUri).move(new File(destinationUri), { overwrite: true });
  });
}

async function deleteEntry(uri: string): Promise<void> {
  const entry = [new File(uri), new Directory(uri)].find(({ exists }) => exists);
  entry?.delete();
}

export function createFileStorage(): FileStorage {
  return {
    getDocumentUri: (relativePath) => resolveUri(Paths.document, relativePath),
    getCacheUri: (relativePath) => resolveUri(Paths.cache, relativePath),
    getFreeBytes: () => Paths.availableDiskSpace,
    getFileSize,
    listFiles,
    openForReading: async (uri) => createReadableFile(openReadOnlyHandle(uri)),
    computeCrc32,
    openForWriting,
    writeFile,
    moveFile,
    deleteEntry,
  };
}
