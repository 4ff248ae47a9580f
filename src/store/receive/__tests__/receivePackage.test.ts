import type { Drawing } from "@/domain/drawing";
import type { Marker } from "@/domain/marker";
import { writePackage } from "@/media/package/writePackage";
import { createFakeFileStorage } from "@test/fakes/fakeFileStorage";
import { createMarker, createVideo } from "@test/fixtures/models";
import { createPackage, PACKAGE_VIDEO } from "@test/fixtures/packageFile";
import { createVideoFile } from "@test/fixtures/videoFile";

import { createReceiver } from "./createReceiver";

const SENDER_STUDENTS = [{ id: "sender-zoe", name: "Zoë" }];
const SENDER_VIDEO = createVideo({ deletedDictations: [{ startMs: 1000, endMs: 4000 }] });

/** Writes a package with the app's own writer, as another phone would. */
async function sendPackage(markers: Partial<Marker>[], videoBytes = PACKAGE_VIDEO) {
  const fileStorage = createFakeFileStorage();
  const uris = { videoUri: "file:///video", outputUri: "file:///package" };
  fileStorage.setBytes(uris.videoUri, videoBytes);
  const content = { markers: markers.map(createMarker), students: SENDER_STUDENTS };
  await writePackage({ ...SENDER_VIDEO, ...content, ...uris }, fileStorage, {});
  return fileStorage.getBytes(uris.outputUri);
}

describe("the received video", () => {
  it("keeps the sender's deletedDictations", async () => {
    const { receiveBytes } = await createReceiver();

    const { video } = await receiveBytes(await sendPackage([]));

    expect(video).toMatchObject({ deletedDictations: SENDER_VIDEO.deletedDictations });
  });

  it("is stored under the title in markers.json", async () => {
    const { receiveBytes } = await createReceiver();

    const { video } = await receiveBytes(await createPackage());

    expect(video).toMatchObject({ title: "Tuesday jazz", origin: "received", status: "ready" });
  });

  it("takes its metadata from the file", async () => {
    const { receiveBytes } = await createReceiver();
    const videoBytes = createVideoFile({ durationMs: 200_000, rotationDegrees: 90, frameRate: 60 });

    const { video } = await receiveBytes(await createPackage({}, videoBytes));

    expect(video).toMatchObject({
      durationMs: 200_000,
      width: 1080,
      height: 1920,
      frameRate: 60,
    });
  });

  it.each(["mp4", "mov"] as const)("has the extension of its %s content", async (container) => {
    const { receiveBytes } = await createReceiver();
    const videoBytes = createVideoFile({ durationMs: 412_000, container });

    const { video } = await receiveBytes(await createPackage({}, videoBytes));

    expect(video?.localPath?.split(".").pop()).toBe(container);
  });

  it("takes the sender's metadata if it is WebM", async () => {
    const { receiveBytes } = await createReceiver();
    const webmBytes = Uint8Array.of(0x1a, 0x45, 0xdf, 0xa3, 0x9f);

    const { video } = await receiveBytes(await sendPackage([], webmBytes));

    expect(video).toMatchObject({
      localPath: expect.stringMatching(/\.webm$/),
      durationMs: 60_000,
      width: 1920,
      height: 1080,
    });
  });

  it.each([undefined, " "])("has defaultTitle if the title is %p", async (title) => {
    const { receiveBytes } = await createReceiver();

    const { video } = await receiveBytes(await createPackage({ title }));

    expect(video?.title).toBe("Untitled");
  });
});

