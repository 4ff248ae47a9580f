import { useEffect, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { chooseResolution, getNextResolution } from "@/domain/resolution";
import type { Resolution } from "@/domain/settings";
import { logError } from "@/lib/logError";
import type { CameraCapabilities, CameraFacing } from "@/services/camera";
import { useAppSelector, useServices } from "@/store/hooks";
import { selectCameraStatus } from "@/store/recorder/recorderSlice";
import { selectSettings } from "@/store/settings/settingsSlice";

const UNKNOWN_CAPABILITIES: CameraCapabilities = { maxZoomFactor: 1, resolutions: [] };

export type CameraOptions = {
  facing: CameraFacing;
  resolution: Resolution;
  zoomFactor: SharedValue<number>;
  maxZoomFactor: number;
  hasTorch: boolean;
  isTorchOn: boolean;
  isGridOn: boolean;
  flipCamera: () => void;
  cycleResolution: () => void;
  toggleTorch: () => void;
  toggleGrid: () => void;
};

/** Holds the camera options until unmount. They start from the defaults in Settings. */
export function useCameraOptions(): CameraOptions {
  const { camera } = useServices();
  const settings = useAppSelector(selectSettings);
  const cameraStatus = useAppSelector(selectCameraStatus);
  const zoomFactor = useSharedValue(1);
  const [facing, setFacing] = useState<CameraFacing>("back");
  const [capabilities, setCapabilities] = useState(UNKNOWN_CAPABILITIES);
  const [preferredResolution, setPreferredResolution] = useState(settings.resolution);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isGridOn, setIsGridOn] = useState(settings.gridOn);
  const resolution = chooseResolution(preferredResolution, capabilities.resolutions);

  // On iOS the maximum zoom depends on the active format, so on `cameraStatus` and `resolution`.
  useEffect(() => {
    let isStale = false;
    camera.getCapabilities(facing).then(
      (nextCapabilities) => {
        if (isStale) return;
        setCapabilities(nextCapabilities);
        zoomFactor.set(Math.min(zoomFactor.get(), nextCapabilities.maxZoomFactor));
      },
      (error: unknown) => logError("getCapabilities", error),
    );
    return () => {
      isStale = true;
    };
  }, [camera, cameraStatus, facing, resolution, zoomFactor]);

  return {
    facing,
    resolution,
    zoomFactor,
    maxZoomFactor: capabilities.maxZoomFactor,
    hasTorch: facing === "back",
    isTorchOn,
    isGridOn,
    flipCamera() {
      setFacing(facing === "back" ? "front" : "back");
      setIsTorchOn(false);
      zoomFactor.set(1);
    },
    cycleResolution() {
      setPreferredResolution(getNextResolution(resolution, capabilities.resolutions));
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    toggleGrid: () => setIsGridOn(!isGridOn),
  };
}
