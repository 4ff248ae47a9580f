import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePinchGesture } from "react-native-gesture-handler";

import { clamp } from "@/lib/clamp";
import { useAppSelector, useServices } from "@/store/hooks";
import type { RecorderSession } from "@/store/recorder/recorderSession";
import { selectIsMuted } from "@/store/recorder/recorderSlice";
import { selectSettings } from "@/store/settings/settingsSlice";

import type { CameraOptions } from "../hooks/useCameraOptions";
import { useIsMarkerRecent } from "../hooks/useIsMarkerRecent";
import { useZoomFactor } from "../hooks/useZoomFactor";

const TORCH_BLINK_MS = 300;

type CameraPreviewProps = { session: RecorderSession; options: CameraOptions };

export function CameraPreview({ session, options }: CameraPreviewProps): ReactElement {
  const { zoomFactor, maxZoomFactor, hasTorch, isTorchOn } = options;
  const { Viewfinder } = useServices().camera;
  const isMuted = useAppSelector(selectIsMuted);
  const { torchBlinkEnabled } = useAppSelector(selectSettings);
  const isBlinking = useIsMarkerRecent(TORCH_BLINK_MS) && torchBlinkEnabled && hasTorch;
  const currentZoomFactor = useZoomFactor(zoomFactor, 2);

  const pinch = usePinchGesture({
    testID: "camera-pinch",
    onUpdate: ({ scaleChange }) => {
      zoomFactor.set(clamp(zoomFactor.get() * scaleChange, 1, maxZoomFactor));
    },
  });

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Viewfinder
          facing={options.facing}
          resolution={options.resolution}
          isMuted={isMuted}
          isTorchOn={isBlinking ? !isTorchOn : isTorchOn}
          zoomFactor={currentZoomFactor}
          maxZoomFactor={maxZoomFactor}
          onReady={session.handleCameraReady}
          onError={session.handleCameraError}
        />
      </View>
    </GestureDetector>
  );
}
