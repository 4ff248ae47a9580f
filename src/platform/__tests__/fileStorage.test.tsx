import "@test/mocks/device/registerMocks";

import { crc32 } from "node:zlib";

import {
  CACHE_URI,
  disk,
  DOCUMENTS_URI,
  listDiskPaths,
  readDiskText,
  toPath,
  writeDiskFile,
} from "@test/mocks/device/disk";
import { File } from "@test/mocks/device/expoFileSystem";
import { nativeModules } from "@test/mocks/device/floornoteNative";

import { createFileStorage } from "../fileStorage";

const MEBIBYTE = 1024 * 1024;
const FILE_URI = `${DOCUMENTS_URI}videos/class.mp4`;
const SOURCE_URI = `${CACHE_URI}Camera/source.mp4`;

const storage = createFileStorage();

async function writeThroughHandle(uri: string, ...chunks: string[]): Promise<void> {
  const file = await storage.openForWriting(uri);
  for (const chunk of chunks) await file.write(Buffer.from(chunk));
  await file.close();
}

describe("file names", () => {
  it.each([
    "Tuesday class, 18.00.pdf",
    "Jazz [level 2] | 100% ^_^.csv",
    "What? #1.srt",
    "Maya's plié 🩰.floornote",
    "%20.vtt",
  ])("stores %s under that name", async (name) => {
    await storage.writeFile(storage.getCacheUri(`exports/${name}`), "content");

    expect(await storage.listFiles(storage.getCacheUri("exports"))).toMatchObject([{ name }]);
  });

  it("accepts reserved characters in a directory name", async () => {
    await storage.writeFile(storage.getDocumentUri("[a]/b.txt"), "content");

    expect(listDiskPaths(DOCUMENTS_URI)).toEqual(["[a]/b.txt"]);
  });
});

describe.each([
  ["writeFile", (uri: string) => storage.writeFile(uri, "new")],
  ["openForWriting", (uri: string) => writeThroughHandle(uri, "n", "ew")],
  ["moveFile", (uri: string) => storage.moveFile(writeDiskFile(SOURCE_URI, "new"), uri)],
])("%s", (_name, createFile) => {
  it("creates missing parent directories", async () => {
    await createFile(`${CACHE_URI}a/b/c.txt`);

    expect(listDiskPaths(CACHE_URI)).toEqual(["a/b/c.txt"]);
  });

  it("replaces a longer file", async () => {
    writeDiskFile(FILE_URI, "previous content");

    await createFile(FILE_URI);

    expect(readDiskText(FILE_URI)).toBe("new");
  });

  it("excludes the parent directory from backups", async () => {
    await createFile(FILE_URI);

    expect([...nativeModules.pathsExcludedFromBackup]).toEqual([toPath(`${DOCUMENTS_URI}videos`)]);
  });

  it("keeps the documents directory, which holds the database, in backups", async () => {
    await createFile(`${DOCUMENTS_URI}top-level.txt`);

    expect(nativeModules.pathsExcludedFromBackup.size).toBe(0);
  });
});

describe("full disk", () => {
  const content = "x".repeat(10 * MEBIBYTE);

  it.each([
    ["writeFile", () => storage.writeFile(FILE_URI, content)],
    ["a handle", () => writeThroughHandle(FILE_URI, content)],
  ])("is recognized from the system's message in %s", async (_name, writeContent) => {
    disk.freeBytes = content.length - 1;

    await expect(writeContent()).rejects.toMatchObject({ code: "storageFull" });
  });

  it("is recognized from the free space if the message names no cause", async () => {
    jest.spyOn(File.prototype, "write").mockRejectedValue(new Error("Write failed"));
    disk.freeBytes = 1000;

    await expect(storage.writeFile(FILE_URI, "")).rejects.toMatchObject({ code: "storageFull" });
  });

  it("is not reported for another failure", async () => {
    await expect(storage.moveFile(SOURCE_URI, FILE_URI)).rejects.toThrow("No such file");
  });
});

describe("openForReading", () => {
  it("reads at an offset beyond 32 bits", async () => {
    const offset = 13e9;
    writeDiskFile(FILE_URI, Uint8Array.of(1, 2, 3), { sparseByteCount: offset });

    const file = await storage.openForReading(FILE_URI);

    expect(file.sizeBytes).toBe(offset + 3);
    expect([...(await file.read(offset - 1, 10))]).toEqual([0, 1, 2, 3]);
  });

  it("gives each of two overlapping reads its own range", async () => {
    const file = await storage.openForReading(writeDiskFile(FILE_URI, Uint8Array.of(0, 1, 2, 3)));

    const blocks = await Promise.all([file.read(3, 1), file.read(1, 1)]);

    expect(blocks.map((block) => [...block])).toEqual([[3], [1]]);
  });

  it("completes a pending read before it closes", async () => {
    const file = await storage.openForReading(writeDiskFile(FILE_URI, Uint8Array.of(7)));

    const [block] = await Promise.all([file.read(0, 1), file.close()]);

    expect([...block]).toEqual([7]);
    expect(disk.openHandleCount).toBe(0);
  });

  it.each([FILE_URI, "ph://ASSET-1/L0/001"])("rejects the unreadable URI %s", async (uri) => {
    await expect(storage.openForReading(uri)).rejects.toMatchObject({ code: "sourceUnavailable" });
  });
});

describe("computeCrc32", () => {
  const content = Buffer.alloc(40 * MEBIBYTE, "floornote");

  beforeEach(() => {
    writeDiskFile(FILE_URI, content);
  });

  it("covers a file of several ranges", async () => {
    expect(await storage.computeCrc32(FILE_URI)).toBe(crc32(content));
  });

  it("reports progress after each 32 MiB range", async () => {
    const onProgress = jest.fn();

    await storage.computeCrc32(FILE_URI, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.8], [1]]);
  });

  it("stops at the next range after an abort", async () => {
    const controller = new AbortController();

    const checksum = storage.computeCrc32(FILE_URI, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(checksum).rejects.toMatchObject({ code: "cancelled" });
  });
});

describe("listFiles", () => {
  it("describes the files of a directory and omits its subdirectories", async () => {
    writeDiskFile(FILE_URI, "12345", { modifiedAtMs: 1000 });
    writeDiskFile(`${DOCUMENTS_URI}videos/nested/other.mp4`, "");

    expect(await storage.listFiles(`${DOCUMENTS_URI}videos`)).toEqual([
      { uri: FILE_URI, name: "class.mp4", sizeBytes: 5, modifiedAtMs: 1000 },
    ]);
  });

  it("is empty for a missing directory", async () => {
    expect(await storage.listFiles(`${DOCUMENTS_URI}videos`)).toEqual([]);
  });
});

describe("getFileSize", () => {
  it("is 0 for an empty file", async () => {
    expect(await storage.getFileSize(writeDiskFile(FILE_URI, ""))).toBe(0);
  });

  it("is null for a missing file", async () => {
    expect(await storage.getFileSize(FILE_URI)).toBeNull();
  });
});

describe("deleteEntry", () => {
  it.each([
    ["a file", FILE_URI],
    ["a directory", `${DOCUMENTS_URI}videos`],
  ])("deletes %s", async (_name, uri) => {
    writeDiskFile(FILE_URI, "content");

    await storage.deleteEntry(uri);

    expect(listDiskPaths(DOCUMENTS_URI)).toEqual([]);
  });

  it("resolves if nothing exists", async () => {
    await expect(storage.deleteEntry(FILE_URI)).resolves.toBeUndefined();
  });
});
