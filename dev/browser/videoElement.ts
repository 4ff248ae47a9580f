import { ServiceError } from "@/services/ServiceError";

function waitForEvent(video: HTMLVideoElement, type: "loadeddata" | "seeked"): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(type, resolve, { once: true });
    video.onerror = () => {
      reject(new ServiceError("unsupportedFormat", `cannot decode src ${video.src}`));
    };
  });
}

/** Runs `task` with a detached element that has loaded `uri`, then releases its decoder. */
export async function runWithVideo<Result>(
  uri: string,
  task: (video: HTMLVideoElement) => Result | Promise<Result>,
): Promise<Result> {
  const video = Object.assign(document.createElement("video"), { preload: "auto", src: uri });
  try {
    await waitForEvent(video, "loadeddata");
    return await task(video);
  } finally {
    video.removeAttribute("src");
    video.load();
  }
}

/** Returns the frame at `timeMs` as a JPEG image. */
export async function captureFrame(
  video: HTMLVideoElement,
  timeMs: number,
  maxWidth: number,
): Promise<Blob> {
  video.currentTime = timeMs / 1000;
  await waitForEvent(video, "seeked");

  const scale = Math.min(1, maxWidth / video.videoWidth);
  const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
  canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
}
