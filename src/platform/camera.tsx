import { CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { clamp } from "@/lib/clamp";
import type { Camera, ViewfinderProps } from "@/services/camera";
import type { FileStorage } from "@/services/fileStorage";
import { CaptureDevice } from "@modules/floornote-native";

import { createCameraController, type CameraController } from "./cameraController";

const OUTPUT_DIRECTORY = "Camera";

/** Inverts expo-camera's scale, where the factor is `max ** zoom` on iOS, `zoom * max` on Android. */
function normalizeZoom(zoomFactor: number, maxZoomFactor: number): number {
  const factor = clamp(zoomFactor, 1, maxZoomFactor);
  if (factor === 1) return 0;
  return Platform.OS === "ios"
    ? Math.log(factor) / Math.log(maxZoomFactor)
    : factor / maxZoomFactor;
}

export function createCamera(fileStorage: FileStorage): Camera {
  let controller: CameraController | null = null;

  function attachView(view: CameraView | null): void {
    controller?.dispose();
    controller = view && createCameraController(view);
  }

  function Viewfinder(props: ViewfinderProps): ReactElement {
    return (
      <CameraView
        ref={attachView}
        style={StyleSheet.absoluteFill}
        mode="video"
        // On iOS this keeps a landscape recording upright under the system's rotation lock.
        responsiveOrientationWhenOrientationLocked
        facing={props.facing}
        videoQuality={props.resolution}
        mute={props.isMuted}
        enableTorch={props.isTorchOn}
        zoom={normalizeZoom(props.zoomFactor, props.maxZoomFactor)}
        onCameraReady={props.onReady}
        onMountError={({ message }) => props.onError(new Error(message))}
        onRecordingProgress={(progress) => controller?.handleProgress(progress)}
      />
    );
  }

  return {
    Viewfinder,
    getCapabilities: (facing) => CaptureDevice.getCameraCapabilities(facing),
    async record(onProgress) {
      if (!controller) throw new Error("record requires a mounted Viewfinder");
      return controller.record(onProgress);
    },
    stopRecording: () => controller?.stopRecording(),
    listOutputFiles: () => fileStorage.listFiles(fileStorage.getCacheUri(OUTPUT_DIRECTORY)),
  };
}
