import fc from "fast-check";

import type { ReadableFile } from "@/services/fileStorage";
import { openBytes } from "@test/fakes/fakeFileStorage";
import { createVideoFile } from "@test/fixtures/videoFile";

import { readVideoMetadata, type VideoFileMetadata } from "../videoMetadata";

const FILE_TYPE_BOX_SIZE_BYTES = 20;

function readFileMetadata(file: ReadableFile): Promise<VideoFileMetadata> {
  return readVideoMetadata({ openForReading: () => Promise.resolve(file) }, "file:///class.mp4");
}

function readMetadata(bytes: Uint8Array): Promise<VideoFileMetadata> {
  return readFileMetadata(openBytes(bytes));
}

function findBoxOffset(bytes: Uint8Array, type: string): number {
  return Buffer.from(bytes).indexOf(type) - 4;
}

/** Returns a 90-minute video whose `mdat` box has a 64-bit size and an unallocated payload. */
function createSparseFile(mediaSizeBytes: number): ReadableFile {
  const video = createVideoFile({ durationMs: 5_400_000 });
  const header = Buffer.from(video.subarray(0, FILE_TYPE_BOX_SIZE_BYTES + 16));
  header.writeUInt32BE(1, FILE_TYPE_BOX_SIZE_BYTES);
  header.writeBigUInt64BE(BigInt(mediaSizeBytes), FILE_TYPE_BOX_SIZE_BYTES + 8);
  const headerFile = openBytes(header);
  const indexFile = openBytes(video.subarray(findBoxOffset(video, "moov")));
  const indexOffset = FILE_TYPE_BOX_SIZE_BYTES + mediaSizeBytes;
  return {
    ...headerFile,
    sizeBytes: indexOffset + indexFile.sizeBytes,
    read: (offset, length) =>
      offset < indexOffset
        ? headerFile.read(offset, length)
        : indexFile.read(offset - indexOffset, length),
  };
}

