import { DEFAULT_FRAME_RATE, type StopReason, type Video } from "@/domain/video";
import { VideoFileError } from "@/media/VideoFileError";
import { readVideoMetadata, type VideoFileMetadata } from "@/media/videoMetadata";
import type { Services } from "@/services/services";

import { loadMarkers } from "../markers/markerThunks";
import type { AppThunk } from "../types";
import { discardEntry } from "../videos/discardThunks";
import { findStoredVideoUri, storeVideoFile } from "../videos/storeVideoFile";
import { updateVideo } from "../videos/videoThunks";

const ESTIMATED_FORMAT = { width: 1920, height: 1080, frameRate: DEFAULT_FRAME_RATE };

export type EndedRecording = {
  video: Pick<Video, "id" | "createdAt">;
  /** The file that the camera completed; null after a rejection or a crash. */
  outputUri: string | null;
  /** The duration on the marker clock; 0 if unknown. */
  elapsedMs: number;
  stopReason: StopReason | null;
};

/** `metadata` is null for a file that cannot be played. */
type InspectedFile = { uri: string; metadata: VideoFileMetadata | null };

/** Rejects on an I/O failure, which does not prove that the file is unplayable. */
async function inspectFile({ fileStorage }: Services, uri: string): Promise<InspectedFile> {
  try {
    return { uri, metadata: await readVideoMetadata(fileStorage, uri) };
  } catch (error) {
    if (!(error instanceof VideoFileError)) throw error;
    return { uri, metadata: null };
  }
}

/** A class happens once, so a file that the camera completed is kept even if it cannot be parsed. */
async function inspectCompletedFile(
  services: Services,
  uri: string,
  elapsedMs: number,
): Promise<InspectedFile> {
  const file = await inspectFile(services, uri);
  const sizeBytes = await services.fileStorage.getFileSize(uri);
  if (file.metadata || !sizeBytes || elapsedMs === 0) return file;

  const extension = uri.endsWith(".mov") ? "mov" : "mp4";
  return { uri, metadata: { ...ESTIMATED_FORMAT, durationMs: elapsedMs, sizeBytes, extension } };
}

/** Looks in app storage first, because an earlier attempt can have failed after the move. */
function findRecordedFile(recording: EndedRecording): AppThunk<Promise<InspectedFile | null>> {
  return async (dispatch, _getState, { services }) => {
    const { video, outputUri, elapsedMs } = recording;
    const storedUri = await dispatch(findStoredVideoUri(video.id));
    if (outputUri !== null) {
      return inspectCompletedFile(services, storedUri ?? outputUri, elapsedMs);
    }
    if (storedUri !== undefined) return inspectFile(services, storedUri);

    const [cameraFile] = (await services.camera.listOutputFiles())
      .filter(({ modifiedAtMs }) => modifiedAtMs >= Date.parse(video.createdAt))
      .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
    return cameraFile ? inspectFile(services, cameraFile.uri) : null;
  };
}

function commitReadyVideo(
  { video, stopReason }: EndedRecording,
  uri: string,
  { extension, ...metadata }: VideoFileMetadata,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const { durationMs } = metadata;
    const paths = await dispatch(storeVideoFile(video.id, { uri, extension, durationMs }));
    await database.markers.clampTimes(video.id, durationMs);
    await dispatch(loadMarkers(video.id));
    await dispatch(updateVideo(video.id, { ...metadata, ...paths, status: "ready", stopReason }));
  };
}

function commitMissingVideo({
  video,
  elapsedMs,
  stopReason,
}: EndedRecording): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const markers = await database.markers.listByVideo(video.id);
    const durationMs = Math.max(elapsedMs, markers.at(-1)?.timeMs ?? 0);
    await dispatch(updateVideo(video.id, { durationMs, status: "missing", stopReason }));
  };
}

/**
 * Moves the recorded file to app storage and commits the video as `ready`, or as `missing` if there
 * is no playable file. The commit is the last write, so a failed or killed attempt can be repeated.
 */
export function saveRecording(recording: EndedRecording): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const file = await dispatch(findRecordedFile(recording));
    // An unplayable file can hold the space that the following writes need.
    if (file && !file.metadata) await dispatch(discardEntry(file.uri));
    await database.markers.resetCapturing(recording.video.id);
    await dispatch(
      file?.metadata
        ? commitReadyVideo(recording, file.uri, file.metadata)
        : commitMissingVideo(recording),
    );
  };
}
