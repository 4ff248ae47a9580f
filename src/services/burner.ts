import type { TimeRange } from "@/domain/timeRange";

import type { TaskOptions } from "./common";

/** A transparent PNG of the output size. Its range is in output time. */
export type TimedOverlay = TimeRange & { imageUri: string };

export type BurnRequest = {
  /** A file URI or a gallery asset id. */
  sourceUri: string;
  /** An `.mp4` file URI in an existing directory. */
  outputUri: string;
  /** Upright output size in pixels; both are even. */
  width: number;
  height: number;
  /** Source ranges, sorted and disjoint, which are concatenated. */
  ranges: TimeRange[];
  /** Sorted and disjoint. */
  overlays: TimedOverlay[];
  includeAudio: boolean;
};

export type Burner = {
  /**
   * Encodes an H.264 video. Rejects with the code `cancelled`, `storageFull`, `sourceUnavailable`,
   * `unsupportedFormat` or `interrupted` when that is the cause; the caller deletes partial output.
   */
  exportVideo: (request: BurnRequest, options: TaskOptions) => Promise<void>;
};
