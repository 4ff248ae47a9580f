import { createFakeServices } from "@test/fakes/fakeServices";
import { openRecorderSession, startTestRecording } from "@test/harness/openRecorderSession";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { selectMarkerFeedback } from "../recorderSlice";

describe("a tap", () => {
  it("is timed from the first frame, not from the press of Record", async () => {
    const services = await createFakeServices();
    services.camera.options.firstFrameDelayMs = 1500;
    const { session, getMarkers } = await startTestRecording({ services });

    await jest.advanceTimersByTimeAsync(11_500);
    session.addTapMarker();

    expect(await getMarkers()).toMatchObject([{ timeMs: 10_000, source: "tap" }]);
  });

  it("merges without chaining", async () => {
    const { session, getMarkers } = await startTestRecording();

    for (const delayMs of [10_000, 900, 900]) {
      await jest.advanceTimersByTimeAsync(delayMs);
      session.addTapMarker();
    }

    expect(await getMarkers()).toMatchObject([{ timeMs: 10_000 }, { timeMs: 11_800 }]);
  });

  it("captures no note while voice marking is off", async () => {
    const { session, getMarkers } = await startTestRecording({ settings: { wakeEnabled: false } });

    session.addTapMarker();

    expect(await getMarkers()).toMatchObject([{ transcriptionState: "idle" }]);
  });

  it("reports a write that fails", async () => {
    silenceWarnings();
    const { session, sqlConnection, store } = await startTestRecording();
    jest.spyOn(sqlConnection, "execute").mockRejectedValue(new Error("disk I/O error"));

    session.addTapMarker();
    await jest.advanceTimersByTimeAsync(0);

    expect(selectMarkerFeedback(store.getState())).toEqual({ type: "writeFailed" });
  });
});

describe("a wake phrase", () => {
  it("is timed 800 ms before its detection", async () => {
    const { speechEngine, getMarkers } = await startTestRecording();

    await jest.advanceTimersByTimeAsync(15_000);
    speechEngine.emitResult("clip note");

    expect(await getMarkers()).toMatchObject([{ timeMs: 14_200, source: "voice" }]);
  });

  it("is not timed before the start of the video", async () => {
    const { speechEngine, getMarkers } = await startTestRecording();

    await jest.advanceTimersByTimeAsync(600);
    speechEngine.emitResult("clip note");

    expect(await getMarkers()).toMatchObject([{ timeMs: 0 }]);
  });

  it.each([
    [{ sensitivity: 5, micGain: 1 }, 0],
    [{ sensitivity: 8, micGain: 1 }, 1],
    [{ sensitivity: 5, micGain: 2 }, 1],
  ])("at -55 dBFS with %j adds %d markers", async (settings, expectedCount) => {
    const { speechEngine, getMarkers } = await startTestRecording({ settings });

    speechEngine.emitLevel(-55);
    await speechEngine.speak("clip note");

    expect(await getMarkers()).toHaveLength(expectedCount);
  });

  it("that was too quiet does not count when a later sound is loud", async () => {
    const { speechEngine, getMarkers } = await startTestRecording();
    speechEngine.emitLevel(-70);
    speechEngine.emitResult("clip note");

    speechEngine.emitLevel(-20);
    speechEngine.emitResult("clip note and jump");

    expect(await getMarkers()).toEqual([]);
  });

  it("marks the right time 20 s after the engine ended by itself", async () => {
    const { speechEngine, getMarkers } = await startTestRecording();

    speechEngine.endSession();
    await jest.advanceTimersByTimeAsync(20_000);
    await speechEngine.speak("clip note");

    expect(await getMarkers()).toMatchObject([{ timeMs: 20_000 }]);
  });

  it("from before the recording adds no marker when the engine repeats it", async () => {
    const { session, speechEngine, store } = await openRecorderSession();
    speechEngine.emitResult("clip note");
    session.startRecording("Class");
    await jest.advanceTimersByTimeAsync(1000);

    speechEngine.emitResult("clip note here we go");
    await jest.advanceTimersByTimeAsync(0);

    expect(selectMarkerFeedback(store.getState())).toBeNull();
  });
});
