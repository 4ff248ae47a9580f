import { act, screen } from "@testing-library/react-native";

import { startRecording } from "@test/drivers/recorder";
import { advanceTime, pressButton } from "@test/harness/renderApp";

describe("a new marker", () => {
  it("plays a light haptic", async () => {
    const { device } = await startRecording();

    await pressButton("Add marker");

    expect(device.playedHaptics.at(-1)).toBe("light");
  });

  it("is counted on the Mark button", async () => {
    await startRecording();

    await pressButton("Add marker");

    expect(screen.getByRole("button", { name: "Add marker" })).toHaveAccessibilityValue({
      text: "1 marker",
    });
  });

  it.each([
    [500, 1],
    [2000, 0],
  ])("flashes the edge of the screen: after %d ms the opacity is %d", async (delayMs, opacity) => {
    await startRecording();

    await pressButton("Add marker");
    // A state change renders at the end of a step, so the fade needs a second one.
    await advanceTime(delayMs - 400);
    await advanceTime(400);

    expect(screen.getByTestId("marker-flash")).toHaveAnimatedStyle({ opacity });
  });

  it("does not blink the torch by default", async () => {
    const { camera } = await startRecording();

    await pressButton("Add marker");

    expect(camera.getViewfinderProps()).toMatchObject({ isTorchOn: false });
  });

  it("blinks the torch for 300 ms when torchBlinkEnabled is true", async () => {
    const { camera } = await startRecording({ settings: { torchBlinkEnabled: true } });

    await pressButton("Add marker");

    expect(camera.getViewfinderProps()).toMatchObject({ isTorchOn: true });
    await advanceTime(300);
    expect(camera.getViewfinderProps()).toMatchObject({ isTorchOn: false });
  });

  it("shows a toast when it is merged", async () => {
    await startRecording();
    await advanceTime(2000);

    await pressButton("Add marker");
    await pressButton("Add marker");

    expect(screen.getByText("Merged with marker 1")).toBeOnTheScreen();
  });
});

describe("the note bar", () => {
  it("shows the live transcript", async () => {
    const { speak } = await startRecording();

    await speak("clip note left arm");

    expect(screen.getByText("Listening for note…")).toBeOnTheScreen();
    expect(screen.getByText("left arm")).toBeOnTheScreen();
  });

  it("disappears when the note ends", async () => {
    const { speak } = await startRecording();
    await speak("clip note left arm");

    await advanceTime(1500);

    expect(screen.queryByText("Listening for note…")).not.toBeOnTheScreen();
  });

  it("is replaced by a message when the note fails", async () => {
    const { speak, speechEngine } = await startRecording();
    await speak("clip note");

    await act(() => speechEngine.failSession("unsupported"));

    expect(screen.getByText(/^Didn’t catch that/)).toBeOnTheScreen();
  });
});
