import { act, screen } from "@testing-library/react-native";

import { spyOnHardwareBack } from "@test/drivers/hardwareBack";
import { advanceTime, pressButton, pressSheetButton, renderApp } from "@test/harness/renderApp";
import { configureVideoMock, getVideoPlayer } from "@test/mocks/expoVideo";
import { silenceWarnings } from "@test/support/silenceWarnings";

import {
  dragThroughPoints,
  drawAngle,
  END,
  getStrokePaths,
  openDrawingScreen,
  openMarker,
  START,
  STORED_LINE,
} from "./drawingDriver";

const TITLE = "Draw on marker 1";

describe("the frame", () => {
  it("is paused at the marker's time", async () => {
    await openDrawingScreen();

    expect(getVideoPlayer()).toMatchObject({ seekTargetsMs: [10_000], playing: false });
  });

  it("keeps unsaved shapes through a load failure and Retry", async () => {
    silenceWarnings();
    await openDrawingScreen();
    await dragThroughPoints(START, END);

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

describe("Save", () => {
  it("stores a drawing that Player renders identically after a relaunch", async () => {
    const { relaunchApp } = await openDrawingScreen();
    await dragThroughPoints(START, { x: 133.3, y: 71.7 }, END);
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
    await dragThroughPoints(START, END);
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
    await dragThroughPoints(START, END);

    await pressButton("Cancel");
    await pressSheetButton("Keep drawing");

    expect(getStrokePaths()).toHaveLength(1);
  });

  it("closes the screen without a write after Discard", async () => {
    const { readStoredDrawing } = await openDrawingScreen({ drawing: [STORED_LINE] });
    await dragThroughPoints(START, END);

    await pressButton("Cancel");
    await pressSheetButton("Discard");

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
    expect(await readStoredDrawing()).toEqual([STORED_LINE]);
  });
});

describe("Android's back button", () => {
  it("requires confirmation before discarding changes", async () => {
    const pressHardwareBack = spyOnHardwareBack();
    await openDrawingScreen();
    await dragThroughPoints(START, END);

    await pressHardwareBack();

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});
