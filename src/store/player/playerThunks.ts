import { selectAreMarkersLoaded } from "../markers/markersSlice";
import { loadMarkers } from "../markers/markerThunks";
import type { AppThunk } from "../types";
import { checkVideoAvailability } from "../videos/availabilityThunks";

/** Resolves once the store holds a video, its markers and its current availability. */
export function loadVideoForReview(videoId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(checkVideoAvailability(videoId));
    if (!selectAreMarkersLoaded(getState(), videoId)) await dispatch(loadMarkers(videoId));
  };
}
