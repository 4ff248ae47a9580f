import { logError } from "@/lib/logError";
import { openPackage } from "@/media/package/openPackage";
import type { TaskOptions } from "@/services/common";
import type { ReadableFile } from "@/services/fileStorage";
import { assertFreeSpace } from "@/services/freeSpace";
import { ServiceError, throwIfAborted } from "@/services/ServiceError";

import type { AppThunk } from "../types";
import { type Delivery, findDelivery, saveDelivery } from "./deliveryHistory";
import { importPackage } from "./importPackage";
import { type PackageSummary, summarizePackage } from "./packageSummary";
import type { PackageOmissions } from "./receivedMarkers";

export type IncomingFile = {
  uri: string;
  /** True for a file from another app, which is imported once. A picked file always is imported. */
  isDelivered?: boolean;
};

export type ReceiveOptions = TaskOptions & {
  defaultTitle: string;
  /** Called before the video is extracted. The import waits for the returned promise. */
  onOpened?: (summary: PackageSummary) => Promise<void>;
};

export type ReceiveResult =
  | { outcome: "imported"; videoId: string; omissions: PackageOmissions }
  | { outcome: "redelivered"; videoId: string };

function isRedelivery(delivery: Delivery, uri: string, checksum: string): boolean {
  // A `file:` URI is the app's own copy, which is deleted after an import. If it exists, it is new.
  return !uri.startsWith("file:") && delivery.checksum === checksum;
}

/**
 * Imports the package at `uri`. A rejection leaves no row or extracted file, and can be retried
 * until `releaseIncomingFile` is dispatched.
 */
export function receivePackage(
  { uri, isDelivered }: IncomingFile,
  options: ReceiveOptions,
): AppThunk<Promise<ReceiveResult>> {
  return async (dispatch, _getState, { services: { fileStorage, incomingFiles } }) => {
    const lastDelivery = isDelivered ? await dispatch(findDelivery(uri)) : null;

    let file: ReadableFile;
    try {
      file = await incomingFiles.open(uri);
    } catch (error) {
      const isUnavailable = error instanceof ServiceError && error.code === "sourceUnavailable";
      if (lastDelivery && isUnavailable) {
        return { outcome: "redelivered", videoId: lastDelivery.videoId };
      }
      throw error;
    }

    try {
      const openedPackage = await openPackage(file, fileStorage);
      const { checksum, videoSizeBytes } = openedPackage;
      if (lastDelivery && isRedelivery(lastDelivery, uri, checksum)) {
        return { outcome: "redelivered", videoId: lastDelivery.videoId };
      }

      assertFreeSpace(fileStorage, videoSizeBytes);
      const summary = summarizePackage(openedPackage, options.defaultTitle);
      throwIfAborted(options.signal);
      await options.onOpened?.(summary);

      const { videoId, omissions } = await dispatch(
        importPackage(openedPackage, summary.title, options),
      );
      if (isDelivered) await dispatch(saveDelivery(uri, { videoId, checksum }));
      return { outcome: "imported", videoId, omissions };
    } finally {
      await file.close();
    }
  };
}

/** Deletes the app's copy of an incoming file. Never rejects. */
export function releaseIncomingFile(uri: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.incomingFiles
      .release(uri)
      .catch((error: unknown) => logError("releaseIncomingFile", error));
}
