import { createEmitter } from "@/lib/emitter";
import type { AudioCaptureStatus } from "@/services/audio";

export function createFakeAudio() {
  const levels = createEmitter<number>();
  const audio = {
    sessionMode: "playback" as "playback" | "recording",
    captureStatus: "active" as AudioCaptureStatus,
    isMetering: false,
    emitLevel: levels.emit,
    prepareForRecording: async () => {
      audio.sessionMode = "recording";
    },
    restorePlayback: async () => {
      audio.sessionMode = "playback";
    },
    getCaptureStatus: async (): Promise<AudioCaptureStatus> => audio.captureStatus,
    startMetering: async (onLevel: (levelDbfs: number) => void) => {
      const unsubscribe = levels.subscribe(onLevel);
      audio.isMetering = true;
      return () => {
        unsubscribe();
        audio.isMetering = false;
      };
    },
  };
  return audio;
}
