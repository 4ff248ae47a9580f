import { createTaskQueue } from "@/lib/taskQueue";

import { writeBlob } from "../browser/fileStore";

declare global {
  // Chromium APIs that TypeScript's DOM library does not declare.
  interface HTMLMediaElement {
    captureStream(): MediaStream;
  }
  interface MediaRecorderOptions {
    videoKeyFrameIntervalDuration?: number;
  }
}

type RecordingOptions = {
  outputUri: string;
  isMuted: boolean;
  getZoomFactor: () => number;
  onProgress: (recordedDurationMs: number) => void;
};

export type ClipRecording = { stop: () => void; completion: Promise<void> };

const FRAME_INTERVAL_MS = 1000 / 30;
const PROGRESS_INTERVAL_MS = 250;
const FRAGMENT_DURATION_MS = 3000;

const RECORDER_OPTIONS: MediaRecorderOptions = {
  mimeType: "video/mp4;codecs=avc1,opus",
  videoBitsPerSecond: 1_500_000,
  videoKeyFrameIntervalDuration: 1000,
};

function drawFrame(canvas: HTMLCanvasElement, video: HTMLVideoElement, zoomFactor: number): void {
  const width = canvas.width * zoomFactor;
  const height = canvas.height * zoomFactor;
  canvas
    .getContext("2d", { alpha: false })
    ?.drawImage(video, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
}

/** Records what `video` plays. Each fragment is saved, so a reload behaves like a crash on iOS. */
export function startClipRecording(
  video: HTMLVideoElement,
  { outputUri, isMuted, getZoomFactor, onProgress }: RecordingOptions,
): ClipRecording {
  const canvas = document.createElement("canvas");
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  drawFrame(canvas, video, getZoomFactor());

  const clipStream = video.captureStream();
  const stream = new MediaStream([
    ...canvas.captureStream().getVideoTracks(),
    ...(isMuted ? [] : clipStream.getAudioTracks()),
  ]);
  const recorder = new MediaRecorder(stream, RECORDER_OPTIONS);

  const fragments: Blob[] = [];
  const enqueueWrite = createTaskQueue();
  let lastWrite = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    fragments.push(data);
    lastWrite = enqueueWrite(() =>
      writeBlob(outputUri, new Blob(fragments, { type: "video/mp4" })),
    );
  };

  recorder.start(FRAGMENT_DURATION_MS);
  const startedAtMs = performance.now();
  const frameIntervalId = setInterval(() => {
    drawFrame(canvas, video, getZoomFactor());
  }, FRAME_INTERVAL_MS);
  const progressIntervalId = setInterval(() => {
    onProgress(Math.round(performance.now() - startedAtMs));
  }, PROGRESS_INTERVAL_MS);

  const completion = new Promise<void>((resolve) => {
    recorder.onstop = () => {
      clearInterval(frameIntervalId);
      clearInterval(progressIntervalId);
      for (const track of [...stream.getTracks(), ...clipStream.getTracks()]) track.stop();
      resolve(lastWrite);
    };
  });

  return {
    stop() {
      recorder.stop();
    },
    completion,
  };
}
