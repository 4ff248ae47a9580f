import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
  type Update,
} from "@reduxjs/toolkit";

import type { VideoCursor } from "@/database/videoRepository";
import type { VideoSummary } from "@/domain/video";

import type { RootState } from "../types";

type Paging = {
  status: "idle" | "loading" | "loaded" | "failed";
  /** The last video of the last loaded page; null before the first page. */
  cursor: VideoCursor | null;
  hasNextPage: boolean;
};

/** Orders newest first, with the same binary comparison as `VideoRepository`. */
function compareVideos(first: VideoCursor, second: VideoCursor): number {
  const firstKey = first.createdAt + first.id;
  const secondKey = second.createdAt + second.id;
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? 1 : -1;
}

const adapter = createEntityAdapter<VideoSummary>({ sortComparer: compareVideos });
const initialPaging: Paging = { status: "idle", cursor: null, hasNextPage: true };

export const videosSlice = createSlice({
  name: "videos",
  initialState: adapter.getInitialState({ paging: initialPaging }),
  reducers: {
    videoPageRequested(state) {
      state.paging.status = "loading";
    },
    videoPageLoaded(
      state,
      { payload }: PayloadAction<{ videos: VideoSummary[]; hasNextPage: boolean }>,
    ) {
      adapter.setMany(state, payload.videos);
      state.paging = {
        status: "loaded",
        cursor: payload.videos.at(-1) ?? state.paging.cursor,
        hasNextPage: payload.hasNextPage,
      };
    },
    videoPageFailed(state) {
      state.paging.status = "failed";
    },
    videoStored: (state, action: PayloadAction<VideoSummary>) =>
      adapter.setOne(state, action.payload),
    videoChanged: (state, action: PayloadAction<Update<VideoSummary, string>>) =>
      adapter.updateOne(state, action.payload),
    videoDeleted: (state, action: PayloadAction<string>) =>
      adapter.removeOne(state, action.payload),
  },
  selectors: {
    selectVideo: (state, id: string): VideoSummary | undefined => state.entities[id],
    selectPaging: (state) => state.paging,
  },
});

export const {
  videoPageRequested,
  videoPageLoaded,
  videoPageFailed,
  videoStored,
  videoChanged,
  videoDeleted,
} = videosSlice.actions;
export const { selectVideo, selectPaging } = videosSlice.selectors;

/** The loaded pages. It omits an older video that was loaded by id, which would leave a gap. */
export const selectLibraryVideos = createSelector(
  [adapter.getSelectors((state: RootState) => state.videos).selectAll, selectPaging],
  (videos, { cursor, hasNextPage }) => {
    const isInLoadedPage = (video: VideoSummary): boolean =>
      !hasNextPage || (cursor !== null && compareVideos(video, cursor) <= 0);
    return videos.filter((video) => video.status !== "recording" && isInLoadedPage(video));
  },
);
