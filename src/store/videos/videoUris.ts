import type { Video } from "@/domain/video";
import type { FileStorage } from "@/services/fileStorage";
import { ServiceError } from "@/services/ServiceError";
import type { Services } from "@/services/services";

/** Returns the directory of a video's files, relative to the documents directory. */
export function getVideoDirectoryPath(videoId: string): string {
  return `videos/${videoId}`;
}

/** Returns the source for expo-video, `FrameExtractor` and `Burner`; null if no copy is known. */
export function getPlaybackUri(video: Video, fileStorage: FileStorage): string | null {
  return video.localPath === null
    ? video.galleryAssetId
    : fileStorage.getDocumentUri(video.localPath);
}

/** Returns a URI that `FileStorage` can read. Rejects with the code `sourceUnavailable`. */
export async function getReadableUri(video: Video, services: Services): Promise<string> {
  if (video.localPath !== null) return services.fileStorage.getDocumentUri(video.localPath);
  if (video.galleryAssetId !== null) return services.gallery.getReadableUri(video.galleryAssetId);
  throw new ServiceError(
    "sourceUnavailable",
    `video ${video.id} has no localPath or galleryAssetId`,
  );
}

export function getThumbnailUri(
  { thumbnailPath }: Pick<Video, "thumbnailPath">,
  fileStorage: FileStorage,
): string | null {
  return thumbnailPath === null ? null : fileStorage.getDocumentUri(thumbnailPath);
}
