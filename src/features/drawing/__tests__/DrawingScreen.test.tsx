import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Shape } from "@/domain/drawing";
import { performGesture } from "@test/gestures";
import { spyOnHardwareBack } from "@test/hardwareBack";
import { configureVideoMock, getVideoPlayer } from "@test/mocks/expoVideo";
import { advanceTime, pressButton, pressSheetButton, renderApp } from "@test/renderApp";
import { silenceWarnings } from "@test/silenceWarnings";

// The stage has the video's aspect ratio, so the frame fills it.
const STAGE_SIZE = { width: 400, height: 200 };
const TITLE = "Draw on marker 1";
const START = { x: 100, y: 50 };
const MIDDLE = { x: 200, y: 150 };
const END = { x: 300, y: 150 };
const STORED_LINE: Shape = {
  tool: "line",
  color: "blue",
  points: [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
  ],
};

async function openMarker() {
  await pressButton(/^Jazz/);
  await pressButton("Next marker");
}

async function openDrawingScreen({ isMirrored = false, drawing = [] as Shape[] } = {}) {
  const app = await renderApp({
    videos: [
      {
        id: "video",
        title: "Jazz",
        ...STAGE_SIZE,
        isMirrored,
        markers: [{ timeMs: 10_000, drawing }],
      },
    ],
  });
  await openMarker();
  await pressButton("Draw");
  await fireEvent(screen.getByTestId("video-stage"), "layout", {
    nativeEvent: { layout: STAGE_SIZE },
  });

  async function readStoredDrawing() {
    const [marker] = await app.database.markers.listByVideo("video");
    return marker?.drawing;
  }
  return { ...app, readStoredDrawing };
}

async function dragThrough(...points: { x: number; y: number }[]) {
  await performGesture("draw-pan", points);
}

async function drawAngle() {
  await pressButton("Angle");
  await dragThrough(START, MIDDLE);
  await dragThrough(MIDDLE, END);
}

function getStrokePaths() {
  return screen.queryAllByTestId("drawing-stroke").map(({ props }) => String(props.d));
}

describe("the frame", () => {
  it("is paused at the marker's time", async () => {
    await openDrawingScreen();

    expect(getVideoPlayer()).toMatchObject({ seekTargetsMs: [10_000], playing: false });
  });

  it("keeps unsaved shapes through a load failure and Retry", async () => {
    silenceWarnings();
    await openDrawingScreen();
    await dragThrough(START, END);

    await act(() => getVideoPlayer().simulateFailure("decoder error"));
    await pressButton("Retry");

    expect(getStrokePaths()).toHaveLength(1);
  });

  it("shows a loading state until the video is ready", async () => {
    await renderApp({ videos: [{ title: "Jazz", markers: [{ timeMs: 10_000 }] }] });
    await openMarker();
    configureVideoMock({ loadDelayMs: 1000 });

    await pressButton("Draw");
    expect(screen.getByLabelText("Loading the frame")).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.queryByLabelText("Loading the frame")).not.toBeOnTheScreen();
  });
});

