import { createFakeServices, type FakeServices } from "@test/fakes/fakeServices";
import { createTestStore } from "@test/harness/createTestStore";
import { openRecorderSession, startTestRecording } from "@test/harness/openRecorderSession";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { createRecorderSession } from "../recorderSession";
import { selectCameraStatus, selectVoiceStatus } from "../recorderSlice";

describe("opening", () => {
  it("requests the camera, the microphone and the gallery in that order", async () => {
    const services = await createFakeServices();
    Object.assign(services.permissions.statuses, {
      camera: "undetermined",
      microphone: "undetermined",
      gallery: "undetermined",
    });
    const request = jest.spyOn(services.permissions, "request");

    await openRecorderSession({ services });

    expect(request.mock.calls).toEqual([["camera"], ["microphone"], ["gallery"]]);
  });

  it("treats a camera prompt that Android can show again as a denial", async () => {
    const services = await createFakeServices();
    services.permissions.statuses.camera = "undetermined";
    services.permissions.promptResponses.camera = "undetermined";

    const { store } = await openRecorderSession({ services });

    expect(selectCameraStatus(store.getState())).toBe("denied");
  });

  it("does not mount the viewfinder before the audio session is configured", async () => {
    const services = await createFakeServices();
    jest.spyOn(services.audio, "prepareForRecording").mockReturnValue(new Promise(() => undefined));

    const { store } = await openRecorderSession({ services });

    expect(selectCameraStatus(store.getState())).toBe("checking");
  });

  it("does not start recognition before the camera is ready", async () => {
    const { store, services } = await createTestStore();
    jest.useFakeTimers();

    store.dispatch(createRecorderSession()).open();
    await jest.advanceTimersByTimeAsync(5000);

    expect(services.speechEngine.isListening()).toBe(false);
  });

  it("starts recognition once although Android repeats the ready event", async () => {
    const { session, speechEngine } = await openRecorderSession();

    session.handleCameraReady();
    await jest.advanceTimersByTimeAsync(1000);

    expect(speechEngine.hintsByStart).toHaveLength(1);
  });

  it("passes the phrases and the students' names as hints", async () => {
    const { speechEngine } = await openRecorderSession({ students: ["Maya", "Leo"] });

    expect(speechEngine.hintsByStart).toEqual([["clip note", "drop a pin", "Leo", "Maya"]]);
  });
});

describe("closing", () => {
  it("releases the microphone", async () => {
    const { audio, closeSession, speechEngine } = await openRecorderSession();

    closeSession();

    expect(speechEngine.isListening()).toBe(false);
    expect(audio.sessionMode).toBe("playback");
  });
});

describe("recognition", () => {
  it("stops in the background", async () => {
    const { device, speechEngine } = await openRecorderSession();

    device.emitLifecycleState("background");

    expect(speechEngine.isListening()).toBe(false);
  });

  it("resumes in the foreground", async () => {
    const { device, speechEngine } = await openRecorderSession();

    device.emitLifecycleState("background");
    device.emitLifecycleState("active");
    await jest.advanceTimersByTimeAsync(0);

    expect(speechEngine.isListening()).toBe(true);
  });

  it("follows a permission that changed while the app was inactive", async () => {
    const { device, permissions, speechEngine } = await openRecorderSession();

    device.emitLifecycleState("inactive");
    permissions.statuses.microphone = "denied";
    device.emitLifecycleState("active");
    await jest.advanceTimersByTimeAsync(0);

    expect(speechEngine.isListening()).toBe(false);
  });

  it("yields the microphone to the video when a capture is silenced", async () => {
    const { audio, camera, speechEngine, store } = await startTestRecording();

    audio.captureStatus = "silenced";
    await jest.advanceTimersByTimeAsync(1000);

    expect(selectVoiceStatus(store.getState())).toBe("microphoneBusy");
    expect(speechEngine.isListening()).toBe(false);
    expect(camera.isRecording()).toBe(true);
  });
});

describe("a recording", () => {
  it.each<[string, string, (services: FakeServices) => void]>([
    ["an iOS call", "call", ({ speechEngine }) => speechEngine.failSession("interrupted")],
    ["an Android call", "call", ({ audio }) => (audio.captureStatus = "call")],
    ["backgrounding", "background", ({ device }) => device.emitLifecycleState("background")],
    ["99 MB of free space", "storage", ({ fileStorage }) => fileStorage.setFreeBytes(99e6)],
    ["a camera that stops", "camera", ({ camera }) => camera.stopRecording()],
    ["a camera that rejects", "camera", ({ camera }) => camera.rejectRecording("playable")],
  ])("is saved after %s with the reason %s", async (_, stopReason, interrupt) => {
    silenceWarnings();
    const { services, getVideo } = await startTestRecording();
    await jest.advanceTimersByTimeAsync(5000);

    interrupt(services);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await getVideo()).toMatchObject({ status: "ready", stopReason });
  });

  it("is saved after a viewfinder error", async () => {
    silenceWarnings();
    const { session, getVideo } = await startTestRecording();
    await jest.advanceTimersByTimeAsync(5000);

    session.handleCameraError(new Error("the camera was disconnected"));

    expect(await getVideo()).toMatchObject({ status: "ready", stopReason: "camera" });
  });

  it("has the reason call when the camera stops before the call is polled", async () => {
    const { services, camera, getVideo } = await startTestRecording();
    await jest.advanceTimersByTimeAsync(5000);

    services.audio.captureStatus = "call";
    camera.stopRecording();

    expect(await getVideo()).toMatchObject({ status: "ready", stopReason: "call" });
  });

  it("has the reason storage when the camera rejects on a full disk", async () => {
    silenceWarnings();
    const { camera, fileStorage, getVideo } = await startTestRecording();
    await jest.advanceTimersByTimeAsync(5000);

    fileStorage.setFreeBytes(50e6);
    camera.rejectRecording("playable");

    expect(await getVideo()).toMatchObject({ status: "ready", stopReason: "storage" });
  });

  it("continues under Control Center", async () => {
    const { camera, device } = await startTestRecording();

    device.emitLifecycleState("inactive");
    await jest.advanceTimersByTimeAsync(5000);

    expect(camera.isRecording()).toBe(true);
  });
});
