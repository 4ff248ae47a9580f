import "@test/mocks/device/registerMocks";

import { crc32 } from "node:zlib";

import { disk, DOCUMENTS_URI, writeDiskFile } from "@test/mocks/device/disk";
import { deleteAsset, mediaLibrary } from "@test/mocks/device/expoMediaLibrary";
import { describeOn } from "@test/mocks/device/mockSupport";
import { system } from "@test/mocks/device/system";
import {
  denyPermissions,
  grantAllPermissions,
  systemPermissions,
} from "@test/mocks/device/systemPermissions";

import { createFileStorage } from "../fileStorage";
import { createGallery } from "../gallery";

const VIDEO_URI = `${DOCUMENTS_URI}videos/class.mp4`;
const VIDEO_CONTENT = "video content";

const fileStorage = createFileStorage();
const gallery = createGallery(fileStorage);

beforeEach(() => {
  grantAllPermissions();
  writeDiskFile(VIDEO_URI, VIDEO_CONTENT);
});

/** From API level 33, Android has no permission that could be denied. */
function denyGalleryAccess(): void {
  system.androidApiLevel = 29;
  denyPermissions("photos", "storage");
}

describe("saveVideo", () => {
  it("returns the id of the new asset", async () => {
    const assetId = await gallery.saveVideo(VIDEO_URI);

    expect([...mediaLibrary.fileUrisByAssetId.keys()]).toEqual([assetId]);
  });

  it("accepts a file that is named after a title", async () => {
    const uri = writeDiskFile(fileStorage.getCacheUri("Maya's plié!.mp4"), VIDEO_CONTENT);

    const assetId = await gallery.saveVideo(uri);

    expect(await gallery.getAvailability(assetId)).toBe("available");
  });

  it("rejects with galleryDenied without access", async () => {
    denyGalleryAccess();

    await expect(gallery.saveVideo(VIDEO_URI)).rejects.toMatchObject({ code: "galleryDenied" });
  });

  it("does not prompt for access", async () => {
    system.androidApiLevel = 29;
    systemPermissions.granted.clear();

    await expect(gallery.saveVideo(VIDEO_URI)).rejects.toThrow();

    expect(systemPermissions.prompts).toEqual([]);
  });

  it("leaves no partial entry if the copy does not fit", async () => {
    disk.freeBytes = VIDEO_CONTENT.length - 1;

    await expect(gallery.saveVideo(VIDEO_URI)).rejects.toMatchObject({ code: "storageFull" });

    expect(mediaLibrary.fileUrisByAssetId.size).toBe(0);
  });
});

describe("a video that exists only in the gallery", () => {
  let assetId: string;

  beforeEach(async () => {
    assetId = await gallery.saveVideo(VIDEO_URI);
    await fileStorage.deleteEntry(VIDEO_URI);
  });

  it("can be read", async () => {
    const file = await fileStorage.openForReading(await gallery.getReadableUri(assetId));

    expect(Buffer.from(await file.read(0, file.sizeBytes)).toString()).toBe(VIDEO_CONTENT);
  });

  it("has a checksum", async () => {
    const checksum = await fileStorage.computeCrc32(await gallery.getReadableUri(assetId));

    expect(checksum).toBe(crc32(VIDEO_CONTENT));
  });

  describe.each([
    { cause: "deletion", applyCause: () => deleteAsset(assetId), availability: "missing" },
    { cause: "loss of access", applyCause: denyGalleryAccess, availability: "accessDenied" },
  ])("after $cause", ({ applyCause, availability }) => {
    beforeEach(applyCause);

    it(`is ${availability}`, async () => {
      expect(await gallery.getAvailability(assetId)).toBe(availability);
    });

    it("has no readable URI", async () => {
      await expect(gallery.getReadableUri(assetId)).rejects.toMatchObject({
        code: "sourceUnavailable",
      });
    });
  });

  describeOn("ios", () => {
    beforeEach(() => {
      mediaLibrary.cloudAssetIds.add(assetId);
    });

    it("is inCloud after it has been offloaded", async () => {
      expect(await gallery.getAvailability(assetId)).toBe("inCloud");
    });

    it("is downloaded from iCloud by getReadableUri", async () => {
      await gallery.getReadableUri(assetId);

      expect(await gallery.getAvailability(assetId)).toBe("available");
    });

    it("has no readable URI while iCloud is unreachable", async () => {
      mediaLibrary.isCloudReachable = false;

      await expect(gallery.getReadableUri(assetId)).rejects.toMatchObject({
        code: "sourceUnavailable",
      });
    });
  });
});

describeOn("ios", () => {
  it("saves with add-only access, which cannot read the copy back", async () => {
    denyPermissions("photos");
    systemPermissions.granted.add("photosAddOnly");

    const assetId = await gallery.saveVideo(VIDEO_URI);

    expect(await gallery.getAvailability(assetId)).toBe("accessDenied");
  });
});
