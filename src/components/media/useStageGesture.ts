import {
  type ComposedGesture,
  type PanGesture,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { clampZoom, NO_ZOOM, scaleZoom } from "@/domain/videoViewport";
import { durations } from "@/theme";

import type { VideoViewport } from "./useVideoViewport";

const MAX_TAP_DISTANCE = 16;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const MAX_DOUBLE_TAP_DELAY_MS = 250;

export type StageGestureOptions = {
  /** Receives stage coordinates. With it, the stage pans only with two fingers. */
  oneFingerGesture?: PanGesture;
  onTap?: () => void;
};

/** Pinch zooms, a drag pans, and a double tap resets the zoom. */
export function useStageGesture(
  { stageSize, frame, zoom, zoomScale, setZoomScale }: VideoViewport,
  { oneFingerGesture, onTap }: StageGestureOptions,
): ComposedGesture {
  const pinch = usePinchGesture({
    testID: "stage-pinch",
    onUpdate: ({ scaleChange, focalX, focalY, numberOfPointers }) => {
      // The focal point moves to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      const scaledZoom = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame);
      zoom.set(clampZoom(scaledZoom, frame, stageSize));
    },
    onDeactivate: () => {
      scheduleOnRN(setZoomScale, zoom.get().scale);
    },
  });

  const pan = usePanGesture({
    testID: "stage-pan",
    minPointers: oneFingerGesture ? 2 : 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, offsetX, offsetY } = zoom.get();
      const pannedZoom = { scale, offsetX: offsetX + changeX, offsetY: offsetY + changeY };
      zoom.set(clampZoom(pannedZoom, frame, stageSize));
    },
  });

  const doubleTap = useTapGesture({
    testID: "stage-double-tap",
    // While it is enabled, it delays a single tap by `maxDelay`.
    enabled: zoomScale > 1,
    numberOfTaps: 2,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: () => {
      zoom.set(withTiming({ ...NO_ZOOM }, { duration: durations.normalMs }));
      scheduleOnRN(setZoomScale, NO_ZOOM.scale);
    },
  });

  const singleTap = useTapGesture({
    testID: "stage-tap",
    enabled: onTap !== undefined,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => {
      if (onTap) scheduleOnRN(onTap);
    },
  });

  const drags = useSimultaneousGestures(
    pinch,
    pan,
    ...(oneFingerGesture ? [oneFingerGesture] : []),
  );
  const taps = useExclusiveGestures(doubleTap, singleTap);
  return useCompetingGestures(drags, taps);
}
