import { act, screen } from "@testing-library/react-native";

import { openRecorder, startRecording } from "@test/drivers/recorder";
import { createFakeServices } from "@test/fakes/fakeServices";
import { createVideoFile } from "@test/fixtures/videoFile";
import { advanceTime, pressButton } from "@test/harness/renderApp";
import { silenceWarnings } from "@test/support/silenceWarnings";

async function openWithoutCamera() {
  const services = await createFakeServices();
  services.permissions.statuses.camera = "denied";
  return openRecorder({ services });
}

async function openWithFreeBytes(freeBytes: number) {
  const services = await createFakeServices();
  services.fileStorage.setFreeBytes(freeBytes);
  return openRecorder({ services });
}

describe("the camera permission", () => {
  it("is explained while the system asks for it", async () => {
    const services = await createFakeServices();
    services.permissions.statuses.camera = "undetermined";
    jest.spyOn(services.permissions, "request").mockReturnValue(new Promise(() => undefined));

    await openRecorder({ services });

    expect(screen.getByRole("heading", { name: "Before you film" })).toBeOnTheScreen();
  });

  it("offers the system settings when denied", async () => {
    const { permissions } = await openWithoutCamera();

    await pressButton("Open settings");

    expect(permissions.settingsOpenCount).toBe(1);
  });

  it("offers an import when denied", async () => {
    const { gallery } = await openWithoutCamera();
    gallery.setNextPickedVideo(createVideoFile({ durationMs: 60_000 }));

    await pressButton("Import a video instead");

    expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("is used once it has been granted in the system settings", async () => {
    const { device, permissions } = await openWithoutCamera();

    await act(() => device.emitLifecycleState("background"));
    permissions.statuses.camera = "granted";
    await act(() => device.emitLifecycleState("active"));

    expect(await screen.findByRole("button", { name: "Start recording" })).toBeEnabled();
  });
});

describe("storage", () => {
  it("is shown as the recordable duration", async () => {
    await openWithFreeBytes(27e9);

    expect(screen.getByText(/Room for about 3 h 20 min$/)).toBeOnTheScreen();
  });

  it("allows a recording, with a warning, below 500 MB", async () => {
    await openWithFreeBytes(420e6);

    expect(screen.getByText(/^Only 420 MB is free.* after 2 min/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start recording" })).toBeEnabled();
  });

  it("prevents a recording, with the reason, below 100 MB", async () => {
    await openWithFreeBytes(80e6);

    expect(screen.getByText("Not enough space to record")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start recording" })).toBeDisabled();
  });
});

describe("failure handling", () => {
  beforeEach(() => {
    silenceWarnings();
  });

  it("restarts a camera that failed to start on Retry", async () => {
    const services = await createFakeServices();
    services.camera.options.mountError = new Error("the camera is in use");
    await openRecorder({ services });

    services.camera.options.mountError = null;
    await pressButton("Retry");

    expect(screen.getByRole("button", { name: "Start recording" })).toBeEnabled();
  });

  it("reports a recording that produced no file", async () => {
    const { camera } = await startRecording();

    await act(() => camera.rejectRecording("none"));

    expect(await screen.findByText("Nothing was recorded")).toBeOnTheScreen();
  });

  it("completes a failed save on Retry", async () => {
    const { fileStorage } = await startRecording();
    jest.spyOn(fileStorage, "moveFile").mockRejectedValueOnce(new Error("I/O error"));
    await advanceTime(1000);
    await pressButton("Stop recording");

    await pressButton("Retry");

    expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
  });
});

describe("the end of a recording", () => {
  it("shows a saving state until the video is committed", async () => {
    const { fileStorage } = await startRecording();
    jest.spyOn(fileStorage, "moveFile").mockReturnValue(new Promise(() => undefined));
    await advanceTime(1000);

    await pressButton("Stop recording");

    expect(screen.getByText("Saving your class…")).toBeOnTheScreen();
  });

  it("restores playback audio only after the camera and recognition have stopped", async () => {
    const { audio, camera, speechEngine } = await startRecording();
    const captureStates: unknown[] = [];
    jest.spyOn(audio, "restorePlayback").mockImplementation(async () => {
      captureStates.push({
        viewfinder: camera.getViewfinderProps(),
        isListening: speechEngine.isListening(),
      });
    });
    await advanceTime(1000);

    await pressButton("Stop recording");

    expect(captureStates).toEqual([{ viewfinder: null, isListening: false }]);
  });

  it("shows in Player that a call stopped it", async () => {
    const { speechEngine } = await startRecording();
    await advanceTime(1000);

    await act(() => speechEngine.failSession("interrupted"));

    expect(await screen.findByText("A call stopped the recording")).toBeOnTheScreen();
  });

  it("shows in Player that the gallery save was denied", async () => {
    const services = await createFakeServices();
    services.permissions.statuses.gallery = "denied";
    await startRecording({ services });
    await advanceTime(1000);

    await pressButton("Stop recording");

    expect(await screen.findByText("Not saved to your gallery")).toBeOnTheScreen();
  });
});