describe("the tools", () => {
  const start = { x: 0.25, y: 0.25 };
  const middle = { x: 0.5, y: 0.75 };
  const end = { x: 0.75, y: 0.75 };

  it.each([
    { name: "Pen", tool: "pen", points: [start, middle, end] },
    { name: "Line", tool: "line", points: [start, end] },
    { name: "Arrow", tool: "arrow", points: [start, end] },
    { name: "Circle", tool: "circle", points: [start, end] },
  ])("store a drag with $name as fractions of the frame", async ({ name, tool, points }) => {
    const { readStoredDrawing } = await openDrawingScreen();

    await pressButton(name);
    await dragThrough(START, MIDDLE, END);
    await pressButton("Save");

    expect(await readStoredDrawing()).toEqual([{ tool, color: "red", points }]);
  });

  it("ask for the second ray of an angle after the first", async () => {
    await openDrawingScreen();

    await pressButton("Angle");
    await dragThrough(START, MIDDLE);

    expect(screen.getByText("Now drag on from the joint")).toBeOnTheScreen();
  });

  it("label an angle with its degrees", async () => {
    await openDrawingScreen();

    await drawAngle();

    expect(screen.getByLabelText("135°")).toBeOnTheScreen();
  });

  it("use the selected color", async () => {
    const { readStoredDrawing } = await openDrawingScreen();

    await fireEvent.press(screen.getByRole("radio", { name: "Green" }));
    await dragThrough(START, END);
    await pressButton("Save");

    expect(await readStoredDrawing()).toMatchObject([{ color: "green" }]);
  });

  it("store unmirrored points for a mirrored video", async () => {
    const { readStoredDrawing } = await openDrawingScreen({ isMirrored: true });

    await dragThrough(START, MIDDLE);
    await pressButton("Save");

    expect(await readStoredDrawing()).toMatchObject([{ points: [{ x: 0.75, y: 0.25 }, middle] }]);
  });

  it("store the frame points under the finger while zoomed", async () => {
    const { readStoredDrawing } = await openDrawingScreen();
    const center = { focalX: 200, focalY: 100 };
    await performGesture("stage-pinch", [
      { ...center, scale: 1 },
      { ...center, scale: 2 },
    ]);

    await dragThrough(START, END);
    await pressButton("Save");

    expect(await readStoredDrawing()).toMatchObject([
      {
        points: [
          { x: 0.375, y: 0.375 },
          { x: 0.625, y: 0.625 },
        ],
      },
    ]);
  });

  it("draw nothing with two fingers", async () => {
    await openDrawingScreen();

    await performGesture("draw-pan", [START, { ...END, numberOfPointers: 2 }]);

    expect(getStrokePaths()).toEqual([]);
  });

  it("remove the newest shape on Undo", async () => {
    await openDrawingScreen({ drawing: [STORED_LINE] });
    await dragThrough(START, END);

    await pressButton("Undo");

    expect(getStrokePaths()).toEqual(["M0 0 L400 200"]);
  });

  it("remove a stored drawing on Clear", async () => {
    const { readStoredDrawing } = await openDrawingScreen({ drawing: [STORED_LINE] });

    await pressButton("Clear");
    await pressButton("Save");

    expect(await readStoredDrawing()).toEqual([]);
  });
});

describe("Save", () => {
  it("gives Player a drawing that is identical after a restart", async () => {
    const { relaunchApp } = await openDrawingScreen();
    await dragThrough(START, { x: 133.3, y: 71.7 }, END);
    await drawAngle();
    await pressButton("Save");
    const expectedPaths = getStrokePaths();

    await relaunchApp();
    await openMarker();

    expect(expectedPaths).toHaveLength(2);
    expect(getStrokePaths()).toEqual(expectedPaths);
  });

  it("shows a failed write and keeps the drawing on screen", async () => {
    silenceWarnings();
    const { services } = await openDrawingScreen();
    await dragThrough(START, END);
    jest.spyOn(services.sqlConnection, "execute").mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await pressButton("Save");

    expect(screen.getByText("Couldn’t save that change. Try again.")).toBeOnTheScreen();
    expect(getStrokePaths()).toHaveLength(1);
  });
});

describe("Cancel", () => {
  it("closes the screen when nothing has changed", async () => {
    await openDrawingScreen({ drawing: [STORED_LINE] });

    await pressButton("Cancel");

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  it("keeps the changes after Keep drawing", async () => {
    await openDrawingScreen();
    await dragThrough(START, END);

    await pressButton("Cancel");
    await pressSheetButton("Keep drawing");

    expect(getStrokePaths()).toHaveLength(1);
  });

  it("closes the screen without a write after Discard", async () => {
    const { readStoredDrawing } = await openDrawingScreen({ drawing: [STORED_LINE] });
    await dragThrough(START, END);

    await pressButton("Cancel");
    await pressSheetButton("Discard");

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
    expect(await readStoredDrawing()).toEqual([STORED_LINE]);
  });
});

describe("Android's back button", () => {
  it("asks before discarding changes", async () => {
    const pressHardwareBack = spyOnHardwareBack();
    await openDrawingScreen();
    await dragThrough(START, END);

    await pressHardwareBack();

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});
