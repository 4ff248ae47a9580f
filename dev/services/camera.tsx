import {
  createRef,
  type CSSProperties,
  type ReactElement,
  useEffect,
  useImperativeHandle,
} from "react";
import { useWindowDimensions } from "react-native";

import type { Camera, CameraCapabilities, CameraFacing, ViewfinderProps } from "@/services/camera";

import { buildFileUri, listFiles } from "../browser/fileStore";
import { getClipUrl } from "../demo/demoClips";
import { phone } from "../simulator/phone";
import { type ClipRecording, startClipRecording } from "./clipRecording";

const OUTPUT_DIRECTORY_URI = buildFileUri("cache", "Camera");

const CAPABILITIES: Record<CameraFacing, CameraCapabilities> = {
  back: { maxZoomFactor: 6, resolutions: ["720p", "1080p", "2160p"] },
  front: { maxZoomFactor: 3, resolutions: ["720p", "1080p"] },
};

const CONTAINER_STYLE: CSSProperties = { position: "absolute", inset: 0, overflow: "hidden" };

const videoRef = createRef<HTMLVideoElement>();
const propsRef = createRef<ViewfinderProps>();
let recording: ClipRecording | null = null;

/** Has no effect during a recording, which locks the orientation on a phone. */
function loadClip(clipUrl: string): void {
  if (videoRef.current && !recording) videoRef.current.src = clipUrl;
}

function Viewfinder(props: ViewfinderProps): ReactElement {
  const { facing, isTorchOn, zoomFactor, onReady, onError } = props;
  const { width, height } = useWindowDimensions();
  const clipUrl = getClipUrl(width > height ? "jazz" : "portrait");

  useImperativeHandle(propsRef, () => props);
  useEffect(() => {
    loadClip(clipUrl);
  }, [clipUrl]);

  return (
    <div style={CONTAINER_STYLE}>
      <video
        ref={videoRef}
        autoPlay
        loop
        muted
        playsInline
        onLoadedData={onReady}
        onError={() => {
          onError(new Error(`cannot play clipUrl ${clipUrl}`));
        }}
        style={{
          width: "100%",
          height: "100%",
          objectFit: "cover",
          transform: `scale(${facing === "front" ? -zoomFactor : zoomFactor}, ${zoomFactor})`,
          filter: isTorchOn ? "brightness(1.2)" : "none",
        }}
      />
    </div>
  );
}

async function recordClip(onProgress: (recordedDurationMs: number) => void): Promise<string> {
  if (!videoRef.current || !propsRef.current) throw new Error("Viewfinder is not mounted");

  const outputUri = `${OUTPUT_DIRECTORY_URI}/${crypto.randomUUID()}.mp4`;
  recording = startClipRecording(videoRef.current, {
    outputUri,
    isMuted: propsRef.current.isMuted,
    getZoomFactor: () => propsRef.current?.zoomFactor ?? 1,
    onProgress,
  });
  const unsubscribe = phone.stateChanges.subscribe(({ isInCall }) => {
    if (isInCall) recording?.stop();
  });

  try {
    await recording.completion;
    return outputUri;
  } finally {
    unsubscribe();
    recording = null;
  }
}

/** Shows the demo clip that fits the orientation, and records it at the clip's own size. */
export const camera: Camera = {
  Viewfinder,
  getCapabilities: (facing) => Promise.resolve(CAPABILITIES[facing]),
  record: recordClip,
  stopRecording: () => recording?.stop(),
  listOutputFiles: () => listFiles(OUTPUT_DIRECTORY_URI),
};
