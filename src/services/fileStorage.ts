import type { TaskOptions } from "./common";

export type FileEntry = { uri: string; name: string; sizeBytes: number; modifiedAtMs: number };

export type ReadableFile = {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => Promise<void>;
};

export type WritableFile = {
  /** Appends `bytes`. */
  write: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
};

/**
 * An operation that creates a file also creates its parent directories, excludes them from device
 * backups, replaces an existing file, and rejects with the code `storageFull` on a full disk.
 */
export type FileStorage = {
  /** `relativePath` is unencoded, with "/" between its segments. */
  getDocumentUri: (relativePath: string) => string;
  getCacheUri: (relativePath: string) => string;
  getFreeBytes: () => number;
  /** Returns null if no file exists at `uri`. */
  getFileSize: (uri: string) => Promise<number | null>;
  /** Lists the files directly inside a directory; empty if the directory does not exist. */
  listFiles: (directoryUri: string) => Promise<FileEntry[]>;
  /** Accepts the app's files and the result of `Gallery.getReadableUri`. */
  openForReading: (uri: string) => Promise<ReadableFile>;
  /** Returns the unsigned CRC-32 of a file. Accepts the same URIs as `openForReading`. */
  computeCrc32: (uri: string, options?: TaskOptions) => Promise<number>;
  openForWriting: (uri: string) => Promise<WritableFile>;
  /** Writes a string as UTF-8. */
  writeFile: (uri: string, content: string | Uint8Array) => Promise<void>;
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Deletes a file, or a directory with its contents. Resolves if nothing exists at `uri`. */
  deleteEntry: (uri: string) => Promise<void>;
};
