import { crc32 } from "node:zlib";

import { createEmitter } from "@/lib/emitter";
import type { BurnRequest } from "@/services/burner";
import type * as NativeModules from "@modules/floornote-native";
import { createVideoFile } from "@test/fixtures/videoFile";

import { disk, getDiskFile, getParentPath, toPath, writeDiskFile } from "./disk";
import { cameraHardware } from "./expoCamera";
import { findAssetFileUri, mediaLibrary } from "./expoMediaLibrary";
import { createMockState, createNativeError } from "./mockSupport";
import { system } from "./system";

export const nativeModules = createMockState(() => ({
  areRecordingHapticsEnabled: false,
  pathsExcludedFromBackup: new Set<string>(),
  /** `overlayImages` are the contents of the overlay files at the time of the call. */
  exports: new Array<BurnRequest & { overlayImages: Uint8Array[] }>(),
  exportProgress: createEmitter<{ progress: number }>(),
}));

function readSource(uri: string): Uint8Array {
  const file = disk.files.get(toPath(uri));
  if (!file) throw createNativeError("ERR_SOURCE_UNAVAILABLE", `Cannot open ${uri}`);
  return file.bytes;
}

class Crc32 {
  private value = 0;

  async update(uri: string, offset: number, length: number): Promise<number> {
    this.value = crc32(readSource(uri).subarray(offset, offset + length), this.value);
    return this.value;
  }

  release(): void {
    this.value = NaN;
  }
}

export const FileSupport: typeof NativeModules.FileSupport = {
  Crc32,
  async excludeFromBackup(directoryUri) {
    if (!disk.directories.has(toPath(directoryUri))) {
      throw new Error(`No such directory: ${directoryUri}`);
    }
    nativeModules.pathsExcludedFromBackup.add(toPath(directoryUri));
  },
  async acquirePhotoFileUri(assetId) {
    const fileUri = await findAssetFileUri(assetId);
    if (mediaLibrary.cloudAssetIds.has(assetId) && !mediaLibrary.isCloudReachable) {
      throw createNativeError("ERR_SOURCE_UNAVAILABLE", `Cannot read ${assetId}`);
    }
    mediaLibrary.cloudAssetIds.delete(assetId);
    getDiskFile(fileUri).isOutsideSandbox = false;
    return fileUri;
  },
};

export const CaptureDevice: typeof NativeModules.CaptureDevice = {
  getCameraCapabilities: async (facing) => ({
    maxZoomFactor: cameraHardware.maxZoomFactor,
    resolutions: facing === "back" ? ["720p", "1080p", "2160p"] : ["720p", "1080p"],
  }),
  async enableHapticsDuringRecording() {
    nativeModules.areRecordingHapticsEnabled = true;
  },
  getAudioCaptureStatus: async () => system.audioCaptureStatus,
};

export const VideoBurner: typeof NativeModules.VideoBurner = {
  async exportVideo(request) {
    const { sourceUri, outputUri, width, height, ranges, overlays } = request;
    readSource(mediaLibrary.fileUrisByAssetId.get(sourceUri) ?? sourceUri);
    if (!disk.directories.has(getParentPath(toPath(outputUri)))) {
      throw createNativeError("ERR_EXPORT_FAILED", `No parent directory for ${outputUri}`);
    }
    const overlayImages = overlays.map(({ imageUri }) => getDiskFile(imageUri).bytes);
    nativeModules.exports.push({ ...request, overlayImages });

    const durationMs = ranges.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
    writeDiskFile(outputUri, createVideoFile({ durationMs, width, height }));
    nativeModules.exportProgress.emit({ progress: 1 });
  },
  cancelExport: () => Promise.resolve(),
  addListener: (_eventName, listener) => ({
    remove: nativeModules.exportProgress.subscribe(listener),
  }),
};
