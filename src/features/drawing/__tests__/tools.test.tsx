import { fireEvent, screen } from "@testing-library/react-native";

import { performGesture } from "@test/drivers/gestures";
import { pressButton } from "@test/harness/renderApp";

import {
  dragThroughPoints,
  drawAngle,
  END,
  getStrokePaths,
  MIDDLE,
  openDrawingScreen,
  START,
  STORED_LINE,
} from "./drawingDriver";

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
    await dragThroughPoints(START, MIDDLE, END);
    await pressButton("Save");

    expect(await readStoredDrawing()).toEqual([{ tool, color: "red", points }]);
  });

  it("prompt for the second ray of an angle after the first", async () => {
    await openDrawingScreen();

    await pressButton("Angle");
    await dragThroughPoints(START, MIDDLE);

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
    await dragThroughPoints(START, END);
    await pressButton("Save");

    expect(await readStoredDrawing()).toMatchObject([{ color: "green" }]);
  });

  it("store unmirrored points for a mirrored video", async () => {
    const { readStoredDrawing } = await openDrawingScreen({ isMirrored: true });

    await dragThroughPoints(START, MIDDLE);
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

    await dragThroughPoints(START, END);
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
    await dragThroughPoints(START, END);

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
