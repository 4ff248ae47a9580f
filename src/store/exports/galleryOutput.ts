import type { GallerySaveFailure } from "@/domain/video";
import { getErrorCode } from "@/lib/CodedError";
import { logError } from "@/lib/logError";
import { assertSpaceForGalleryCopy } from "@/services/freeSpace";
import { GALLERY_SAVE_ERROR_CODES } from "@/services/gallery";
import type { Services } from "@/services/services";

import type { AppThunk } from "../types";

export type GalleryOutcome = "saved" | GallerySaveFailure;

type OutputFile = { outputPath: string; sizeBytes: number };

/** Prompts for access if necessary. Never rejects: the file can be shared without the gallery. */
export async function saveOutputToGallery(
  { fileStorage, gallery, permissions }: Services,
  { outputPath, sizeBytes }: OutputFile,
): Promise<GalleryOutcome> {
  try {
    assertSpaceForGalleryCopy(fileStorage, sizeBytes);
    await permissions.request("gallery");
    await gallery.saveVideo(fileStorage.getCacheUri(outputPath));
    return "saved";
  } catch (error) {
    const failure = getErrorCode(error, GALLERY_SAVE_ERROR_CODES);
    if (failure === "unknown") logError("saveOutputToGallery", error);
    return failure;
  }
}

/** The "Save to gallery" action. It opens the system settings if no prompt can be shown. */
export function retryGallerySave(output: OutputFile): AppThunk<Promise<GalleryOutcome>> {
  return async (_dispatch, _getState, { services }) => {
    if ((await services.permissions.getStatus("gallery")) === "denied") {
      await services.permissions.openSystemSettings();
      return "galleryDenied";
    }
    return saveOutputToGallery(services, output);
  };
}
