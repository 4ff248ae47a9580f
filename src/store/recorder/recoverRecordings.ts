import type { AppThunk } from "../types";
import { saveRecording } from "./saveRecording";

/**
 * Saves the recordings that an earlier launch left unfinished. It must end before the first screen
 * is shown. After a rejection the remaining recordings and their files wait for the next launch.
 */
export function recoverRecordings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    // Newest first, and none after a failure, so that no video adopts the file of a later one.
    for (const video of await database.videos.listUnfinishedRecordings()) {
      await dispatch(saveRecording({ video, outputUri: null, elapsedMs: 0, stopReason: "crash" }));
    }
  };
}
