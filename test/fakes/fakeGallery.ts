import { randomUUID } from "node:crypto";

import type { Gallery, PickedVideo } from "@/services/gallery";
import { ServiceError } from "@/services/ServiceError";

import type { FakeFileStorage } from "./fakeFileStorage";
import type { FakePermissions } from "./fakePermissions";

const ASSET_ID_PREFIX = "ph://";

function getAssetFileUri(assetId: string) {
  return assetId.replace(ASSET_ID_PREFIX, "file:///gallery/");
}

export function createFakeGallery(fileStorage: FakeFileStorage, permissions: FakePermissions) {
  const assetIds = new Set<string>();
  const cloudAssetIds = new Set<string>();
  let nextPickedVideo: PickedVideo | null = null;

  function addAsset(bytes: Uint8Array, assetId = `${ASSET_ID_PREFIX}${randomUUID()}`) {
    fileStorage.setBytes(getAssetFileUri(assetId), bytes);
    assetIds.add(assetId);
    return assetId;
  }

  const gallery: Gallery = {
    async saveVideo(fileUri) {
      if (permissions.statuses.gallery !== "granted") {
        throw new ServiceError("galleryDenied", "the gallery permission is not granted");
      }
      const bytes = fileStorage.getBytes(fileUri);
      if (bytes.length > fileStorage.getFreeBytes()) {
        throw new ServiceError("storageFull", `no space for ${bytes.length} bytes`);
      }
      return addAsset(bytes);
    },
    async getAvailability(assetId) {
      if (permissions.statuses.gallery !== "granted") return "accessDenied";
      if (!assetIds.has(assetId)) return "missing";
      return cloudAssetIds.has(assetId) ? "inCloud" : "available";
    },
    async getReadableUri(assetId) {
      if (permissions.statuses.gallery !== "granted" || !assetIds.has(assetId)) {
        throw new ServiceError("sourceUnavailable", `asset ${assetId} is not readable`);
      }
      cloudAssetIds.delete(assetId);
      return getAssetFileUri(assetId);
    },
    async pickVideo() {
      const pickedVideo = nextPickedVideo;
      nextPickedVideo = null;
      return pickedVideo;
    },
  };

  return {
    ...gallery,
    addAsset,
    listAssetIds: () => [...assetIds],
    getAssetBytes: (assetId: string) => fileStorage.getBytes(getAssetFileUri(assetId)),
    deleteAsset: (assetId: string) => assetIds.delete(assetId),
    offloadAsset: (assetId: string) => cloudAssetIds.add(assetId),
    /** Without this call, the next `pickVideo` is cancelled. */
    setNextPickedVideo: (bytes: Uint8Array, fields: Partial<PickedVideo> = {}) => {
      const uri = fileStorage.getCacheUri(`ImagePicker/${randomUUID()}.mp4`);
      nextPickedVideo = { uri, fileName: null, durationMs: 0, width: 0, height: 0, ...fields };
      fileStorage.setBytes(nextPickedVideo.uri, bytes);
    },
  };
}
