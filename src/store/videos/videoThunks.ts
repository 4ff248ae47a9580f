import type { VideoChanges } from "@/database/videoRepository";
import type { Marker } from "@/domain/marker";
import type { Student } from "@/domain/student";
import type { Video, VideoSummary } from "@/domain/video";
import { logError } from "@/lib/logError";

import { studentsStored } from "../students/studentsSlice";
import type { AppThunk } from "../types";
import {
  selectPaging,
  selectVideo,
  videoChanged,
  videoPageFailed,
  videoPageLoaded,
  videoPageRequested,
  videoDeleted,
  videoStored,
} from "./videosSlice";
import { getVideoDirectoryPath } from "./videoUris";

export const VIDEO_PAGE_SIZE = 20;

/** Never rejects: a failure sets the paging status to `failed`, and another call retries. */
export function loadNextVideoPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const { status, cursor, hasNextPage } = selectPaging(getState());
    if (status === "loading" || !hasNextPage) return;

    dispatch(videoPageRequested());
    try {
      const videos = await database.videos.listPage(cursor, VIDEO_PAGE_SIZE);
      dispatch(videoPageLoaded({ videos, hasNextPage: videos.length === VIDEO_PAGE_SIZE }));
    } catch (error) {
      logError("loadNextVideoPage", error);
      dispatch(videoPageFailed());
    }
  };
}

/** Returns a video from the store, or from the database on first use. */
export function loadVideo(id: string): AppThunk<Promise<VideoSummary | undefined>> {
  return async (dispatch, getState, { database }) => {
    const loadedVideo = selectVideo(getState(), id);
    if (loadedVideo) return loadedVideo;

    const video = await database.videos.findById(id);
    if (video) dispatch(videoStored(video));
    return video;
  };
}

/** Inserts a video, its markers and the students that they introduce, atomically. */
export function addVideo(
  video: Video,
  markers: readonly Marker[] = [],
  newStudents: readonly Student[] = [],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.videos.insert(video, markers, newStudents);
    dispatch(studentsStored(newStudents));
    dispatch(videoStored({ ...video, markerCount: markers.length }));
  };
}

export function updateVideo(id: string, changes: VideoChanges): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.videos.update(id, changes);
    dispatch(videoChanged({ id, changes }));
  };
}

/** Deletes a video's row, markers and files in app storage. The gallery copy remains. */
export function deleteVideo(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services: { fileStorage } }) => {
    // The files are deleted first because SQLite needs free space to delete a row.
    await fileStorage.deleteEntry(fileStorage.getDocumentUri(getVideoDirectoryPath(id)));
    await database.videos.delete(id);
    dispatch(videoDeleted(id));
  };
}