describe("the received markers", () => {
  it("keep their time, note, dictation and drawing over a round trip", async () => {
    const { receiveBytes } = await createReceiver();
    const points = [
      { x: 0.1234, y: 1 / 3 },
      { x: 1, y: 0 },
    ];
    const drawing: Drawing = [{ tool: "arrow", color: "red", points }];
    const dictation = { startMs: 10_000, endMs: 13_500 };
    const marker = { timeMs: 10_001, note: " Plié 💃\n“soft” ", dictation, drawing };

    const { markers } = await receiveBytes(await sendPackage([marker]));

    expect(markers).toMatchObject([{ ...marker, source: "imported" }]);
  });

  it("are not merged, and keep their order at equal times", async () => {
    const { receiveBytes } = await createReceiver();
    const sentMarkers = ["a", "b", "c", "d", "e"].map((note) => ({ timeMs: 5000, note }));

    const { markers } = await receiveBytes(await createPackage({ markers: sentMarkers }));

    expect(markers).toMatchObject(sentMarkers);
  });

  it("exclude and count those past the end of the video", async () => {
    const { receiveBytes } = await createReceiver();
    const sentMarkers = [{ timeMs: 412_000 }, { timeMs: 412_001 }, { timeMs: 500_000 }];

    const { result, markers } = await receiveBytes(
      await createPackage({ durationMs: 600_000, markers: sentMarkers }),
    );

    expect(markers).toMatchObject([{ timeMs: 412_000 }]);
    expect(result).toMatchObject({ omissions: { pastEndMarkerCount: 2 } });
  });

  it("lose an invalid drawing, which is counted", async () => {
    const { receiveBytes } = await createReceiver();
    const sentMarkers = [{ timeMs: 1000, note: "arms", drawing: "scribble" }];

    const { result, markers } = await receiveBytes(await createPackage({ markers: sentMarkers }));

    expect(markers).toMatchObject([{ note: "arms", drawing: [] }]);
    expect(result).toMatchObject({ omissions: { invalidDrawingCount: 1 } });
  });
});

describe("the received tags", () => {
  it("create one student for a new name", async () => {
    const { receiveBytes, database } = await createReceiver();
    const marker = { studentIds: ["sender-zoe"] };

    const { markers } = await receiveBytes(await sendPackage([marker, marker]));

    const students = await database.students.listAll();
    const studentIds = students.map(({ id }) => id);
    expect(students).toMatchObject([{ name: "Zoë" }]);
    expect(markers).toMatchObject([{ studentIds }, { studentIds }]);
  });

  it("match a known student without case or accents", async () => {
    const { receiveBytes } = await createReceiver({ students: ["zoe"] });

    const { markers } = await receiveBytes(await sendPackage([{ studentIds: ["sender-zoe"] }]));

    expect(markers).toMatchObject([{ studentIds: ["zoe"] }]);
  });

  it("exclude blank and repeated names", async () => {
    const { receiveBytes } = await createReceiver({ students: ["Maya"] });
    const sentMarkers = [{ timeMs: 0, students: ["Maya", " ", " MAYA "] }];

    const { markers } = await receiveBytes(await createPackage({ markers: sentMarkers }));

    expect(markers).toMatchObject([{ studentIds: ["Maya"] }]);
  });
});

describe("over-long text", () => {
  function createPackageWithText(titleLength: number, noteLength: number) {
    const markers = [{ timeMs: 0, note: "💃".repeat(noteLength) }];
    return createPackage({ title: "💃".repeat(titleLength), markers });
  }

  it.each([
    [80, 2000, { isTitleTooLong: false, tooLongNoteCount: 0 }],
    [81, 2001, { isTitleTooLong: true, tooLongNoteCount: 1 }],
  ])("is reported for lengths %i and %i as %j", async (titleLength, noteLength, expected) => {
    const { receiveBytes } = await createReceiver();
    const onOpened = jest.fn();

    await receiveBytes(await createPackageWithText(titleLength, noteLength), { onOpened });

    expect(onOpened).toHaveBeenCalledWith(expect.objectContaining(expected));
  });

  it("is truncated at a code point boundary", async () => {
    const { receiveBytes } = await createReceiver();

    const { video, markers } = await receiveBytes(await createPackageWithText(81, 2001));

    expect(video?.title).toBe("💃".repeat(80));
    expect(markers[0]?.note).toBe("💃".repeat(2000));
  });
});
