import type { ComponentType } from "react";

import type { Resolution } from "@/domain/settings";

import type { FileEntry } from "./fileStorage";

export type CameraFacing = "back" | "front";

export type CameraCapabilities = { maxZoomFactor: number; resolutions: Resolution[] };

/** Only `zoomFactor` and `isTorchOn` may change during a recording. */
export type ViewfinderProps = {
  facing: CameraFacing;
  resolution: Resolution;
  isMuted: boolean;
  isTorchOn: boolean;
  /** 1 to `maxZoomFactor`. */
  zoomFactor: number;
  maxZoomFactor: number;
  onReady: () => void;
  onError: (error: Error) => void;
};

export type Camera = {
  /** The live image. It fills its parent, and must be mounted and ready for `record`. */
  Viewfinder: ComponentType<ViewfinderProps>;
  getCapabilities: (facing: CameraFacing) => Promise<CameraCapabilities>;
  /**
   * Starts a recording and resolves with its file URI when it ends, with or without
   * `stopRecording`. After a rejection, `listOutputFiles` can still hold a playable file.
   */
  record: (onProgress: (recordedDurationMs: number) => void) => Promise<string>;
  /** Valid at any time after `record` is called, also before the first progress event. */
  stopRecording: () => void;
  /** Lists the files in the camera's output directory, which is in the cache. */
  listOutputFiles: () => Promise<FileEntry[]>;
};
