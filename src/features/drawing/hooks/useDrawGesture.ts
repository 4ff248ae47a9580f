import { type PanGesture, usePanGesture } from "react-native-gesture-handler";

import type { VideoViewport } from "@/components/media/useVideoViewport";
import type { EditorEvent } from "@/domain/drawingEditor";
import { type Point, toFramePoint } from "@/domain/videoViewport";

// A shorter movement is a tap, which draws nothing and can be half of a double tap.
const MIN_DRAG_DISTANCE = 6;

/** Converts one-finger drags to editor events. A second finger starts a zoom and cancels the drag. */
export function useDrawGesture(
  { frame, zoom }: VideoViewport,
  isMirrored: boolean,
  onEvent: (event: EditorEvent) => void,
): PanGesture {
  function emitPoint(type: "dragStart" | "dragMove", { x, y }: Point): void {
    onEvent({ type, point: toFramePoint({ x, y }, frame, zoom.get(), isMirrored) });
  }

  function handleMove(event: Point & { numberOfPointers: number }): void {
    if (event.numberOfPointers === 1) emitPoint("dragMove", event);
  }

  return usePanGesture({
    testID: "draw-pan",
    runOnJS: true,
    minDistance: MIN_DRAG_DISTANCE,
    onBegin: (event) => emitPoint("dragStart", event),
    onActivate: (event) => handleMove(event),
    onUpdate: (event) => handleMove(event),
    onTouchesDown: ({ numberOfTouches }) => {
      if (numberOfTouches > 1) onEvent({ type: "dragCancel" });
    },
    onFinalize: ({ canceled }) => onEvent({ type: canceled ? "dragCancel" : "dragEnd" }),
  });
}
