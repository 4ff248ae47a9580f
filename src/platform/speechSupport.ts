import { platformApiLevel } from "expo-device";
import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

// Below this level the library uses the ordinary recognition service, which can use a server.
const MIN_ANDROID_API_LEVEL = 33;
const DEFAULT_LOCALE = "en-US";

export type SpeechSupport =
  | { availability: "available" | "languageMissing"; locale: string }
  | { availability: "unsupported" };

/** Prefers the user's own variety of English, then `DEFAULT_LOCALE`, then any other. */
function findEnglishLocale(locales: readonly string[]): string | undefined {
  const englishLocales = locales.filter((locale) => locale.startsWith("en-"));
  const preferredLocales = [...getLocales().map(({ languageTag }) => languageTag), DEFAULT_LOCALE];
  return preferredLocales.find((locale) => englishLocales.includes(locale)) ?? englishLocales[0];
}

function hasOnDeviceRecognizer(): boolean {
  if (Platform.OS === "android" && (platformApiLevel ?? 0) < MIN_ANDROID_API_LEVEL) return false;
  return ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
}

/**
 * Finds an English locale that is recognized without a server. On iOS the library can test only
 * the default locale; its patch refuses to start if the returned locale has no on-device model.
 */
export async function checkSpeechSupport(): Promise<SpeechSupport> {
  if (!hasOnDeviceRecognizer()) return { availability: "unsupported" };

  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const installedLocale = findEnglishLocale(installedLocales);
  if (installedLocale) return { availability: "available", locale: installedLocale };

  const downloadableLocale = findEnglishLocale(locales);
  if (downloadableLocale) return { availability: "languageMissing", locale: downloadableLocale };

  return { availability: "unsupported" };
}
