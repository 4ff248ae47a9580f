import { act, fireEvent, screen, within } from "@testing-library/react-native";

import type { FakeServices } from "@test/fakes/fakeServices";
import { advanceTime, pressButton } from "@test/harness/renderApp";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { renderSettings, selectTab } from "./settingsDriver";

const READOUT_INTERVAL_MS = 250;

describe("the mic test", () => {
  it.each([
    [-28, 1, "−28 dBFS, loud enough"],
    [-54, 1, "−54 dBFS, too quiet"],
    [-54, 2, "−48 dBFS, loud enough"],
  ])("reports %i dBFS at gain %i as %s", async (levelDbfs, micGain, expectedText) => {
    const { services } = await renderSettings({ settings: { micGain } });
    await pressButton("Start mic test");

    services.audio.emitLevel(levelDbfs);
    await advanceTime(READOUT_INTERVAL_MS);

    expect(screen.getByRole("meter")).toHaveAccessibilityValue({ text: expectedText });
  });

  it("moves the threshold mark during a drag of the sensitivity slider", async () => {
    await renderSettings();
    const slider = within(screen.getByRole("adjustable", { name: "Sensitivity" }));

    await fireEvent(
      slider.getByTestId("native-slider", { includeHiddenElements: true }),
      "valueChange",
      8,
    );

    expect(screen.getByLabelText("Loud enough from −56 dBFS")).toBeOnTheScreen();
  });

  it("can be retried after the microphone was unavailable", async () => {
    const { services } = await renderSettings();
    silenceWarnings();
    jest.spyOn(services.audio, "startMetering").mockRejectedValueOnce(new Error("input is in use"));
    await pressButton("Start mic test");

    await pressButton("Retry");

    expect(services.audio.isMetering).toBe(true);
  });
});

describe("the phrase test", () => {
  it.each([
    ["clip note", -30, "That would place a marker"],
    ["clip note", -60, "Heard, but too quiet"],
    ["drop your chin", -30, "Listening…"],
  ])("responds to %j at %i dBFS with %j", async (utterance, levelDbfs, expectedText) => {
    const { services } = await renderSettings();
    await pressButton("Start phrase test");

    services.speechEngine.emitLevel(levelDbfs);
    await act(() => services.speechEngine.speak(utterance));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(`Heard: “${utterance}”`)).toBeOnTheScreen();
  });

  it("starts listening after the missing language is downloaded", async () => {
    const { services } = await renderSettings();
    services.speechEngine.options.availability = "languageMissing";
    await pressButton("Start phrase test");

    await pressButton("Download English");

    expect(await screen.findByText("Listening…")).toBeOnTheScreen();
  });

  it("reports a failed language download", async () => {
    const { services } = await renderSettings();
    services.speechEngine.options.availability = "languageMissing";
    jest.spyOn(services.speechEngine, "downloadLanguage").mockRejectedValue(new Error("offline"));
    silenceWarnings();
    await pressButton("Start phrase test");

    await pressButton("Download English");

    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
  });

  it("explains that the phone has no offline recognition", async () => {
    const { services } = await renderSettings();
    services.speechEngine.options.availability = "unsupported";

    await pressButton("Start phrase test");

    expect(screen.getByText(/can’t recognise English offline/)).toBeOnTheScreen();
  });
});

describe.each([
  {
    name: "mic test",
    otherName: "phrase test",
    isRunning: ({ audio }: FakeServices) => audio.isMetering,
  },
  {
    name: "phrase test",
    otherName: "mic test",
    isRunning: ({ speechEngine }: FakeServices) => speechEngine.isListening(),
  },
])("the lifecycle of the $name", ({ name, otherName, isRunning }) => {
  it.each<[string, (services: FakeServices) => Promise<void>]>([
    ["Stop is pressed", () => pressButton(`Stop ${name}`)],
    ["the screen loses focus", () => selectTab("Library")],
    [
      "the app enters the background",
      ({ device }) => act(() => device.emitLifecycleState("background")),
    ],
  ])("releases the microphone when %s", async (_description, interruptTest) => {
    const { services } = await renderSettings();
    await pressButton(`Start ${name}`);
    expect(isRunning(services)).toBe(true);

    await interruptTest(services);
    await advanceTime(0);

    expect(isRunning(services)).toBe(false);
  });

  it("disables the other test while it runs", async () => {
    await renderSettings();

    await pressButton(`Start ${name}`);

    expect(screen.getByRole("button", { name: `Start ${otherName}` })).toBeDisabled();
  });

  it("keeps the screen awake only while it runs", async () => {
    const { services } = await renderSettings();

    await pressButton(`Start ${name}`);
    expect(services.device.keepAwakeCount).toBe(1);

    await pressButton(`Stop ${name}`);
    expect(services.device.keepAwakeCount).toBe(0);
  });

  it("offers the system settings when the microphone is denied", async () => {
    const { services } = await renderSettings();
    services.permissions.statuses.microphone = "denied";
    await pressButton(`Start ${name}`);

    await pressButton("Open settings");

    expect(services.permissions.settingsOpenCount).toBe(1);
  });
});
