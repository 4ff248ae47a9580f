import { disk, getDiskFile, toPath, writeDiskFile } from "./disk";
import { createMockState, createNativeError, IS_IOS } from "./mockSupport";
import { system } from "./system";
import { getPermission, requestPermission, type MockPermissionResponse } from "./systemPermissions";

// The file names from which Android's `MimeTypeMap` can take a video extension.
const ANDROID_VIDEO_NAME_PATTERN = /\/[\w.\-()%]+\.(mp4|mov)$/;

export const mediaLibrary = createMockState(() => ({
  fileUrisByAssetId: new Map<string, string>(),
  cloudAssetIds: new Set<string>(),
  isCloudReachable: true,
  nextAssetNumber: 1,
}));

export function deleteAsset(assetId: string): void {
  disk.files.delete(toPath(mediaLibrary.fileUrisByAssetId.get(assetId) ?? ""));
  mediaLibrary.fileUrisByAssetId.delete(assetId);
}

async function resolveAccess(
  resolvePermission: typeof getPermission,
  isWriteOnly: boolean,
): Promise<MockPermissionResponse> {
  if (IS_IOS) return resolvePermission(isWriteOnly ? "photosAddOnly" : "photos");
  if (!isWriteOnly) throw new Error("Read permissions are not declared in AndroidManifest");
  if (system.androidApiLevel >= 33) return { granted: true, canAskAgain: true };
  return resolvePermission("storage");
}

export function getPermissionsAsync(isWriteOnly = false): Promise<MockPermissionResponse> {
  return resolveAccess(getPermission, isWriteOnly);
}

export function requestPermissionsAsync(isWriteOnly = false): Promise<MockPermissionResponse> {
  return resolveAccess(requestPermission, isWriteOnly);
}

async function canRead(): Promise<boolean> {
  return (await getPermissionsAsync(!IS_IOS)).granted;
}

/** Rejects in the same way for a deleted asset and for lost access. */
export async function findAssetFileUri(assetId: string): Promise<string> {
  const fileUri = mediaLibrary.fileUrisByAssetId.get(assetId);
  if (fileUri && (await canRead())) return fileUri;
  throw createNativeError("ERR_ASSET_NOT_FOUND", `Asset not found: ${assetId}`);
}

export class Asset {
  constructor(readonly id: string) {}

  static async create(sourceUri: string): Promise<Asset> {
    const canWrite = (await canRead()) || (await getPermissionsAsync(true)).granted;
    if (!canWrite) throw createNativeError("ERR_PERMISSION", "Missing write permission");
    if (!IS_IOS && !ANDROID_VIDEO_NAME_PATTERN.test(sourceUri)) {
      throw createNativeError("ERR_UNEXPECTED", `Unknown MIME type of ${sourceUri}`);
    }

    const number = mediaLibrary.nextAssetNumber++;
    const id = IS_IOS
      ? `ph://ASSET-${number}/L0/001`
      : `content://media/external/video/media/${number}`;
    const fileUri = IS_IOS ? `file:///var/mobile/Media/DCIM/100APPLE/IMG_${number}.MOV` : id;
    // The entry is inserted before the copy, and remains if the copy fails.
    mediaLibrary.fileUrisByAssetId.set(id, fileUri);
    writeDiskFile(fileUri, getDiskFile(sourceUri).bytes, {
      isReadOnly: true,
      isOutsideSandbox: IS_IOS,
    });
    return new Asset(id);
  }

  async getShape(): Promise<{ width: number; height: number }> {
    await findAssetFileUri(this.id);
    return { width: 1920, height: 1080 };
  }

  async getIsInCloud(): Promise<boolean> {
    if (!IS_IOS) throw new Error("getIsInCloud is only available on iOS");
    await findAssetFileUri(this.id);
    return mediaLibrary.cloudAssetIds.has(this.id);
  }
}
