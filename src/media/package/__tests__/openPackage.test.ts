import { createFakeFileStorage, openBytes } from "@test/fakes/fakeFileStorage";
import {
  createArchive,
  createMarkersJson,
  createPackage,
  PACKAGE_VIDEO,
} from "@test/fixtures/packageFile";

import { openPackage } from "../openPackage";

const OUTPUT_URI = "file:///app/cache/video";
const MARKERS_JSON = createMarkersJson();
const ENTRIES = { "markers.json": MARKERS_JSON, "video.mp4": PACKAGE_VIDEO };

// Offsets of fields in a central directory header.
const FLAGS_OFFSET = 8;
const METHOD_OFFSET = 10;
const SIZE_HIGH_BYTE_OFFSET = 27;

const ENCRYPTED_FLAG = 1;
const DEFLATE64_METHOD = 9;

/** Overwrites one byte in the central directory header of the first entry, markers.json. */
function setHeaderByte(archive: Uint8Array, fieldOffset: number, value: number) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt8(value, bytes.indexOf("PK\x01\x02") + fieldOffset);
  return bytes;
}

/** Overwrites the first byte of `text` in an uncompressed archive. */
function corruptText(archive: Uint8Array, text: string) {
  const bytes = Buffer.from(archive);
  bytes.write("X", bytes.indexOf(text));
  return bytes;
}

async function readPackage(archive: Uint8Array, fileStorage = createFakeFileStorage()) {
  const { markersFile, extractVideo } = await openPackage(openBytes(archive), fileStorage);
  await extractVideo(OUTPUT_URI, {});
  return { markers: markersFile.markers, video: fileStorage.getBytes(OUTPUT_URI) };
}

const validArchives: Record<string, () => Promise<Uint8Array>> = {
  "stored entries": () => createArchive(ENTRIES),
  Deflate: () => createArchive(ENTRIES, { compression: "DEFLATE" }),
  // A Deflate stream without a match of 258 bytes is also a Deflate64 stream.
  Deflate64: async () =>
    setHeaderByte(
      await createArchive(ENTRIES, { compression: "DEFLATE" }),
      METHOD_OFFSET,
      DEFLATE64_METHOD,
    ),
  "data descriptors": () => createArchive(ENTRIES, { streamFiles: true }),
  "an archive comment": () => createArchive(ENTRIES, { comment: "From Tuesday" }),
  "a top directory": () =>
    createArchive({ "Jazz/markers.json": MARKERS_JSON, "Jazz/video.mp4": PACKAGE_VIDEO }),
  "backslash separators": () =>
    createArchive({ "Jazz\\markers.json": MARKERS_JSON, "Jazz\\video.mp4": PACKAGE_VIDEO }),
  "other letter case": () =>
    createArchive({ "VIDEO.MP4": PACKAGE_VIDEO, "Markers.json": MARKERS_JSON }),
  "a __MACOSX directory": () =>
    createArchive({
      "__MACOSX/._video.mp4": "fork",
      "__MACOSX/._markers.json": "fork",
      ...ENTRIES,
    }),
  "extra files": () =>
    createArchive({
      "readme.txt": "Hello",
      "old/video.mp4": "old",
      "old/markers.json": "old",
      ...ENTRIES,
    }),
};

const invalidArchives: [string, string, () => Promise<Uint8Array>][] = [
  ["a plain video", "notArchive", async () => PACKAGE_VIDEO],
  ["an empty file", "incompleteArchive", async () => new Uint8Array()],
  ["a truncated file", "incompleteArchive", async () => (await createPackage()).subarray(0, 1000)],
  [
    "a changed video byte",
    "damagedArchive",
    async () => corruptText(await createPackage(), "mdat"),
  ],
  [
    "a changed note byte",
    "damagedArchive",
    async () => corruptText(await createPackage(), "left arm"),
  ],
  [
    "a damaged directory",
    "damagedArchive",
    async () => corruptText(await createPackage(), "PK\x01\x02"),
  ],
  [
    "an encrypted entry",
    "encryptedArchive",
    async () => setHeaderByte(await createPackage(), FLAGS_OFFSET, ENCRYPTED_FLAG),
  ],
  [
    "an archive without video.mp4",
    "noVideo",
    () => createArchive({ "markers.json": MARKERS_JSON }),
  ],
  ["an unrelated archive", "noVideo", () => createArchive({ "timetable.txt": "Tuesday" })],
  [
    "an archive without markers.json",
    "noMarkersFile",
    () => createArchive({ "video.mp4": PACKAGE_VIDEO }),
  ],
  [
    "format 2 with another video name",
    "newerFormat",
    () =>
      createArchive({ "markers.json": createMarkersJson({ format: 2 }), "1.mp4": PACKAGE_VIDEO }),
  ],
  [
    "a markers.json that declares 32 MiB",
    "oversizedMarkersFile",
    async () => setHeaderByte(await createPackage(), SIZE_HIGH_BYTE_OFFSET, 2),
  ],
];

describe("openPackage", () => {
  it.each(Object.entries(validArchives))("reads a package with %s", async (_kind, createBytes) => {
    const { markers, video } = await readPackage(await createBytes());

    expect(markers).toMatchObject([{ timeMs: 102_300, note: "left arm late" }]);
    expect(video).toEqual(PACKAGE_VIDEO);
  });

  it.each(invalidArchives)("rejects %s with the code %s", async (_kind, code, createBytes) => {
    await expect(readPackage(await createBytes())).rejects.toMatchObject({ code });
  });

  it("does not report a failed write as a damaged package", async () => {
    const fileStorage = createFakeFileStorage();
    jest.spyOn(fileStorage, "openForWriting").mockResolvedValue({
      write: () => Promise.reject(new Error("EIO")),
      close: () => Promise.resolve(),
    });

    await expect(readPackage(await createPackage(), fileStorage)).rejects.toMatchObject({
      code: "fileAccess",
    });
  });
});
