import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { VideoAvailability } from "@/domain/video";

/** State of each video's files that is not stored, by video id. */
type VideoFilesState = {
  availability: Record<string, VideoAvailability>;
  isSavingToGallery: Record<string, boolean>;
  retainCount: Record<string, number>;
};

const initialState: VideoFilesState = { availability: {}, isSavingToGallery: {}, retainCount: {} };

export const videoFilesSlice = createSlice({
  name: "videoFiles",
  initialState,
  reducers: {
    availabilityChecked(
      state,
      { payload }: PayloadAction<{ id: string; availability: VideoAvailability }>,
    ) {
      state.availability[payload.id] = payload.availability;
    },
    gallerySaveStarted(state, { payload: id }: PayloadAction<string>) {
      state.isSavingToGallery[id] = true;
    },
    gallerySaveEnded(state, { payload: id }: PayloadAction<string>) {
      state.isSavingToGallery[id] = false;
    },
    fileRetained(state, { payload: id }: PayloadAction<string>) {
      state.retainCount[id] = (state.retainCount[id] ?? 0) + 1;
    },
    fileReleased(state, { payload: id }: PayloadAction<string>) {
      state.retainCount[id] = (state.retainCount[id] ?? 0) - 1;
    },
  },
  selectors: {
    /** Undefined until the first `checkVideoAvailability` of the video completes. */
    selectVideoAvailability: (state, id: string) => state.availability[id],
    selectIsSavingToGallery: (state, id: string) => state.isSavingToGallery[id] ?? false,
    selectIsFileRetained: (state, id: string) => (state.retainCount[id] ?? 0) > 0,
  },
});

export const {
  availabilityChecked,
  gallerySaveStarted,
  gallerySaveEnded,
  fileRetained,
  fileReleased,
} = videoFilesSlice.actions;
export const { selectVideoAvailability, selectIsSavingToGallery, selectIsFileRetained } =
  videoFilesSlice.selectors;
