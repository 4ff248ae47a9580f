import { useEffect, useMemo, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import {
  clampZoom,
  fitFrame,
  NO_ZOOM,
  type Rect,
  type Size,
  type Zoom,
} from "@/domain/videoViewport";

export type VideoViewport = {
  stageSize: Size;
  /** The frame's rectangle in the stage, without zoom. */
  frame: Rect;
  zoom: SharedValue<Zoom>;
  /** The scale at the end of the last gesture, for rendering; `zoom` also changes during one. */
  zoomScale: number;
  setZoomScale: (scale: number) => void;
  onLayout: (event: LayoutChangeEvent) => void;
};

/** Holds the geometry of a `VideoStage`, which has the window's size until its first layout. */
export function useVideoViewport({ width, height }: Size, bottomClearance = 0): VideoViewport {
  const windowSize = useWindowDimensions();
  const [stageSize, setStageSize] = useState({
    width: windowSize.width,
    height: windowSize.height,
  });
  const [zoomScale, setZoomScale] = useState(NO_ZOOM.scale);
  const zoom = useSharedValue(NO_ZOOM);
  const frame = useMemo(
    () => fitFrame({ width, height }, stageSize, bottomClearance),
    [width, height, stageSize, bottomClearance],
  );

  useEffect(() => {
    zoom.set(clampZoom(zoom.get(), frame, stageSize));
  }, [zoom, frame, stageSize]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setStageSize({ width: layout.width, height: layout.height });
  }

  return { stageSize, frame, zoom, zoomScale, setZoomScale, onLayout: handleLayout };
}
