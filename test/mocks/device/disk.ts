import { createMockState, createNativeError, IS_IOS } from "./mockSupport";

export const CONTAINER_URI = IS_IOS
  ? "file:///var/mobile/Containers/Data/Application/0A1B/"
  : "file:///data/user/0/app.floornote/";
export const DOCUMENTS_URI = CONTAINER_URI + (IS_IOS ? "Documents/" : "files/");
export const CACHE_URI = CONTAINER_URI + (IS_IOS ? "Library/Caches/" : "cache/");

export type DiskFile = {
  bytes: Uint8Array;
  /** Length of an unallocated run of zeros before `bytes`, for files larger than memory. */
  sparseByteCount: number;
  modifiedAtMs: number;
  isPipe: boolean;
  isReadOnly: boolean;
  /** True for a file of the iOS photo library until the app holds its sandbox extension. */
  isOutsideSandbox: boolean;
};

export const disk = createMockState(() => ({
  files: new Map<string, DiskFile>(),
  directories: new Set([toPath(DOCUMENTS_URI), toPath(CACHE_URI)]),
  freeBytes: 64e9,
  openHandleCount: 0,
}));

/** Returns the key of `uri` on the disk: the decoded path of a file URI, or a content URI as is. */
export function toPath(uri: string): string {
  if (!uri.startsWith("file://")) return uri;
  return decodeURIComponent(uri.replace(/^file:\/\/(\/private)?/, "")).replace(/\/$/, "");
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf("/"));
}

export function createDirectories(path: string): void {
  for (let current = path; current.startsWith("/"); current = getParentPath(current)) {
    disk.directories.add(current);
  }
}

/** Takes `byteCount` from the free space, or throws the platform's full-disk error. */
export function allocateBytes(byteCount: number): void {
  if (byteCount > disk.freeBytes) {
    throw createNativeError(
      "ERR_UNEXPECTED",
      IS_IOS
        ? "The file couldn’t be saved because there isn’t enough space."
        : "java.io.IOException: write failed: ENOSPC (No space left on device)",
    );
  }
  disk.freeBytes -= byteCount;
}

/** Creates or replaces a file, with its parent directories, and returns `uri`. */
export function writeDiskFile(
  uri: string,
  content: string | Uint8Array,
  attributes: Partial<DiskFile> = {},
): string {
  const bytes = new Uint8Array(typeof content === "string" ? Buffer.from(content) : content);
  allocateBytes(bytes.length);
  createDirectories(getParentPath(toPath(uri)));
  disk.files.set(toPath(uri), {
    bytes,
    sparseByteCount: 0,
    modifiedAtMs: Date.now(),
    isPipe: false,
    isReadOnly: false,
    isOutsideSandbox: false,
    ...attributes,
  });
  return uri;
}

export function getDiskFile(uri: string): DiskFile {
  const file = disk.files.get(toPath(uri));
  if (!file) throw createNativeError("ERR_UNEXPECTED", `No such file: ${uri}`);
  return file;
}

export function readDiskText(uri: string): string {
  return Buffer.from(getDiskFile(uri).bytes).toString();
}

/** Returns the paths of all files below a directory, relative to it. */
export function listDiskPaths(directoryUri: string): string[] {
  const prefix = `${toPath(directoryUri)}/`;
  return [...disk.files.keys()]
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length));
}
