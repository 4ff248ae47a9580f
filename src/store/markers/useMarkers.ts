import { useEffect } from "react";

import type { NumberedMarker } from "@/domain/marker";
import { logError } from "@/lib/logError";

import { useAppDispatch, useAppSelector } from "../hooks";
import { selectAreMarkersLoaded, selectMarkers } from "./markersSlice";
import { loadMarkers } from "./markerThunks";

/** Returns the markers of a video in time order, and loads them on first use. */
export function useMarkers(videoId: string): NumberedMarker[] {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector((state) => selectAreMarkersLoaded(state, videoId));

  useEffect(() => {
    if (isLoaded) return;
    dispatch(loadMarkers(videoId)).catch((error: unknown) => logError("loadMarkers", error));
  }, [dispatch, isLoaded, videoId]);

  return useAppSelector((state) => selectMarkers(state, videoId));
}
