import type { VideoAvailability } from "@/domain/video";

export const GALLERY_SAVE_ERROR_CODES = ["galleryDenied", "storageFull"] as const;

export type PickedVideo = {
  /** A copy in the cache directory, which the caller must move or delete. */
  uri: string;
  fileName: string | null;
  /** The picker's values, for containers that the app cannot parse; 0 if unknown. */
  durationMs: number;
  width: number;
  height: number;
};

/** An asset id is also a URI that expo-video, `FrameExtractor.saveFrames` and `Burner` accept. */
export type Gallery = {
  /**
   * Copies a video file to the gallery and returns its asset id. Never prompts for permission.
   * Rejects with the code `galleryDenied` or `storageFull` when that is the cause.
   */
  saveVideo: (fileUri: string) => Promise<string>;
  getAvailability: (assetId: string) => Promise<VideoAvailability>;
  /**
   * Returns a URI that `FileStorage` can read. It is valid for one use and must not be stored.
   * Downloads an asset that is in iCloud. Rejects with the code `sourceUnavailable`.
   */
  getReadableUri: (assetId: string) => Promise<string>;
  /** Opens the system picker for one video. Returns null if the user cancels. */
  pickVideo: () => Promise<PickedVideo | null>;
};
