import { act, screen } from "@testing-library/react-native";

import type { SpeechAvailability } from "@/services/speechEngine";
import { openRecorder, startRecording } from "@test/drivers/recorder";
import { createFakeServices } from "@test/fakes/fakeServices";
import { advanceTime, pressButton } from "@test/harness/renderApp";

async function openWithAvailability(availability: SpeechAvailability) {
  const services = await createFakeServices();
  services.speechEngine.options.availability = availability;
  return openRecorder({ services });
}

async function openWithoutMicrophone() {
  const services = await createFakeServices();
  services.permissions.statuses.microphone = "denied";
  return openRecorder({ services });
}

describe("the voice indicator", () => {
  it("shows that voice is ready before Record is pressed", async () => {
    await openRecorder();

    expect(screen.getByText(/^Voice ready/)).toBeOnTheScreen();
  });

  it("follows a restart of the engine", async () => {
    const { speechEngine } = await startRecording();

    await act(() => speechEngine.endSession());

    expect(screen.getByText("Starting…")).toBeOnTheScreen();
    await advanceTime(300);
    expect(screen.getByText("Listening")).toBeOnTheScreen();
  });
});

describe("a denied microphone", () => {
  it("mutes the camera", async () => {
    const { camera } = await openWithoutMicrophone();

    expect(camera.getViewfinderProps()).toMatchObject({ isMuted: true });
  });

  it("shows that no audio is recorded", async () => {
    await openWithoutMicrophone();

    expect(screen.getByText(/no sound is recorded/)).toBeOnTheScreen();
  });

  it("offers the system settings", async () => {
    const { permissions } = await openWithoutMicrophone();

    await pressButton("Open settings");

    expect(permissions.settingsOpenCount).toBe(1);
  });

  it("does not offer to leave the app during a recording", async () => {
    await openWithoutMicrophone();

    await pressButton("Start recording");

    expect(screen.queryByRole("button", { name: "Open settings" })).not.toBeOnTheScreen();
  });

  it("is used once it has been granted in the system settings", async () => {
    const { device, permissions } = await openWithoutMicrophone();

    await act(() => device.emitLifecycleState("background"));
    permissions.statuses.microphone = "granted";
    await act(() => device.emitLifecycleState("active"));

    expect(await screen.findByText(/^Voice ready/)).toBeOnTheScreen();
  });
});

describe('the "Voice marking off" banner', () => {
  it("switches the wake phrase on", async () => {
    await openRecorder({ settings: { wakeEnabled: false } });

    await pressButton("Turn on");

    expect(screen.getByText(/^Voice ready/)).toBeOnTheScreen();
  });

  it("downloads a missing language", async () => {
    await openWithAvailability("languageMissing");

    await pressButton("Download English");

    expect(screen.getByText(/^Voice ready/)).toBeOnTheScreen();
  });

  it("explains a phone without on-device recognition", async () => {
    await openWithAvailability("unsupported");

    expect(screen.getByText(/can’t recognise English offline/)).toBeOnTheScreen();
  });

  it("retries a failed engine during a recording", async () => {
    const { speak, speechEngine } = await startRecording();
    await act(() => speechEngine.failSession("notAllowed"));

    await pressButton("Retry");
    await speak("clip note");

    expect(await screen.findByText(/^Marker 1 at/)).toBeOnTheScreen();
  });

  it("can be dismissed before a recording, to uncover the viewfinder", async () => {
    await openWithAvailability("unsupported");

    await pressButton("Dismiss");

    expect(screen.queryByText("Voice marking off")).not.toBeOnTheScreen();
  });

  it("leaves only the indicator when it is dismissed during a recording", async () => {
    await startRecording({ settings: { wakeEnabled: false } });

    await pressButton("Dismiss");

    expect(screen.queryByText("Voice marking off")).not.toBeOnTheScreen();
    expect(screen.getByText("Voice off")).toBeOnTheScreen();
  });
});
