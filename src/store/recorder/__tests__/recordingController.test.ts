import { createFakeServices } from "@test/fakes/fakeServices";
import { createVideoFile } from "@test/fixtures/videoFile";
import { openRecorderSession, startTestRecording } from "@test/harness/openRecorderSession";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { selectRecording } from "../recorderSlice";

async function openWithUnresponsiveEngine() {
  const services = await createFakeServices();
  services.speechEngine.options.startResponse = "nothing";
  return openRecorderSession({ services });
}

describe("Record", () => {
  it("inserts the video with the status recording", async () => {
    const { getVideo } = await startTestRecording();

    expect(await getVideo()).toMatchObject({ origin: "recorded", status: "recording" });
  });

  it("starts one recording when it is pressed twice", async () => {
    const { database, session } = await openRecorderSession();

    session.startRecording("Class");
    session.startRecording("Class");
    await jest.advanceTimersByTimeAsync(0);

    expect(await database.videos.listUnfinishedRecordings()).toHaveLength(1);
  });

  it("is not undone by a second tap that lands on Stop", async () => {
    const { camera, pressStop } = await startTestRecording();

    await jest.advanceTimersByTimeAsync(200);
    await pressStop();

    expect(camera.isRecording()).toBe(true);
  });

  it.each([
    [1999, false],
    [2000, true],
  ])("waits for recognition: after %d ms isRecording is %s", async (delayMs, expected) => {
    const { camera, session } = await openWithUnresponsiveEngine();

    session.startRecording("Class");
    await jest.advanceTimersByTimeAsync(delayMs);

    expect(camera.isRecording()).toBe(expected);
  });

  it("is cancelled by backgrounding while it waits", async () => {
    const { camera, database, device, session } = await openWithUnresponsiveEngine();

    session.startRecording("Class");
    device.emitLifecycleState("background");
    await jest.advanceTimersByTimeAsync(2000);

    expect(camera.isRecording()).toBe(false);
    expect(await database.videos.listUnfinishedRecordings()).toEqual([]);
  });

  it("does nothing below 100 MB of free space", async () => {
    const { camera, fileStorage, session } = await openRecorderSession();

    fileStorage.setFreeBytes(99e6);
    session.startRecording("Class");
    await jest.advanceTimersByTimeAsync(0);

    expect(camera.isRecording()).toBe(false);
  });
});

describe("Stop", () => {
  it("commits the file's metadata and a relative path before the gallery copy ends", async () => {
    const { gallery, getVideo, pressStop, videoId } = await startTestRecording();
    jest.spyOn(gallery, "saveVideo").mockReturnValue(new Promise(() => undefined));
    await jest.advanceTimersByTimeAsync(20_000);

    await pressStop();

    expect(await getVideo()).toMatchObject({
      status: "ready",
      durationMs: 20_000,
      localPath: `videos/${videoId}/video.mp4`,
      stopReason: null,
    });
  });

  it("leaves the video only in the gallery", async () => {
    const { fileStorage, gallery, pressStop } = await startTestRecording();
    await jest.advanceTimersByTimeAsync(5000);

    await pressStop();

    expect(gallery.listAssetIds()).toHaveLength(1);
    expect(fileStorage.listAppFiles()).toEqual([expect.stringContaining("thumbnail")]);
  });

  it("saves one video when it is pressed twice", async () => {
    const { gallery, pressStop, session } = await startTestRecording();
    await jest.advanceTimersByTimeAsync(5000);

    session.stopRecording(null);
    await pressStop();

    expect(gallery.listAssetIds()).toHaveLength(1);
  });

  it("keeps the app's copy when the gallery is denied", async () => {
    const { getVideo, permissions, pressStop } = await startTestRecording();
    permissions.statuses.gallery = "denied";
    await jest.advanceTimersByTimeAsync(5000);

    await pressStop();

    expect(await getVideo()).toMatchObject({
      localPath: expect.any(String),
      gallerySaveFailure: "galleryDenied",
    });
  });

  it("can be retried after a failed save", async () => {
    silenceWarnings();
    const { fileStorage, getVideo, pressStop, session } = await startTestRecording();
    jest.spyOn(fileStorage, "moveFile").mockRejectedValueOnce(new Error("I/O error"));
    await jest.advanceTimersByTimeAsync(5000);
    await pressStop();

    session.retrySave();

    expect(await getVideo()).toMatchObject({ status: "ready", durationMs: 5000 });
  });
});

describe("a file that the camera completes", () => {
  /** Records for 10 s, with a tap at the end, and replaces the camera's file with `bytes`. */
  async function recordFile(bytes: Uint8Array) {
    const recording = await startTestRecording();
    const { fileStorage, session } = recording;
    await jest.advanceTimersByTimeAsync(10_000);
    session.addTapMarker();
    session.stopRecording(null);
    for (const uri of fileStorage.listAppFiles()) fileStorage.setBytes(uri, bytes);
    return recording;
  }

  it("clamps the markers to its duration", async () => {
    const { getMarkers } = await recordFile(createVideoFile({ durationMs: 9800 }));

    expect(await getMarkers()).toMatchObject([{ timeMs: 9800 }]);
  });

  it("is kept with the clock's duration if it cannot be parsed", async () => {
    const { getVideo } = await recordFile(new Uint8Array(2048).fill(7));

    expect(await getVideo()).toMatchObject({
      status: "ready",
      durationMs: 10_000,
      sizeBytes: 2048,
    });
  });
});

describe("a camera that rejects without a playable file", () => {
  beforeEach(() => {
    silenceWarnings();
  });

  it("leaves the notes as a missing video", async () => {
    const { camera, getNotes, getVideo, speechEngine } = await startTestRecording();
    await speechEngine.speak("clip note arms");

    camera.rejectRecording("damaged");

    expect(await getVideo()).toMatchObject({ status: "missing" });
    expect(await getNotes()).toEqual(["arms"]);
  });

  it("leaves no video if there are no markers", async () => {
    const { camera, getVideo } = await startTestRecording();

    camera.rejectRecording("none");

    expect(await getVideo()).toBeUndefined();
  });

  it("makes the Recorder ready for another attempt if there are no markers", async () => {
    const { camera, speechEngine, store } = await startTestRecording();

    camera.rejectRecording("none");
    await jest.advanceTimersByTimeAsync(0);

    expect(selectRecording(store.getState())).toEqual({ phase: "idle", hasFailed: true });
    expect(speechEngine.isListening()).toBe(true);
  });
});
