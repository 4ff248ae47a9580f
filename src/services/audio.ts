import type { Unsubscribe } from "./common";

/** `silenced` means that the system feeds silence to one of the app's captures outside a call. */
export type AudioCaptureStatus = "active" | "call" | "silenced";

export type Audio = {
  /** Configures the audio session for the camera and recognition. Call it before either starts. */
  prepareForRecording: () => Promise<void>;
  /** Configures the audio session for playback. Call it after every capture has stopped. */
  restorePlayback: () => Promise<void>;
  getCaptureStatus: () => Promise<AudioCaptureStatus>;
  /** Reports the microphone's peak level until unsubscribed. Must not run beside recognition. */
  startMetering: (onLevel: (levelDbfs: number) => void) => Promise<Unsubscribe>;
};
