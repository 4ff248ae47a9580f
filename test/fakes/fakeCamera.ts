import { randomUUID } from "node:crypto";

import { useLayoutEffect } from "react";

import type { Camera, CameraCapabilities, CameraFacing, ViewfinderProps } from "@/services/camera";
import { createVideoFile } from "@test/fixtures/videoFile";

import type { FakeFileStorage } from "./fakeFileStorage";

const PROGRESS_INTERVAL_MS = 500;
const TRUNCATED_BYTE_COUNT = 100;

/** What a recording leaves in the camera's output directory. */
export type CameraOutput = "playable" | "damaged" | "none";

type Recording = {
  uri: string;
  firstFrameAtMs: number;
  progressTimer: ReturnType<typeof setInterval>;
  resolve: (uri: string) => void;
  reject: (error: Error) => void;
};

/** Records a parsable video file whose duration follows the clock. */
export function createFakeCamera(fileStorage: FakeFileStorage) {
  let recording: Recording | null = null;
  let viewfinderProps: ViewfinderProps | null = null;
  const capabilities: Record<CameraFacing, CameraCapabilities> = {
    back: { maxZoomFactor: 8, resolutions: ["720p", "1080p", "2160p"] },
    front: { maxZoomFactor: 2, resolutions: ["720p", "1080p"] },
  };
  const options = { firstFrameDelayMs: 0, mountError: null as Error | null };

  function endRecording(output: CameraOutput) {
    const endedRecording = recording;
    if (!endedRecording) return null;
    recording = null;
    clearInterval(endedRecording.progressTimer);

    const durationMs = Math.round(performance.now() - endedRecording.firstFrameAtMs);
    const bytes = durationMs > 0 ? createVideoFile({ durationMs }) : new Uint8Array();
    if (output === "playable") fileStorage.setBytes(endedRecording.uri, bytes);
    if (output === "damaged") {
      fileStorage.setBytes(endedRecording.uri, bytes.slice(0, -TRUNCATED_BYTE_COUNT));
    }
    return endedRecording;
  }

  function stopRecording() {
    const endedRecording = endRecording("playable");
    endedRecording?.resolve(endedRecording.uri);
  }

  function setViewfinderProps(props: ViewfinderProps | null) {
    viewfinderProps = props;
  }

  function mountViewfinder() {
    if (options.mountError) viewfinderProps?.onError(options.mountError);
    else viewfinderProps?.onReady();
    return () => {
      setViewfinderProps(null);
      stopRecording();
    };
  }

  /** Layout effects run in the commit that adds or removes a native view. */
  function Viewfinder(props: ViewfinderProps) {
    useLayoutEffect(() => setViewfinderProps(props));
    useLayoutEffect(() => mountViewfinder(), []);
    return null;
  }

  const camera: Camera = {
    Viewfinder,
    getCapabilities: async (facing) => capabilities[facing],
    record: (onProgress) =>
      new Promise((resolve, reject) => {
        if (recording) throw new Error("record was called during a recording");
        const uri = fileStorage.getCacheUri(`Camera/${randomUUID()}.mp4`);
        const firstFrameAtMs = performance.now() + options.firstFrameDelayMs;
        const progressTimer = setInterval(
          () => onProgress(Math.max(0, performance.now() - firstFrameAtMs)),
          PROGRESS_INTERVAL_MS,
        );
        recording = { uri, firstFrameAtMs, progressTimer, resolve, reject };
      }),
    stopRecording,
    listOutputFiles: () => fileStorage.listFiles(fileStorage.getCacheUri("Camera")),
  };

  return {
    ...camera,
    options,
    isRecording: () => recording !== null,
    /** Returns null while no viewfinder is mounted. */
    getViewfinderProps: () => viewfinderProps,
    rejectRecording: (output: CameraOutput) =>
      endRecording(output)?.reject(new Error("the camera failed during the recording")),
    /** Ends the recording as process termination does: its promise never settles. */
    abandonRecording: (output: CameraOutput) => {
      endRecording(output);
    },
  };
}
