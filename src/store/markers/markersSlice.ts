import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { MarkerChanges } from "@/database/markerRepository";
import { type Marker, type NumberedMarker, numberMarkers } from "@/domain/marker";

import { studentDeleted } from "../students/studentsSlice";
import { videoDeleted } from "../videos/videosSlice";

export type MarkerKey = { videoId: string; markerId: string };

/** The markers of each loaded video, in time order, by video id. */
type MarkersState = Record<string, NumberedMarker[]>;

const initialState: MarkersState = {};
const NO_MARKERS: NumberedMarker[] = [];

function findMarker(
  state: MarkersState,
  { videoId, markerId }: MarkerKey,
): NumberedMarker | undefined {
  return state[videoId]?.find((marker) => marker.id === markerId);
}

export const markersSlice = createSlice({
  name: "markers",
  initialState,
  reducers: {
    markersLoaded(state, { payload }: PayloadAction<{ videoId: string; markers: Marker[] }>) {
      state[payload.videoId] = numberMarkers(payload.markers);
    },
    /** Does not reorder: a change of `timeMs` must be followed by `markersLoaded`. */
    markerChanged(state, { payload }: PayloadAction<MarkerKey & { changes: MarkerChanges }>) {
      const marker = findMarker(state, payload);
      if (marker) Object.assign(marker, payload.changes);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(videoDeleted, (state, { payload: videoId }) => {
      state[videoId] = NO_MARKERS;
    });
    builder.addCase(studentDeleted, (state, { payload: studentId }) => {
      for (const marker of Object.values(state).flat()) {
        marker.studentIds = marker.studentIds.filter((id) => id !== studentId);
      }
    });
  },
  selectors: {
    selectMarkers: (state, videoId: string) => state[videoId] ?? NO_MARKERS,
    selectAreMarkersLoaded: (state, videoId: string) => videoId in state,
    selectMarker: findMarker,
  },
});

export const { markersLoaded, markerChanged } = markersSlice.actions;
export const { selectMarkers, selectAreMarkersLoaded, selectMarker } = markersSlice.selectors;
