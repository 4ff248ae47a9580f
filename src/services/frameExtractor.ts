import type { TaskOptions } from "./common";

type FrameRequest = { timeMs: number; outputUri: string };

/** Writes upright JPEG files, creating their parent directories. */
export type FrameExtractor = {
  /** Saves a key frame near `timeMs` at thumbnail size. `fileUri` must be one of the app's files. */
  saveThumbnail: (fileUri: string, frame: FrameRequest) => Promise<void>;
  /** Saves exact frames. `sourceUri` is a file URI or a gallery asset id. */
  saveFrames: (
    sourceUri: string,
    frames: readonly FrameRequest[],
    options: TaskOptions & { maxWidth: number },
  ) => Promise<void>;
};
