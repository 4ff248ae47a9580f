import { createMockState } from "./mockSupport";

/** Device state that several libraries share, or that a library only reads and writes. */
export const system = createMockState(() => ({
  androidApiLevel: 35,
  languageTags: ["en-GB"],
  iosAudioCategory: {
    category: "soloAmbient",
    mode: "default",
    categoryOptions: new Array<string>(),
  },
  clipboardText: "",
  keepAwakeTags: new Set<string>(),
  hapticEffects: new Array<string>(),
  isSplashScreenHeld: false,
}));
