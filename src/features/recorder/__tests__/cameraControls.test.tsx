import { screen } from "@testing-library/react-native";

import { performGesture } from "@test/drivers/gestures";
import { openRecorder, startRecording } from "@test/drivers/recorder";
import { resizeWindow, WINDOW_SIZES } from "@test/drivers/window";
import { advanceTime, pressButton } from "@test/harness/renderApp";

function pinchCamera(scaleChange: number) {
  return performGesture("camera-pinch", [{ scale: 1 }, { scale: scaleChange, scaleChange }]);
}

describe("zoom", () => {
  it.each([
    [2.5, 2.5, "2.5×"],
    [20, 8, "8.0×"],
    [0.5, 1, "1.0×"],
  ])("follows a pinch by %d to the factor %d", async (scale, zoomFactor, label) => {
    const { camera } = await startRecording();

    await pinchCamera(scale);

    expect(camera.getViewfinderProps()).toMatchObject({ zoomFactor });
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it("goes to 2x on a press of its button", async () => {
    const { camera } = await openRecorder();

    await pressButton("Zoom, 1.0×");
    await advanceTime(50);

    expect(camera.getViewfinderProps()).toMatchObject({ zoomFactor: 2 });
  });

  it("returns to 1x when the camera is flipped", async () => {
    const { camera } = await openRecorder();
    await pinchCamera(4);

    await pressButton("Flip camera");
    await advanceTime(50);

    expect(camera.getViewfinderProps()).toMatchObject({ facing: "front", zoomFactor: 1 });
  });
});

describe("the torch", () => {
  it("can be switched on during a recording", async () => {
    const { camera } = await startRecording();

    await pressButton("Torch");

    expect(camera.getViewfinderProps()).toMatchObject({ isTorchOn: true });
  });

  it("is off and hidden on the front camera", async () => {
    const { camera } = await openRecorder();
    await pressButton("Torch");

    await pressButton("Flip camera");

    expect(camera.getViewfinderProps()).toMatchObject({ isTorchOn: false });
    expect(screen.queryByRole("button", { name: "Torch" })).not.toBeOnTheScreen();
  });
});

describe("the resolution", () => {
  it("steps from 1080p to 4K", async () => {
    const { camera } = await openRecorder();

    await pressButton("Resolution, 1080p");

    expect(camera.getViewfinderProps()).toMatchObject({ resolution: "2160p" });
  });

  it("falls back to one that the front camera supports", async () => {
    await openRecorder({ settings: { resolution: "2160p" } });

    await pressButton("Flip camera");

    expect(screen.getByRole("button", { name: "Resolution, 1080p" })).toBeOnTheScreen();
  });
});

describe("the grid", () => {
  it("starts from its default in Settings", async () => {
    await openRecorder({ settings: { gridOn: true } });

    expect(screen.getByTestId("camera-grid")).toBeOnTheScreen();
  });

  it("can be switched on during a recording", async () => {
    await startRecording();

    await pressButton("Grid");

    expect(screen.getByTestId("camera-grid")).toBeOnTheScreen();
  });
});

describe("a recording", () => {
  it.each(["landscape", "portrait"] as const)(
    "offers neither flip nor resolution in %s",
    async (orientation) => {
      await resizeWindow(WINDOW_SIZES[orientation]);

      await startRecording();

      const buttonNames = screen
        .getAllByRole("button")
        .map(({ props }) => String(props.accessibilityLabel));
      expect(buttonNames.sort()).toEqual([
        "Add marker",
        "Grid",
        "Stop recording",
        "Torch",
        "Zoom, 1.0×",
      ]);
    },
  );

  it("shows the elapsed time", async () => {
    await startRecording();

    await advanceTime(3100);

    expect(screen.getByLabelText("Recording time, 00:03")).toBeOnTheScreen();
  });

  it("keeps the screen awake and locks its orientation", async () => {
    const { device } = await startRecording();

    expect(device).toMatchObject({ keepAwakeCount: 1, orientationMode: "locked" });
  });

  it("releases the wake and orientation locks when it has been saved", async () => {
    const { device } = await startRecording();
    await advanceTime(1000);

    await pressButton("Stop recording");

    expect(device).toMatchObject({ keepAwakeCount: 0, orientationMode: "free" });
  });

  it("is titled with its weekday and time", async () => {
    await openRecorder();
    jest.setSystemTime(new Date(2027, 0, 5, 18, 0));

    await pressButton("Start recording");
    await advanceTime(1000);
    await pressButton("Stop recording");

    expect(screen.getByRole("heading", { name: "Tuesday class, 18:00" })).toBeOnTheScreen();
  });
});