describe("readVideoMetadata", () => {
  it("returns the duration, display size, frame rate and file size", async () => {
    const bytes = createVideoFile({ durationMs: 61_500, width: 1280, height: 720, frameRate: 60 });

    await expect(readMetadata(bytes)).resolves.toEqual({
      durationMs: 61_500,
      width: 1280,
      height: 720,
      frameRate: 60,
      sizeBytes: bytes.length,
      extension: "mp4",
    });
  });

  it.each([
    { rotationDegrees: 90, width: 1080, height: 1920 },
    { rotationDegrees: 180, width: 1920, height: 1080 },
    { rotationDegrees: 270, width: 1080, height: 1920 },
  ] as const)(
    "returns $width x $height for 1920 x 1080 rotated by $rotationDegrees degrees",
    async ({ rotationDegrees, width, height }) => {
      const bytes = createVideoFile({ durationMs: 1000, rotationDegrees });

      await expect(readMetadata(bytes)).resolves.toMatchObject({ width, height });
    },
  );

  it("keeps a fractional frame rate", async () => {
    const metadata = await readMetadata(createVideoFile({ durationMs: 60_000, frameRate: 29.97 }));

    expect(metadata.frameRate).toBeCloseTo(29.97);
  });

  it("returns the extension mov for the QuickTime brand", async () => {
    const bytes = createVideoFile({ durationMs: 1000, container: "mov" });

    await expect(readMetadata(bytes)).resolves.toMatchObject({ extension: "mov" });
  });

  it("returns the extension mov for a file without ftyp", async () => {
    const bytes = createVideoFile({ durationMs: 1000 }).subarray(FILE_TYPE_BOX_SIZE_BYTES);

    await expect(readMetadata(bytes)).resolves.toMatchObject({ extension: "mov" });
  });

  it("ignores a vendor trailer after the last box", async () => {
    const trailer = Buffer.from("\0\0\u0001\nImage_UTC_Data SEFT");
    const bytes = Buffer.concat([createVideoFile({ durationMs: 1000 }), trailer]);

    await expect(readMetadata(bytes)).resolves.toMatchObject({ durationMs: 1000 });
  });

  it("logs no error for the location box of a phone video", async () => {
    const errorSpy = jest.spyOn(console, "error");
    const userDataBox = Buffer.from("\0\0\0\x10udta\0\0\0\x08©xyz", "latin1");
    const bytes = Buffer.concat([createVideoFile({ durationMs: 1000 }), userDataBox]);
    const movieOffset = findBoxOffset(bytes, "moov");
    bytes.writeUInt32BE(bytes.length - movieOffset, movieOffset);

    await readMetadata(bytes);

    expect(errorSpy).not.toHaveBeenCalled();
  });

  it("finds the index behind 13 GB of media data", async () => {
    const file = createSparseFile(13e9);

    await expect(readFileMetadata(file)).resolves.toMatchObject({ durationMs: 5_400_000 });
  });

  it("reads no media data", async () => {
    const file = createSparseFile(13e9);
    const read = jest.spyOn(file, "read");

    await readFileMetadata(file);

    expect(read.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(1000);
  });

  it.each(["mp4", "mov"] as const)("totals the fragments of a %s file", async (container) => {
    const bytes = createVideoFile({ durationMs: 35_000, fragmentDurationMs: 10_000, container });

    await expect(readMetadata(bytes)).resolves.toMatchObject({ durationMs: 35_000, frameRate: 30 });
  });

  it.each(["mp4", "mov"] as const)(
    "accepts a crashed %s recording up to its last complete fragment",
    async (container) => {
      const bytes = createVideoFile({ durationMs: 35_000, fragmentDurationMs: 10_000, container });

      await expect(readMetadata(bytes.subarray(0, -500))).resolves.toMatchObject({
        durationMs: 30_000,
      });
    },
  );

  it("accepts a crashed iOS recording that has only its first 10 seconds", async () => {
    const bytes = createVideoFile({
      durationMs: 15_000,
      fragmentDurationMs: 10_000,
      container: "mov",
    });

    await expect(readMetadata(bytes.subarray(0, -500))).resolves.toMatchObject({
      durationMs: 10_000,
    });
  });

  it.each([
    ["sound only", "noVideoTrack", createVideoFile({ durationMs: 1000, hasVideoTrack: false })],
    ["no frames", "damagedVideo", createVideoFile({ durationMs: 0 })],
    ["no bytes", "damagedVideo", new Uint8Array(0)],
    ["a WebM header", "unknownContainer", Buffer.from("1a45dfa39f4286810142f781", "hex")],
    ["text", "unknownContainer", Buffer.from("<html>Not found</html>")],
  ])("rejects a file with %s as %s", async (_, code, bytes) => {
    await expect(readMetadata(bytes)).rejects.toMatchObject({ code });
  });

  it("rejects an unfragmented file that is truncated at any offset", async () => {
    const bytes = createVideoFile({ durationMs: 1000 });

    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
        await expect(readMetadata(bytes.subarray(0, length))).rejects.toMatchObject({
          code: "damagedVideo",
        });
      }),
    );
  });

  it("rejects a file with a complete index and truncated media data", async () => {
    const video = createVideoFile({ durationMs: 1000 });
    const bytes = Buffer.concat([
      video.subarray(0, FILE_TYPE_BOX_SIZE_BYTES),
      video.subarray(findBoxOffset(video, "moov")),
      video.subarray(FILE_TYPE_BOX_SIZE_BYTES, 500),
    ]);

    await expect(readMetadata(bytes)).rejects.toMatchObject({ code: "damagedVideo" });
  });

  it("rejects a track without a header box", async () => {
    const bytes = Buffer.from(createVideoFile({ durationMs: 1000 }));
    bytes.write("free", bytes.indexOf("tkhd"));

    await expect(readMetadata(bytes)).rejects.toMatchObject({ code: "damagedVideo" });
  });

  it("rejects an index over 64 MB", async () => {
    const bytes = Buffer.from(createVideoFile({ durationMs: 1000 }));
    const movieOffset = findBoxOffset(bytes, "moov");
    bytes.writeUInt32BE(1e9, movieOffset);
    const file = { ...openBytes(bytes), sizeBytes: movieOffset + 1e9 };

    await expect(readFileMetadata(file)).rejects.toThrow(/indexSizeBytes \d+ exceeds/);
  });

  it("closes the file after a failure", async () => {
    const file = openBytes(new Uint8Array(0));
    const close = jest.spyOn(file, "close");

    await expect(readFileMetadata(file)).rejects.toThrow();

    expect(close).toHaveBeenCalledTimes(1);
  });
});
