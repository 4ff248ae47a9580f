import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import { type AnimatedStyle, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { clampPosition, type Point, type Rect, type Size } from "@/domain/videoViewport";

type PanelDragOptions = {
  /** The position of the panel until it is dragged. */
  defaultPosition: Point;
  bounds: Rect;
  isBodyDraggable: boolean;
};

type PanelDrag = {
  headerGesture: PanGesture;
  bodyGesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
  onLayout: (event: LayoutChangeEvent) => void;
};

/** Positions a draggable panel, keeping it inside `bounds` when either of them changes size. */
export function usePanelDrag({
  defaultPosition,
  bounds,
  isBodyDraggable,
}: PanelDragOptions): PanelDrag {
  const size = useSharedValue<Size>({ width: 0, height: 0 });
  const draggedPosition = useSharedValue<Point | null>(null);

  function movePanel({ changeX, changeY }: { changeX: number; changeY: number }): void {
    "worklet";
    const { x, y } = clampPosition(draggedPosition.get() ?? defaultPosition, size.get(), bounds);
    draggedPosition.set({ x: x + changeX, y: y + changeY });
  }

  const headerGesture = usePanGesture({ testID: "notes-panel-pan", onUpdate: movePanel });
  const bodyGesture = usePanGesture({
    testID: "note-pan",
    enabled: isBodyDraggable,
    onUpdate: movePanel,
  });

  const style = useAnimatedStyle(() => {
    const { x, y } = clampPosition(draggedPosition.get() ?? defaultPosition, size.get(), bounds);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    size.set({ width: layout.width, height: layout.height });
  }

  return { headerGesture, bodyGesture, style, onLayout: handleLayout };
}
