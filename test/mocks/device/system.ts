import type { AudioCaptureStatus } from "@/services/audio";

import { createMockState } from "./mockSupport";

type SystemState = {
  androidApiLevel: number;
  languageTags: string[];
  iosAudioCategory: { category: string; mode: string; categoryOptions: string[] };
  audioCaptureStatus: AudioCaptureStatus;
  preferences: Map<string, string>;
  clipboardText: string;
  keepAwakeTags: Set<string>;
  hapticEffects: string[];
  isSplashScreenHeld: boolean;
};

/** Device state that several libraries share, or that a library only reads and writes. */
export const system = createMockState((): SystemState => ({
  androidApiLevel: 35,
  languageTags: ["en-GB"],
  iosAudioCategory: { category: "soloAmbient", mode: "default", categoryOptions: [] },
  audioCaptureStatus: "active",
  preferences: new Map(),
  clipboardText: "",
  keepAwakeTags: new Set(),
  hapticEffects: [],
  isSplashScreenHeld: false,
}));
