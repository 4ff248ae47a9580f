import type { CameraView, RecordingProgress } from "expo-camera";
import {
  addOrientationChangeListener,
  getOrientationAsync,
  type Orientation,
} from "expo-screen-orientation";
import { Platform } from "react-native";

import { logError } from "@/lib/logError";
import { createTaskQueue } from "@/lib/taskQueue";
import type { Camera } from "@/services/camera";

/** Operates one mounted `CameraView`. */
export type CameraController = Pick<Camera, "record" | "stopRecording"> & {
  handleProgress: (progress: RecordingProgress) => void;
  dispose: () => void;
};

type Recording = { onProgress: (recordedDurationMs: number) => void; isStopRequested: boolean };

/**
 * Android records with the display rotation at which the camera was bound. The returned function
 * rebinds it if the display has rotated since; a rebind would end a recording in progress.
 */
function createRotationUpdater(view: CameraView): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let boundOrientation: Orientation | undefined;

  async function rebindIfRotated(): Promise<void> {
    if (Platform.OS !== "android") return;
    const orientation = await getOrientationAsync();
    const hasRotated = boundOrientation !== undefined && boundOrientation !== orientation;
    if (hasRotated) await view.resumePreview();
    boundOrientation = orientation;
  }

  return () =>
    enqueueTask(rebindIfRotated).catch((error: unknown) => logError("rebindIfRotated", error));
}

export function createCameraController(view: CameraView): CameraController {
  let recording: Recording | null = null;

  const updateRotation = createRotationUpdater(view);
  void updateRotation();
  const orientationSubscription = addOrientationChangeListener(() => {
    if (!recording) void updateRotation();
  });

  return {
    async record(onProgress) {
      if (recording) throw new Error("record was called during a recording");
      recording = { onProgress, isStopRequested: false };
      try {
        // A half turn changes no dimension, so Android sends no orientation event for it.
        await updateRotation();
        // The iOS default is HEVC, which some recipients of a package cannot play.
        const result = await view.recordAsync({ codec: "avc1" });
        if (!result) throw new Error("recordAsync returned no file because the view is unmounted");
        return result.uri;
      } finally {
        recording = null;
      }
    },
    stopRecording() {
      if (!recording) return;
      recording.isStopRequested = true;
      view.stopRecording();
    },
    handleProgress({ duration }) {
      // The native recorder ignores a stop that arrives before it has started.
      if (recording?.isStopRequested) view.stopRecording();
      recording?.onProgress(Math.round(duration * 1000));
    },
    dispose: () => orientationSubscription.remove(),
  };
}
