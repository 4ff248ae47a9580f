import { fireEvent, screen } from "@testing-library/react-native";

import type { Shape } from "@/domain/drawing";
import { performGesture } from "@test/drivers/gestures";
import { pressButton, renderApp } from "@test/harness/renderApp";

// The stage has the video's aspect ratio, so the frame fills it.
const STAGE_SIZE = { width: 400, height: 200 };
export const START = { x: 100, y: 50 };
export const MIDDLE = { x: 200, y: 150 };
export const END = { x: 300, y: 150 };
export const STORED_LINE: Shape = {
  tool: "line",
  color: "blue",
  points: [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
  ],
};

export async function openMarker() {
  await pressButton(/^Jazz/);
  await pressButton("Next marker");
}

export async function openDrawingScreen({ isMirrored = false, drawing = [] as Shape[] } = {}) {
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

export async function dragThroughPoints(...points: { x: number; y: number }[]) {
  await performGesture("draw-pan", points);
}

export async function drawAngle() {
  await pressButton("Angle");
  await dragThroughPoints(START, MIDDLE);
  await dragThroughPoints(MIDDLE, END);
}

export function getStrokePaths() {
  return screen.queryAllByTestId("drawing-stroke").map(({ props }) => String(props.d));
}
