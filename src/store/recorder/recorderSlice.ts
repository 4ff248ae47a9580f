import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { VoiceStatus } from "@/domain/listening";
import {
  IDLE_RECORDING,
  type RecordingEvent,
  type RecordingState,
  transitionRecording,
} from "@/domain/recording";
import { getStorageLevel } from "@/domain/recordingStorage";

/** The first three concern the permissions. The viewfinder is mounted while `starting` or `ready`. */
type CameraStatus = "checking" | "prompting" | "denied" | "starting" | "ready" | "failed";

/** The note that is being captured. Its times are on the monotonic clock. */
type LiveNote = { text: string; startedAtMs: number; windowMs: number };

/** The outcome of marking a moment. Each outcome is a new object, also when it equals the last. */
type MarkerFeedback =
  | { type: "added" | "merged"; markerNumber: number; timeMs: number }
  | { type: "noteFailed" | "writeFailed" };

type RecorderState = {
  cameraStatus: CameraStatus;
  isMuted: boolean;
  freeBytes: number;
  voiceStatus: VoiceStatus;
  recording: RecordingState;
  liveNote: LiveNote | null;
  feedback: MarkerFeedback | null;
};

const initialState: RecorderState = {
  cameraStatus: "checking",
  isMuted: false,
  freeBytes: 0,
  voiceStatus: "starting",
  recording: IDLE_RECORDING,
  liveNote: null,
  feedback: null,
};

export const recorderSlice = createSlice({
  name: "recorder",
  initialState,
  reducers: {
    recorderChanged(state, action: PayloadAction<Partial<Omit<RecorderState, "recording">>>) {
      Object.assign(state, action.payload);
    },
    recordingEventOccurred(state, action: PayloadAction<RecordingEvent>) {
      state.recording = transitionRecording(state.recording, action.payload);
    },
    recorderClosed: () => initialState,
  },
  selectors: {
    selectCameraStatus: (state) => state.cameraStatus,
    selectIsMuted: (state) => state.isMuted,
    selectFreeBytes: (state) => state.freeBytes,
    selectStorageLevel: (state) => getStorageLevel(state.freeBytes),
    selectVoiceStatus: (state) => state.voiceStatus,
    selectRecording: (state) => state.recording,
    /** True from the press of Record until the Recorder has closed. */
    selectIsRecording: (state) => state.recording.phase !== "idle",
    /** True while closing or reconfiguring the camera would lose video. */
    selectIsCameraBusy: ({ recording: { phase } }) =>
      phase === "starting" || phase === "recording" || phase === "saving",
    selectLiveNote: (state) => state.liveNote,
    selectMarkerFeedback: (state) => state.feedback,
  },
});

export const { recorderChanged, recordingEventOccurred, recorderClosed } = recorderSlice.actions;
export const {
  selectCameraStatus,
  selectIsMuted,
  selectFreeBytes,
  selectStorageLevel,
  selectVoiceStatus,
  selectRecording,
  selectIsRecording,
  selectIsCameraBusy,
  selectLiveNote,
  selectMarkerFeedback,
} = recorderSlice.selectors;
