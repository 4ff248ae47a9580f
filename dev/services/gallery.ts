import type { Gallery, PickedVideo } from "@/services/gallery";
import { ServiceError } from "@/services/ServiceError";

import { chooseFile } from "../browser/fileDialogs";
import { buildFileUri, findBlob, readBlob, writeBlob } from "../browser/fileStore";
import { runWithVideo } from "../browser/videoElement";
import { throwIfStorageFull } from "../simulator/faults";
import { phone } from "../simulator/phone";

type PickerMetadata = Pick<PickedVideo, "durationMs" | "width" | "height">;

const UNKNOWN_METADATA: PickerMetadata = { durationMs: 0, width: 0, height: 0 };

function isAccessDenied(): boolean {
  return phone.getState().permissions.gallery === "denied";
}

function getPickerMetadata(video: HTMLVideoElement): PickerMetadata {
  return {
    durationMs: Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : 0,
    width: video.videoWidth,
    height: video.videoHeight,
  };
}

/** Returns the id of the new asset. */
export async function addGalleryAsset(video: Blob): Promise<string> {
  const assetId = buildFileUri("gallery", `${crypto.randomUUID()}.mp4`);
  await writeBlob(assetId, video);
  return assetId;
}

export const gallery: Gallery = {
  async saveVideo(fileUri) {
    if (isAccessDenied()) throw new ServiceError("galleryDenied", "gallery permission is denied");
    const video = await readBlob(fileUri);
    throwIfStorageFull(video.size);
    return addGalleryAsset(video);
  },

  async getAvailability(assetId) {
    if (isAccessDenied()) return "accessDenied";
    if (!(await findBlob(assetId))) return "missing";
    return phone.getState().isGalleryOffloaded ? "inCloud" : "available";
  },

  async getReadableUri(assetId) {
    phone.setState({ isGalleryOffloaded: false });
    const availability = await gallery.getAvailability(assetId);
    if (availability !== "available") {
      throw new ServiceError("sourceUnavailable", `assetId ${assetId} is ${availability}`);
    }
    return assetId;
  },

  async pickVideo() {
    const file = await chooseFile("video/*");
    if (!file) return null;

    throwIfStorageFull(file.size);
    const uri = buildFileUri("cache", `picker/${crypto.randomUUID()}/${file.name}`);
    await writeBlob(uri, file);
    const metadata = await runWithVideo(uri, getPickerMetadata).catch(() => UNKNOWN_METADATA);
    return { uri, fileName: file.name, ...metadata };
  },
};
