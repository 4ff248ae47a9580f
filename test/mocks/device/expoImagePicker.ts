import { randomUUID } from "node:crypto";

import type { ImagePickerAsset, ImagePickerOptions, ImagePickerResult } from "expo-image-picker";

import { CACHE_URI, writeDiskFile } from "./disk";
import { createMockState, createNativeError, IS_IOS } from "./mockSupport";

type VideoPickerState = {
  /** Null if the user cancels. `metadata` is null for a file without a video track. */
  selection: {
    content: string | Uint8Array;
    metadata: Omit<ImagePickerAsset, "uri"> | null;
  } | null;
  options: ImagePickerOptions | null;
};

export const videoPicker = createMockState((): VideoPickerState => ({
  selection: null,
  options: null,
}));

export const UIImagePickerPreferredAssetRepresentationMode = { Current: "current" };

export async function launchImageLibraryAsync(
  options: ImagePickerOptions,
): Promise<ImagePickerResult> {
  videoPicker.options = options;
  if (!videoPicker.selection) return { canceled: true, assets: null };

  const { content, metadata } = videoPicker.selection;
  const uri = writeDiskFile(`${CACHE_URI}ImagePicker/${randomUUID()}.mp4`, "");
  writeDiskFile(uri, content);
  if (!metadata) {
    const code = IS_IOS ? "ERR_FAILED_TO_READ_VIDEO_SIZE" : "ERR_FAILED_TO_EXTRACT_VIDEO_METADATA";
    throw createNativeError(code, "Failed to read the video");
  }
  return { canceled: false, assets: [{ ...metadata, uri }] };
}
