import type { MarkerChanges } from "@/database/markerRepository";
import type { Drawing } from "@/domain/drawing";
import {
  buildMarker,
  findMergeTarget,
  type Marker,
  type MarkerEdit,
  MAX_NOTE_LENGTH,
  type NumberedMarker,
} from "@/domain/marker";
import { findLeadingStudentIds } from "@/domain/student";
import { truncateCharacters } from "@/lib/text";

import { selectStudents } from "../students/studentsSlice";
import type { AppThunk, RootState } from "../types";
import { videoChanged } from "../videos/videosSlice";
import { loadVideo, updateVideo } from "../videos/videoThunks";
import {
  markerChanged,
  type MarkerKey,
  markersLoaded,
  selectAreMarkersLoaded,
  selectMarker,
  selectMarkers,
} from "./markersSlice";

export type AddedMarker = { marker: NumberedMarker; isMerged: boolean };

type TranscribedNote = Pick<Marker, "note" | "transcriptionState" | "dictation">;

function requireMarker(state: RootState, key: MarkerKey): NumberedMarker {
  const marker = selectMarker(state, key);
  if (!marker) throw new Error(`marker ${key.markerId} of video ${key.videoId} is not loaded`);
  return marker;
}

function writeChanges(
  key: MarkerKey,
  fields: Omit<MarkerChanges, "updatedAt">,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const changes = { ...fields, updatedAt: new Date().toISOString() };
    await database.markers.update(key.markerId, changes);
    dispatch(markerChanged({ ...key, changes }));
  };
}

export function loadMarkers(videoId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const markers = await database.markers.listByVideo(videoId);
    dispatch(markersLoaded({ videoId, markers }));
    dispatch(videoChanged({ id: videoId, changes: { markerCount: markers.length } }));
  };
}

/** Adds a marker, or returns the existing marker that it merges into. */
export function addMarker({
  videoId,
  timeMs,
  source,
}: Pick<Marker, "videoId" | "timeMs" | "source">): AppThunk<Promise<AddedMarker>> {
  return (dispatch, getState, { services, database, enqueueChange }) =>
    enqueueChange(async () => {
      if (!selectAreMarkersLoaded(getState(), videoId)) await dispatch(loadMarkers(videoId));
      const mergeTarget = findMergeTarget(selectMarkers(getState(), videoId), timeMs);
      if (mergeTarget) return { marker: mergeTarget, isMerged: true };

      const id = services.device.createId();
      await database.markers.insert(
        buildMarker({ id, videoId, timeMs: Math.round(timeMs), source }),
      );
      await dispatch(loadMarkers(videoId));
      return { marker: requireMarker(getState(), { videoId, markerId: id }), isMerged: false };
    });
}

/**
 * Replaces the dictated note and tags the students whose names begin it.
 * A typed note is kept, even a blank one; only `dictation` is stored then.
 */
export function saveTranscript({
  note,
  transcriptionState,
  dictation,
  ...key
}: MarkerKey & TranscribedNote): AppThunk<Promise<void>> {
  return (dispatch, getState, { enqueueChange }) =>
    enqueueChange(async () => {
      if (selectMarker(getState(), key)?.noteSource === "typed") {
        await dispatch(writeChanges(key, { dictation }));
        return;
      }
      await dispatch(
        writeChanges(key, {
          note: truncateCharacters(note, MAX_NOTE_LENGTH),
          noteSource: note === "" ? "none" : "transcribed",
          studentIds: findLeadingStudentIds(note, selectStudents(getState())),
          transcriptionState,
          dictation,
        }),
      );
    });
}

/** Stores a user's edit. Pass only the changed fields: a `note` sets `noteSource` to `typed`. */
export function editMarker({
  videoId,
  markerId,
  ...edit
}: MarkerKey & MarkerEdit): AppThunk<Promise<void>> {
  return (dispatch, _getState, { enqueueChange }) =>
    enqueueChange(async () => {
      await dispatch(
        writeChanges(
          { videoId, markerId },
          edit.note === undefined
            ? edit
            : { ...edit, noteSource: "typed", transcriptionState: "idle" },
        ),
      );
      if (edit.timeMs !== undefined) await dispatch(loadMarkers(videoId));
    });
}

export function saveDrawing({
  drawing,
  ...key
}: MarkerKey & { drawing: Drawing }): AppThunk<Promise<void>> {
  return writeChanges(key, { drawing });
}

/** Adds the marker's dictation to the video's `deletedDictations`, or removes it from them. */
function setDictationDeleted(
  { videoId, dictation }: Marker,
  isDeleted: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const video = await dispatch(loadVideo(videoId));
    if (!video || !dictation) return;
    const otherDictations = video.deletedDictations.filter(
      ({ startMs }) => startMs !== dictation.startMs,
    );
    const deletedDictations = isDeleted ? [...otherDictations, dictation] : otherDictations;
    await dispatch(updateVideo(videoId, { deletedDictations }));
  };
}

export function deleteMarker(marker: Marker): AppThunk<Promise<void>> {
  return (dispatch, _getState, { database, enqueueChange }) =>
    enqueueChange(async () => {
      await dispatch(setDictationDeleted(marker, true));
      await database.markers.delete(marker.id);
      await dispatch(loadMarkers(marker.videoId));
    });
}

/** Reverts `deleteMarker`. Does nothing if the marker exists. */
export function restoreMarker(marker: Marker): AppThunk<Promise<void>> {
  return (dispatch, getState, { database, enqueueChange }) =>
    enqueueChange(async () => {
      if (selectMarker(getState(), { videoId: marker.videoId, markerId: marker.id })) return;
      await database.markers.insert(marker);
      await dispatch(setDictationDeleted(marker, false));
      await dispatch(loadMarkers(marker.videoId));
    });
}
