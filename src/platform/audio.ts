import { AudioModule } from "expo-audio";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

import type { Audio } from "@/services/audio";
import type { Unsubscribe } from "@/services/common";
import { CaptureDevice } from "@modules/floornote-native";

import { PLAYBACK_CATEGORY, RECORDING_CATEGORY } from "./audioCategories";

// iOS keeps the stream's rate as the session's preferred rate, so a lower one would also apply to
// the sound of the next recording.
const SAMPLE_RATE_HZ = 48_000;
const MIN_LEVEL_DBFS = -160;

function computePeakDbfs(samples: Float32Array): number {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Math.max(20 * Math.log10(peak), MIN_LEVEL_DBFS);
}

// The recorder's own metering is an average on iOS, whereas recognition reports peaks.
async function startMetering(onLevel: (levelDbfs: number) => void): Promise<Unsubscribe> {
  const stream = new AudioModule.AudioStream({
    sampleRate: SAMPLE_RATE_HZ,
    channels: 1,
    encoding: "float32",
  });
  try {
    await stream.start();
  } catch (error) {
    stream.release();
    throw error;
  }
  const subscription = stream.addListener("audioStreamBuffer", ({ data }) => {
    onLevel(computePeakDbfs(new Float32Array(data)));
  });
  return () => {
    subscription.remove();
    stream.stop();
    stream.release();
  };
}

/** `setCategoryIOS` and `enableHapticsDuringRecording` do nothing on Android. */
export function createAudio(): Audio {
  return {
    async prepareForRecording() {
      ExpoSpeechRecognitionModule.setCategoryIOS(RECORDING_CATEGORY);
      await CaptureDevice.enableHapticsDuringRecording();
    },
    async restorePlayback() {
      ExpoSpeechRecognitionModule.setCategoryIOS(PLAYBACK_CATEGORY);
    },
    getCaptureStatus: () => CaptureDevice.getAudioCaptureStatus(),
    startMetering,
  };
}
