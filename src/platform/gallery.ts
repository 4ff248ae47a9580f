import { File } from "expo-file-system";
import { Asset } from "expo-media-library";
import { Platform } from "react-native";

import type { VideoAvailability } from "@/domain/video";
import type { FileStorage } from "@/services/fileStorage";
import { assertSpaceForGalleryCopy } from "@/services/freeSpace";
import type { Gallery } from "@/services/gallery";
import { ServiceError } from "@/services/ServiceError";
import { FileSupport } from "@modules/floornote-native";

import { canAddToGallery, getGalleryAccess } from "./galleryAccess";
import { detectStorageFull } from "./storageFull";
import { pickVideo } from "./videoPicker";

async function saveVideo(fileStorage: FileStorage, fileUri: string): Promise<string> {
  if (!(await canAddToGallery())) {
    throw new ServiceError("galleryDenied", "gallery write permission is not granted");
  }
  assertSpaceForGalleryCopy(fileStorage, new File(fileUri).size);
  const asset = await detectStorageFull(() => Asset.create(fileUri));
  return asset.id;
}

/** An `Asset` caches its first lookup, so each probe needs a new one. */
function probeAsset(assetId: string): Promise<boolean> {
  return new Asset(assetId).getShape().then(
    () => true,
    () => false,
  );
}

async function getAvailability(assetId: string): Promise<VideoAvailability> {
  // Without access, the probe fails as it does for a deleted asset.
  const { granted } = await getGalleryAccess();
  if (!granted) return "accessDenied";
  if (!(await probeAsset(assetId))) return "missing";
  const isInCloud = Platform.OS === "ios" && (await new Asset(assetId).getIsInCloud());
  return isInCloud ? "inCloud" : "available";
}

async function resolvePhotosFileUri(assetId: string): Promise<string> {
  try {
    // `Asset.getUri` drops the file's sandbox extension, without which iOS 18 refuses to open it.
    return await FileSupport.acquirePhotoFileUri(assetId);
  } catch (error) {
    throw new ServiceError("sourceUnavailable", `assetId ${assetId} has no local file`, {
      cause: error,
    });
  }
}

async function getReadableUri(assetId: string): Promise<string> {
  const availability = await getAvailability(assetId);
  if (availability === "missing" || availability === "accessDenied") {
    throw new ServiceError("sourceUnavailable", `assetId ${assetId} is ${availability}`);
  }
  // `File` opens the content URI that is an Android asset id, but not the ph:// id of iOS.
  return Platform.OS === "ios" ? resolvePhotosFileUri(assetId) : assetId;
}

export function createGallery(fileStorage: FileStorage): Gallery {
  return {
    saveVideo: (fileUri) => saveVideo(fileStorage, fileUri),
    getAvailability,
    getReadableUri,
    pickVideo: () => pickVideo(fileStorage),
  };
}
