import type { SetCategoryOptions } from "expo-speech-recognition";

// expo-speech-recognition fills an omitted field with `duckOthers` or `measurement`, which would
// lower the class's music or disable the microphone's gain control.
type AudioCategory = Required<SetCategoryOptions>;

/** The iOS audio session that the camera and recognition share. Other apps keep playing. */
export const RECORDING_CATEGORY: AudioCategory = {
  category: "playAndRecord",
  mode: "videoRecording",
  categoryOptions: ["defaultToSpeaker", "mixWithOthers", "allowBluetoothA2DP"],
};

/** expo-video removes `mixWithOthers` when a video starts, so other apps play until then. */
export const PLAYBACK_CATEGORY: AudioCategory = {
  category: "playback",
  mode: "moviePlayback",
  categoryOptions: ["mixWithOthers"],
};
