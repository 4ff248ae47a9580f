import { act, screen } from "@testing-library/react-native";

import { spyOnHardwareBack } from "@test/drivers/hardwareBack";
import { openRecorder, startRecording } from "@test/drivers/recorder";
import { advanceTime, pressButton, pressSheetButton } from "@test/harness/renderApp";

async function pressBackDuringRecording() {
  const pressHardwareBack = spyOnHardwareBack();
  const app = await startRecording();
  await advanceTime(1000);
  await pressHardwareBack();
  return app;
}

describe("Back", () => {
  it("returns to the Library before a recording", async () => {
    await openRecorder();

    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "No videos yet" })).toBeOnTheScreen();
  });

  it("keeps recording when its confirmation is declined", async () => {
    const { camera } = await pressBackDuringRecording();

    await pressSheetButton("Keep going");

    expect(camera.isRecording()).toBe(true);
  });

  it("saves the recording when its confirmation is accepted", async () => {
    await pressBackDuringRecording();

    await pressSheetButton("Stop and save");

    expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("closes its confirmation when the recording stops automatically", async () => {
    const { device, fileStorage } = await pressBackDuringRecording();
    jest.spyOn(fileStorage, "moveFile").mockReturnValue(new Promise(() => undefined));

    await act(() => device.emitLifecycleState("background"));

    expect(screen.queryByText("Stop recording?")).not.toBeOnTheScreen();
  });
});
