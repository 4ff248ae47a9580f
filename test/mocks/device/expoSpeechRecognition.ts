import { EventEmitter } from "node:events";

import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
  SetCategoryOptions,
} from "expo-speech-recognition";

import { createMockState, IS_IOS } from "./mockSupport";
import { system } from "./system";
import { systemPermissions } from "./systemPermissions";

export const recognizer = createMockState(() => ({
  events: new EventEmitter().on("error", () => undefined),
  supportsOnDeviceRecognition: true,
  locales: ["de-DE", "en-AU", "en-GB", "en-US"],
  /** Locales with an on-device model. iOS does not report these. */
  installedLocales: ["en-GB", "en-US"],
  sessions: new Array<ExpoSpeechRecognitionOptions>(),
  isListening: false,
}));

function endSession(): void {
  recognizer.isListening = false;
  recognizer.events.emit("end");
}

export function emitRecognitionError(error: ExpoSpeechRecognitionErrorCode): void {
  recognizer.events.emit("error", { error, message: error });
  endSession();
}

export function emitRecognitionResult(transcript: string, isFinal = false): void {
  if (!recognizer.isListening) throw new Error("No recognition session is running");
  recognizer.events.emit("result", { isFinal, results: [{ transcript }] });
}

function setCategoryIOS(options: Partial<SetCategoryOptions>): void {
  if (!IS_IOS) return;
  const defaults = {
    category: "playAndRecord",
    mode: "measurement",
    categoryOptions: ["duckOthers"],
  };
  system.iosAudioCategory = { ...defaults, ...options };
}

function beginSession({ lang = "en-US", iosCategory }: ExpoSpeechRecognitionOptions): void {
  if (!systemPermissions.granted.has("microphone")) {
    emitRecognitionError("not-allowed");
  } else if (!recognizer.installedLocales.includes(lang)) {
    emitRecognitionError("language-not-supported");
  } else {
    setCategoryIOS(iosCategory ?? {});
    recognizer.isListening = true;
    recognizer.events.emit("start");
  }
}

export const ExpoSpeechRecognitionModule = {
  setCategoryIOS,
  supportsOnDeviceRecognition: () => recognizer.supportsOnDeviceRecognition,
  getSupportedLocales: async () => ({
    locales: recognizer.locales,
    installedLocales: IS_IOS ? recognizer.locales : recognizer.installedLocales,
  }),
  androidTriggerOfflineModelDownload: async ({ locale }: { locale: string }) => {
    recognizer.installedLocales.push(locale);
    return { status: "download_success" };
  },
  start: (options: ExpoSpeechRecognitionOptions) => {
    recognizer.sessions.push(options);
    void Promise.resolve().then(() => beginSession(options));
  },
  abort: () => {
    void Promise.resolve().then(() => emitRecognitionError("aborted"));
  },
  addListener: (name: string, listener: (event: unknown) => void) => {
    recognizer.events.on(name, listener);
    return { remove: () => recognizer.events.off(name, listener) };
  },
};
