import type { RecordingEvent } from "@/domain/recording";
import { getStorageLevel } from "@/domain/recordingStorage";
import { buildVideo, type StopReason, type Video } from "@/domain/video";
import { logError } from "@/lib/logError";

import type { AppThunk } from "../types";
import { saveVideoToGallery } from "../videos/galleryThunks";
import { selectVideo } from "../videos/videosSlice";
import { addVideo, deleteVideo } from "../videos/videoThunks";
import { type MarkingSession, startMarking } from "./marking";
import { recordingEventOccurred, selectRecording } from "./recorderSlice";
import { createRecorderVoice, type RecorderVoice } from "./recorderVoice";
import { type EndedRecording, saveRecording } from "./saveRecording";

/** Executes the transitions of `transitionRecording`. Each call is valid in every phase. */
export type RecordingController = {
  voice: RecorderVoice;
  startRecording: (title: string) => void;
  /** `reason` is null for the Stop button. */
  stopRecording: (reason: StopReason | null) => void;
  retrySave: () => void;
  addTapMarker: () => void;
  getElapsedMs: () => number;
};

/** `onDiscard` is called when a recording ends with nothing to save and another one can start. */
export function createRecordingController(onDiscard: () => void): AppThunk<RecordingController> {
  return (dispatch, getState, { services: { audio, camera, device, fileStorage } }) => {
    let marking: MarkingSession | undefined;
    let endedRecording: EndedRecording | undefined;

    const voice = dispatch(
      createRecorderVoice({
        onSpeech: (speech) => marking?.handleSpeech(speech),
        onStatusChange: (status) => marking?.handleVoiceStatus(status),
        onInterruption: () => stopRecording("call"),
      }),
    );

    function isStorageFull(): boolean {
      return getStorageLevel(fileStorage.getFreeBytes()) === "full";
    }

    /** Returns whether `event` applied to the current phase. */
    function sendEvent(event: RecordingEvent): boolean {
      const previous = selectRecording(getState());
      dispatch(recordingEventOccurred(event));
      return selectRecording(getState()) !== previous;
    }

    function stopRecording(reason: StopReason | null): void {
      if (sendEvent({ type: "stop", reason, nowMs: performance.now() })) camera.stopRecording();
    }

    async function isCallActive(): Promise<boolean> {
      try {
        return (await audio.getCaptureStatus()) === "call";
      } catch (error) {
        logError("getCaptureStatus", error);
        return false;
      }
    }

    async function recordVideo(video: Video): Promise<EndedRecording> {
      const activeMarking = dispatch(startMarking(video.id));
      marking = activeMarking;
      const outputUri = await camera
        .record(activeMarking.handleProgress)
        .catch((error: unknown) => {
          logError("camera.record", error);
          return null;
        });

      // This event applies only if the camera has ended the recording by itself.
      const reason = isStorageFull() ? "storage" : "camera";
      sendEvent({ type: "stop", reason, nowMs: performance.now() });
      const elapsedMs = activeMarking.getElapsedMs();
      marking = undefined;
      await activeMarking.finish();
      voice.stop();

      const recording = selectRecording(getState());
      const stopReason = recording.phase === "saving" ? recording.stopReason : "camera";
      // A call can end the recording before the next poll of the capture status.
      const isEndedByCall = stopReason === "camera" && (await isCallActive());
      return { video, outputUri, elapsedMs, stopReason: isEndedByCall ? "call" : stopReason };
    }

    async function saveEndedRecording(recording: EndedRecording): Promise<void> {
      const videoId = recording.video.id;
      try {
        await dispatch(saveRecording(recording));
        const video = selectVideo(getState(), videoId);
        if (video?.status === "missing" && video.markerCount === 0) {
          await dispatch(deleteVideo(videoId));
          if (sendEvent({ type: "discarded" })) onDiscard();
        } else {
          sendEvent({ type: "saved" });
          void dispatch(saveVideoToGallery(videoId));
        }
      } catch (error) {
        logError("saveRecording", error);
        sendEvent({ type: "saveFailed" });
      }
    }

    async function runRecording(title: string): Promise<void> {
      await voice.waitForStart();
      const id = device.createId();
      const video = buildVideo({ id, title, origin: "recorded", status: "recording" });
      await dispatch(addVideo(video));
      if (!sendEvent({ type: "started", videoId: id, nowMs: performance.now() })) {
        await dispatch(deleteVideo(id));
        return;
      }
      endedRecording = await recordVideo(video);
      await saveEndedRecording(endedRecording);
    }

    return {
      voice,
      startRecording(title) {
        if (isStorageFull()) return;
        if (!sendEvent({ type: "start" })) return;
        runRecording(title).catch((error: unknown) => {
          logError("startRecording", error);
          sendEvent({ type: "discarded" });
        });
      },
      stopRecording,
      retrySave() {
        if (endedRecording && sendEvent({ type: "retrySave" })) {
          void saveEndedRecording(endedRecording);
        }
      },
      addTapMarker: () => marking?.handleTap(voice.getNextPosition()),
      getElapsedMs: () => marking?.getElapsedMs() ?? 0,
    };
  };
}
