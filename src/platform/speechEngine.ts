import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from "expo-speech-recognition";
import { Platform } from "react-native";

import { createEmitter } from "@/lib/emitter";
import type { Unsubscribe } from "@/services/common";
import type { SpeechEngine, SpeechErrorCode, SpeechEvent } from "@/services/speechEngine";

import { RECORDING_CATEGORY } from "./audioCategories";
import { checkSpeechSupport, type SpeechSupport } from "./speechSupport";

const LEVEL_INTERVAL_MS = 100;

const ERROR_CODES: Record<Exclude<ExpoSpeechRecognitionErrorCode, "aborted">, SpeechErrorCode> = {
  "no-speech": "noSpeech",
  "speech-timeout": "noSpeech",
  "audio-capture": "transient",
  "bad-grammar": "transient",
  "too-many-requests": "transient",
  busy: "transient",
  client: "transient",
  // The connection to the local recognition process, not to a server.
  network: "transient",
  unknown: "transient",
  interrupted: "interrupted",
  "not-allowed": "notAllowed",
  // iOS: no on-device model, or Dictation is off. Android: the service has no microphone access.
  "service-not-allowed": Platform.OS === "ios" ? "unsupported" : "notAllowed",
  // Only Android can download a language on request.
  "language-not-supported": Platform.OS === "ios" ? "unsupported" : "languageMissing",
};

/** Inverts the library's iOS scale of -2 to 10. On Android the result is approximate. */
function convertVolumeToDbfs(volume: number): number {
  return 5 * volume - 50;
}

function subscribeToRecognizer(listener: (event: SpeechEvent) => void): Unsubscribe {
  const recognizer = ExpoSpeechRecognitionModule;
  const subscriptions = [
    recognizer.addListener("start", () => listener({ type: "start" })),
    recognizer.addListener("result", ({ results, isFinal }) => {
      listener({ type: "result", transcript: results[0]?.transcript.trim() ?? "", isFinal });
    }),
    // Both platforms send `nomatch` in place of most final results that have no text.
    recognizer.addListener("nomatch", () => {
      listener({ type: "result", transcript: "", isFinal: true });
    }),
    recognizer.addListener("volumechange", ({ value }) => {
      listener({ type: "level", levelDbfs: convertVolumeToDbfs(value) });
    }),
    recognizer.addListener("error", ({ error }) => {
      if (error !== "aborted") listener({ type: "error", code: ERROR_CODES[error] });
    }),
    recognizer.addListener("end", () => listener({ type: "end" })),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** `start` is refused unless the latest `getAvailability` call returned `available`. */
export function createSpeechEngine(): SpeechEngine {
  const refusalEvents = createEmitter<SpeechEvent>();
  let support: SpeechSupport = { availability: "unsupported" };

  function emitRefusal(code: SpeechErrorCode): void {
    refusalEvents.emit({ type: "error", code });
    refusalEvents.emit({ type: "end" });
  }

  return {
    async getAvailability() {
      support = await checkSpeechSupport();
      return support.availability;
    },
    async downloadLanguage() {
      if (support.availability === "unsupported") {
        throw new Error("downloadLanguage requires a locale, and getAvailability found none");
      }
      await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
        locale: support.locale,
      });
    },
    start(hints) {
      if (support.availability !== "available") {
        // Like the recognizer's events, the refusal arrives after `start` has returned.
        const { availability } = support;
        setTimeout(() => emitRefusal(availability), 0);
        return;
      }
      ExpoSpeechRecognitionModule.start({
        lang: support.locale,
        requiresOnDeviceRecognition: true,
        continuous: true,
        interimResults: true,
        maxAlternatives: 1,
        contextualStrings: [...hints],
        iosCategory: RECORDING_CATEGORY,
        volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
      });
    },
    abort: () => ExpoSpeechRecognitionModule.abort(),
    subscribe(listener) {
      const unsubscribeFromRefusals = refusalEvents.subscribe(listener);
      const unsubscribeFromRecognizer = subscribeToRecognizer(listener);
      return () => {
        unsubscribeFromRefusals();
        unsubscribeFromRecognizer();
      };
    },
  };
}
