import JSZip from "jszip";

import type { TaskOptions } from "@/services/common";
import {
  createFakeFileStorage,
  type FakeFileStorage,
  openBytes,
} from "@test/fakes/fakeFileStorage";
import { createMarker } from "@test/fixtures/models";
import { createVideoFile } from "@test/fixtures/videoFile";
import { abortAtProgress } from "@test/support/abortAtProgress";

import type { MarkersFileSource } from "../markersFile";
import { writePackage } from "../writePackage";

const MEBIBYTE = 1 << 20;
const VIDEO_URI = "file:///gallery/video.mp4";
const OUTPUT_URI = "file:///app/cache/output.floornote";
const VIDEO_FIELDS = { title: "Tuesday jazz", durationMs: 412_000, width: 1920, height: 1080 };
const videoBytes = createVideoFile({ ...VIDEO_FIELDS, mediaSizeBytes: 3 * MEBIBYTE });

let fileStorage: FakeFileStorage;

beforeEach(() => {
  fileStorage = createFakeFileStorage();
  fileStorage.setBytes(VIDEO_URI, videoBytes);
});

function writeOutput(source: Partial<MarkersFileSource> = {}, options: TaskOptions = {}) {
  const request = { ...VIDEO_FIELDS, markers: [], students: [], deletedDictations: [], ...source };
  return writePackage(
    { ...request, videoUri: VIDEO_URI, outputUri: OUTPUT_URI },
    fileStorage,
    options,
  );
}

function loadOutput() {
  return JSZip.loadAsync(fileStorage.getBytes(OUTPUT_URI), { checkCRC32: true });
}

async function readMarkersJson() {
  return (await (await loadOutput()).file("markers.json")?.async("string")) ?? "";
}

describe("writePackage", () => {
  it("writes markers.json and video.mp4 with checksums that jszip accepts", async () => {
    await writeOutput();

    expect(Object.keys((await loadOutput()).files)).toEqual(["markers.json", "video.mp4"]);
  });

  it("copies the video unchanged", async () => {
    await writeOutput();

    const storedBytes = await (await loadOutput()).file("video.mp4")?.async("nodebuffer");
    expect(storedBytes?.equals(videoBytes)).toBe(true);
  });

  it("writes only timeMs and note for plain markers, in time order", async () => {
    const markers = [
      createMarker({ timeMs: 102_300, note: "left arm late" }),
      createMarker({ timeMs: 5000 }),
    ];

    await writeOutput({ markers });

    expect(JSON.parse(await readMarkersJson())).toEqual({
      format: 1,
      ...VIDEO_FIELDS,
      markers: [
        { timeMs: 5000, note: "" },
        { timeMs: 102_300, note: "left arm late" },
      ],
    });
  });

  it("omits the name of a student who is not tagged", async () => {
    const students = [
      { id: "1", name: "Maya" },
      { id: "2", name: "Jonah" },
    ];

    await writeOutput({ markers: [createMarker({ studentIds: ["1"] })], students });

    expect((await readMarkersJson()).match(/Maya|Jonah/g)).toEqual(["Maya"]);
  });

  it("reads the video in blocks of at most 1 MiB", async () => {
    const video = openBytes(videoBytes);
    const read = jest.spyOn(video, "read");
    jest.spyOn(fileStorage, "openForReading").mockResolvedValue(video);

    await writeOutput();

    expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBe(MEBIBYTE);
  });

  it("reports progress that rises to 1", async () => {
    const values: number[] = [];

    await writeOutput({}, { onProgress: (progress) => values.push(progress) });

    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect(values.at(-1)).toBe(1);
  });

  it.each([0.2, 0.5, 1])("leaves no file when cancelled at progress %p", async (abortProgress) => {
    const options = abortAtProgress(abortProgress);

    await expect(writeOutput({}, options)).rejects.toMatchObject({
      code: "cancelled",
    });
    expect(fileStorage.listAppFiles()).toEqual([]);
  });

  it.each([
    ["the first header", 0],
    ["the video", 0.5],
    ["the end record", 0.999_999],
  ])("leaves no file when the disk fills up in %s", async (_part, freeRatio) => {
    await writeOutput();
    const sizeBytes = fileStorage.getBytes(OUTPUT_URI).length;
    await fileStorage.deleteEntry(OUTPUT_URI);
    fileStorage.setFreeBytes(Math.floor(sizeBytes * freeRatio));

    await expect(writeOutput()).rejects.toMatchObject({ code: "storageFull" });
    expect(fileStorage.listAppFiles()).toEqual([]);
  });
});
