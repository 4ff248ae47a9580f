import { randomUUID } from "node:crypto";

import type { CameraRecordingOptions, CameraViewProps } from "expo-camera";
import { Component, type ReactElement } from "react";
import { View } from "react-native";

import { createVideoFile } from "@test/fixtures/videoFile";

import { CACHE_URI, writeDiskFile } from "./disk";
import { display } from "./expoScreenOrientation";
import { createMockState, createNativeError, IS_IOS } from "./mockSupport";
import { system } from "./system";
import { getPermission, requestPermission, systemPermissions } from "./systemPermissions";

export const FIRST_FRAME_DELAY_MS = 300;
const PROGRESS_INTERVAL_MS = 500;

/** What a recording was made with, captured when it starts. */
type RecordingSettings = {
  codec: string;
  hasAudio: boolean;
  orientation: number;
  iosAudioCategory: typeof system.iosAudioCategory;
};

type ActiveRecording = { firstFrameAtMs: number; finish: (error?: Error) => void };

export const cameraHardware = createMockState(() => ({
  maxZoomFactor: 16,
  views: new Array<CameraView>(),
  recordings: new Array<RecordingSettings>(),
}));

export function getCameraView(): CameraView {
  const view = cameraHardware.views.at(-1);
  if (!view) throw new Error("No CameraView is mounted");
  return view;
}

export class CameraView extends Component<CameraViewProps> {
  /** The display orientation when Android last bound the camera. */
  boundOrientation = display.orientation;
  private recording: ActiveRecording | null = null;

  get zoomFactor(): number {
    const { zoom = 0 } = this.props;
    const { maxZoomFactor } = cameraHardware;
    return IS_IOS ? maxZoomFactor ** zoom : Math.max(1, zoom * maxZoomFactor);
  }

  private get captureOrientation(): number {
    if (!IS_IOS) return this.boundOrientation;
    return this.props.responsiveOrientationWhenOrientationLocked
      ? display.physicalOrientation
      : display.orientation;
  }

  override componentDidMount(): void {
    cameraHardware.views.push(this);
    void Promise.resolve().then(() => this.props.onCameraReady?.());
  }

  override componentDidUpdate({ facing, videoQuality }: CameraViewProps): void {
    if (facing !== this.props.facing || videoQuality !== this.props.videoQuality) {
      void this.resumePreview();
    }
  }

  override componentWillUnmount(): void {
    cameraHardware.views = cameraHardware.views.filter((view) => view !== this);
    this.recording?.finish();
  }

  /** On Android this rebinds the camera, which ends a recording. */
  async resumePreview(): Promise<void> {
    if (IS_IOS) return;
    this.boundOrientation = display.orientation;
    this.recording?.finish();
    await Promise.resolve();
    this.props.onCameraReady?.();
  }

  async recordAsync({ codec = "hvc1" }: CameraRecordingOptions = {}): Promise<{ uri: string }> {
    const { mode, mute = false } = this.props;
    if (mode !== "video") {
      throw createNativeError("ERR_CAMERA_OUTPUT_NOT_READY", "Camera is not ready yet");
    }
    if (!IS_IOS && !mute && !systemPermissions.granted.has("microphone")) {
      throw createNativeError("ERR_MISSING_PERMISSIONS", "Missing permissions: RECORD_AUDIO");
    }
    cameraHardware.recordings.push({
      codec: IS_IOS ? codec : "avc1",
      hasAudio: !mute,
      orientation: this.captureOrientation,
      iosAudioCategory: system.iosAudioCategory,
    });

    const firstFrameAtMs = Date.now() + FIRST_FRAME_DELAY_MS;
    const progressTimer = setInterval(() => {
      this.props.onRecordingProgress?.({
        duration: (Date.now() - firstFrameAtMs) / 1000,
        fileSize: 0,
      });
    }, PROGRESS_INTERVAL_MS);
    const error = await new Promise<Error | undefined>((finish) => {
      this.recording = { firstFrameAtMs, finish };
    });
    clearInterval(progressTimer);
    this.recording = null;

    const container = IS_IOS ? "mov" : "mp4";
    const uri = writeDiskFile(
      `${CACHE_URI}Camera/${randomUUID()}.${container}`,
      createVideoFile({ durationMs: Math.max(0, Date.now() - firstFrameAtMs), container }),
    );
    if (error) throw error;
    return { uri };
  }

  stopRecording(): void {
    if (!this.recording) return;
    if (Date.now() >= this.recording.firstFrameAtMs) {
      this.recording.finish();
    } else if (!IS_IOS) {
      // Before the first frame, iOS ignores the call.
      this.failRecording("Recording was stopped before any data could be produced");
    }
  }

  /** Rejects the recording but leaves its file, as Android does on low storage. */
  failRecording(message: string): void {
    this.recording?.finish(createNativeError("ERR_VIDEO_RECORDING_FAILED", message));
  }

  override render(): ReactElement {
    return <View style={this.props.style} />;
  }
}

export const Camera = {
  getCameraPermissionsAsync: () => getPermission("camera"),
  requestCameraPermissionsAsync: () => requestPermission("camera"),
};
