import {
  allocateBytes,
  CACHE_URI,
  createDirectories,
  disk,
  DOCUMENTS_URI,
  getDiskFile,
  getParentPath,
  toPath,
  writeDiskFile,
  type DiskFile,
} from "./disk";
import { createMockState, IS_IOS } from "./mockSupport";

export const filePicker = createMockState((): { pickedUri: string | null } => ({
  pickedUri: null,
}));

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

class FileHandle {
  offset: number | null;
  private isClosed = false;

  constructor(private readonly file: DiskFile) {
    this.offset = file.isPipe ? null : 0;
    disk.openHandleCount += 1;
  }

  get size(): number {
    return this.file.isPipe ? 0 : this.file.sparseByteCount + this.file.bytes.length;
  }

  async readBytes(length: number): Promise<Uint8Array> {
    // The native read runs on another thread, and uses the offset that the handle has by then.
    await Promise.resolve();
    if (this.isClosed) throw new Error("Unable to read from a file handle: file handle is closed");
    if (this.offset === null) throw new Error("Unable to read from a file handle: Illegal seek");

    const start = this.offset - this.file.sparseByteCount;
    const byteCount = Math.max(0, Math.min(length, this.size - this.offset));
    this.offset += byteCount;
    if (start >= 0) return this.file.bytes.slice(start, start + byteCount);
    return new Uint8Array(byteCount).map((_, index) => this.file.bytes[start + index] ?? 0);
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    await Promise.resolve();
    if (this.isClosed) throw new Error("Unable to write to a file handle: file handle is closed");
    allocateBytes(bytes.length);
    this.file.bytes = new Uint8Array(Buffer.concat([this.file.bytes, bytes]));
  }

  close(): void {
    if (!this.isClosed) disk.openHandleCount -= 1;
    this.isClosed = true;
  }
}

abstract class Entry {
  readonly uri: string;
  protected readonly path: string;
  abstract readonly exists: boolean;

  constructor(uri: string) {
    this.uri = uri.replace(/#.*/, "");
    const schemePattern = IS_IOS ? /^file:/ : /^(file|content):/;
    if (!schemePattern.test(uri)) throw new Error(`Unsupported URI scheme: ${uri}`);
    if (!IS_IOS && /[[\]|^]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
    this.path = toPath(this.uri);
  }

  get name(): string {
    return this.path.slice(this.path.lastIndexOf("/") + 1);
  }

  get parentDirectory(): Directory {
    return new Directory(`file://${getParentPath(this.path)}/`);
  }

  delete(): void {
    if (!this.exists) throw new Error(`Unable to delete ${this.uri}: path does not exist`);
    for (const path of [...disk.files.keys(), ...disk.directories]) {
      if (!`${path}/`.startsWith(`${this.path}/`)) continue;
      disk.freeBytes += disk.files.get(path)?.bytes.length ?? 0;
      disk.files.delete(path);
      disk.directories.delete(path);
    }
  }

  protected assertCreatable(canReplace: boolean): void {
    if (this.exists && !canReplace) throw new Error(`${this.uri} already exists`);
    if (!disk.directories.has(getParentPath(this.path))) {
      throw new Error(`Parent directory of ${this.uri} does not exist`);
    }
  }
}

export class File extends Entry {
  static async pickFileAsync(): Promise<{ result: File | null; canceled: boolean }> {
    const { pickedUri } = filePicker;
    return {
      result: pickedUri === null ? null : new File(pickedUri),
      canceled: pickedUri === null,
    };
  }

  get exists(): boolean {
    return disk.files.has(this.path);
  }

  get size(): number {
    const file = disk.files.get(this.path);
    return file ? file.sparseByteCount + file.bytes.length : 0;
  }

  get lastModified(): number {
    return getDiskFile(this.uri).modifiedAtMs;
  }

  create({ overwrite = false } = {}): void {
    this.assertCreatable(overwrite);
    writeDiskFile(this.uri, "");
  }

  open(mode = "rw"): FileHandle {
    const file = getDiskFile(this.uri);
    if (file.isOutsideSandbox || (file.isReadOnly && mode !== FileMode.ReadOnly)) {
      throw new Error("Operation not permitted");
    }
    return new FileHandle(file);
  }

  async bytes(): Promise<Uint8Array> {
    return getDiskFile(this.uri).bytes;
  }

  async base64(): Promise<string> {
    return Buffer.from(await this.bytes()).toString("base64");
  }

  async write(content: string | Uint8Array): Promise<void> {
    this.assertCreatable(true);
    writeDiskFile(this.uri, content);
  }

  async copy(destination: File, { overwrite = false } = {}): Promise<void> {
    destination.assertCreatable(overwrite);
    writeDiskFile(destination.uri, await this.bytes());
  }

  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    destination.assertCreatable(overwrite);
    disk.files.set(destination.path, getDiskFile(this.uri));
    disk.files.delete(this.path);
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return disk.directories.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (intermediates) createDirectories(getParentPath(this.path));
    this.assertCreatable(idempotent);
    createDirectories(this.path);
  }

  list(): (File | Directory)[] {
    return [...disk.files.keys(), ...disk.directories]
      .filter((path) => getParentPath(path) === this.path)
      .map((path) => {
        const uri = `file://${path.split("/").map(encodeURIComponent).join("/")}`;
        return disk.files.has(path) ? new File(uri) : new Directory(uri);
      });
  }
}

export const Paths = {
  document: new Directory(DOCUMENTS_URI),
  cache: new Directory(CACHE_URI),
  get availableDiskSpace(): number {
    return disk.freeBytes;
  },
};
