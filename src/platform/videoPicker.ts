import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from "expo-image-picker";
import { Platform } from "react-native";

import { waitForTimeout } from "@/lib/waitForTimeout";
import { VideoFileError } from "@/media/VideoFileError";
import type { FileStorage } from "@/services/fileStorage";
import type { PickedVideo } from "@/services/gallery";

import { detectStorageFull } from "./storageFull";

const OUTPUT_DIRECTORY = "ImagePicker";
const IOS_DISMISSAL_DURATION_MS = 500;

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ["videos"],
  // Any other representation makes iOS transcode the whole video before the picker returns.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  shouldDownloadFromNetwork: true,
};

/** The iOS and Android codes for a file that has no readable video track. */
const UNREADABLE_VIDEO_CODES: readonly unknown[] = [
  "ERR_FAILED_TO_READ_VIDEO_SIZE",
  "ERR_FAILED_TO_EXTRACT_VIDEO_METADATA",
];

/** The iOS picker settles before it is dismissed, and until then UIKit ignores another dismissal. */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await waitForTimeout(IOS_DISMISSAL_DURATION_MS);
}

export async function pickVideo(fileStorage: FileStorage): Promise<PickedVideo | null> {
  try {
    const { assets } = await detectStorageFull(() =>
      launchImageLibraryAsync(PICKER_OPTIONS).finally(waitForDismissal),
    );
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      fileName: asset.fileName ?? null,
      durationMs: Math.round(asset.duration ?? 0),
      width: asset.width,
      height: asset.height,
    };
  } catch (error) {
    // The picker copies the video before it inspects it, and keeps the copy after a failure.
    await fileStorage.deleteEntry(fileStorage.getCacheUri(OUTPUT_DIRECTORY));
    if (error instanceof Error && "code" in error && UNREADABLE_VIDEO_CODES.includes(error.code)) {
      throw new VideoFileError("damagedVideo", "picked file has no readable video track", {
        cause: error,
      });
    }
    throw error;
  }
}
