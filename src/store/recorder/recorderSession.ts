import { isVoiceOff } from "@/domain/listening";
import { getStorageLevel } from "@/domain/recordingStorage";
import { logError } from "@/lib/logError";
import type { Unsubscribe } from "@/services/common";
import type { LifecycleState } from "@/services/device";
import type { PermissionName } from "@/services/permissions";

import type { AppThunk } from "../types";
import {
  recorderChanged,
  recorderClosed,
  selectCameraStatus,
  selectIsMuted,
  selectIsRecording,
  selectVoiceStatus,
} from "./recorderSlice";
import { createRecordingController, type RecordingController } from "./recordingController";

const POLL_INTERVAL_MS = 1000;

/** Connects a `RecordingController` to the device for as long as the Recorder is open. */
export type RecorderSession = Omit<RecordingController, "voice"> & {
  /** Requests the permissions and prepares the camera. Returns the function that closes it. */
  open: () => Unsubscribe;
  handleCameraReady: () => void;
  handleCameraError: (error: unknown) => void;
  restartCamera: () => void;
  restartVoice: () => void;
};

export function createRecorderSession(): AppThunk<RecorderSession> {
  return (dispatch, getState, { services: { audio, device, fileStorage, permissions } }) => {
    const { voice, ...controller } = dispatch(createRecordingController(restartVoice));
    let isOpen = false;
    let isInBackground = false;

    function restartVoice(): void {
      if (selectCameraStatus(getState()) === "ready" && !isInBackground) voice.start();
    }

    /** Returns whether the permission is granted, after a prompt if the system allows one. */
    async function requestPermission(name: PermissionName): Promise<boolean> {
      const status = await permissions.getStatus(name);
      if (status !== "undetermined" || !isOpen) return status === "granted";
      dispatch(recorderChanged({ cameraStatus: "prompting" }));
      return (await permissions.request(name)) === "granted";
    }

    async function startCamera(): Promise<void> {
      if (!(await requestPermission("camera"))) {
        if (isOpen) dispatch(recorderChanged({ cameraStatus: "denied" }));
        return;
      }
      const isMuted = !(await requestPermission("microphone"));
      // The gallery is requested now, so that no prompt appears during or after the recording.
      await requestPermission("gallery");
      if (isOpen) await prepareAudioSession();
      if (isOpen) dispatch(recorderChanged({ cameraStatus: "starting", isMuted }));
    }

    /** The camera can record without it, so a failure does not prevent a recording. */
    function prepareAudioSession(): Promise<void> {
      return audio
        .prepareForRecording()
        .catch((error: unknown) => logError("prepareForRecording", error));
    }

    function restartCamera(): void {
      dispatch(recorderChanged({ cameraStatus: "checking", voiceStatus: "starting" }));
      startCamera().catch(handleCameraError);
    }

    /** Android repeats this event whenever it rebinds the camera. */
    function handleCameraReady(): void {
      if (selectCameraStatus(getState()) !== "starting") return;
      dispatch(recorderChanged({ cameraStatus: "ready" }));
      restartVoice();
    }

    function handleCameraError(error: unknown): void {
      logError("camera", error);
      controller.stopRecording("camera");
      // The viewfinder stays mounted until the camera has delivered its file.
      if (selectIsRecording(getState()) || !isOpen) return;
      voice.stop();
      dispatch(recorderChanged({ cameraStatus: "failed" }));
    }

    /** Applies what the user may have changed in the system settings. */
    async function handleForeground(wasInBackground: boolean): Promise<void> {
      const hasCamera = (await permissions.getStatus("camera")) === "granted";
      const isMuted = (await permissions.getStatus("microphone")) !== "granted";
      if (selectIsRecording(getState())) return;
      const hasMicrophoneChanged = isMuted !== selectIsMuted(getState());
      dispatch(recorderChanged({ isMuted }));
      if (hasCamera && selectCameraStatus(getState()) === "denied") restartCamera();
      if (wasInBackground || hasMicrophoneChanged) restartVoice();
    }

    /** `inactive`, as under Control Center, changes nothing. */
    function handleLifecycle(state: LifecycleState): void {
      if (state === "background") {
        isInBackground = true;
        controller.stopRecording("background");
        voice.stop();
      } else if (state === "active") {
        const wasInBackground = isInBackground;
        isInBackground = false;
        handleForeground(wasInBackground).catch(handleCameraError);
      }
    }

    /** Android reports neither a call nor a silenced capture with an event. */
    async function checkAudioCapture(): Promise<void> {
      const status = await audio.getCaptureStatus();
      if (status === "call") controller.stopRecording("call");
      if (status === "silenced" && !isVoiceOff(selectVoiceStatus(getState()))) {
        voice.stop("microphoneBusy");
      }
    }

    function pollDevice(): void {
      const freeBytes = fileStorage.getFreeBytes();
      if (!selectIsRecording(getState())) {
        dispatch(recorderChanged({ freeBytes }));
        return;
      }
      if (getStorageLevel(freeBytes) === "full") controller.stopRecording("storage");
      checkAudioCapture().catch((error: unknown) => logError("getCaptureStatus", error));
    }

    function open(): Unsubscribe {
      isOpen = true;
      const unsubscribe = device.subscribeToLifecycle(handleLifecycle);
      const pollTimer = setInterval(pollDevice, POLL_INTERVAL_MS);
      pollDevice();
      restartCamera();

      return () => {
        isOpen = false;
        unsubscribe();
        clearInterval(pollTimer);
        voice.stop();
        dispatch(recorderClosed());
        audio.restorePlayback().catch((error: unknown) => logError("restorePlayback", error));
      };
    }

    return {
      ...controller,
      open,
      handleCameraReady,
      handleCameraError,
      restartCamera,
      restartVoice,
    };
  };
}
