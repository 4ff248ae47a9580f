import { logError } from "@/lib/logError";

import type { AppThunk } from "../types";
import { loadVideo } from "../videos/videoThunks";
import { saveRecording } from "./saveRecording";

/**
 * Saves the recordings that an earlier launch left unfinished. Call it before the Recorder can
 * open. Never rejects: what fails is left as it is for the next launch.
 */
export function recoverRecordings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    try {
      // Newest first, and none after a failure, so that no video adopts the file of a later one.
      for (const video of await database.videos.listUnfinishedRecordings()) {
        await dispatch(
          saveRecording({ video, outputUri: null, elapsedMs: 0, stopReason: "crash" }),
        );
        await dispatch(loadVideo(video.id));
      }
    } catch (error) {
      logError("recoverRecordings", error);
    }
  };
}
