import { logError } from "@/lib/logError";

import type { AppThunk } from "../types";
import { loadVideo } from "../videos/videoThunks";

/** The import that resulted from an incoming file. */
export type Delivery = { videoId: string; checksum: string };

function getPreferenceKey(uri: string): string {
  return `delivery:${uri}`;
}

/**
 * Persists `delivery`, because Android delivers a task's first file again when it restores the
 * task in a new process. Never rejects.
 */
export function saveDelivery(
  uri: string,
  { videoId, checksum }: Delivery,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.preferences
      .setItem(getPreferenceKey(uri), `${videoId} ${checksum}`)
      .catch((error: unknown) => logError("saveDelivery", error));
}

/** Returns the last delivery of `uri` if its video is still in the library. */
export function findDelivery(uri: string): AppThunk<Promise<Delivery | null>> {
  return async (dispatch, _getState, { services }) => {
    const value = await services.preferences.getItem(getPreferenceKey(uri));
    const [videoId, checksum] = value?.split(" ") ?? [];
    if (videoId === undefined || checksum === undefined) return null;
    return (await dispatch(loadVideo(videoId))) ? { videoId, checksum } : null;
  };
}
