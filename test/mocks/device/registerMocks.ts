// Import this module before anything from `@/platform`. The mocks form one simulated phone, whose
// state is reset before each test.
import { randomUUID as mockRandomUUID } from "node:crypto";

import { IS_IOS as mockIsIos, resetMockDevice } from "./mockSupport";
import { system as mockSystem } from "./system";

beforeEach(resetMockDevice);

jest.mock("@modules/floornote-native", () => jest.requireActual<object>("./floornoteNative"));
jest.mock("expo-asset", () => jest.requireActual<object>("./expoAsset"));
jest.mock("expo-audio", () => jest.requireActual<object>("./expoAudio"));
jest.mock("expo-camera", () => jest.requireActual<object>("./expoCamera"));
jest.mock("expo-file-system", () => jest.requireActual<object>("./expoFileSystem"));
jest.mock("expo-image-manipulator", () => jest.requireActual<object>("./expoImageManipulator"));
jest.mock("expo-image-picker", () => jest.requireActual<object>("./expoImagePicker"));
jest.mock("expo-linking", () => jest.requireActual<object>("./expoLinking"));
jest.mock("expo-media-library", () => jest.requireActual<object>("./expoMediaLibrary"));
jest.mock("expo-print", () => jest.requireActual<object>("./expoPrint"));
jest.mock("expo-screen-orientation", () => jest.requireActual<object>("./expoScreenOrientation"));
jest.mock("expo-sharing", () => jest.requireActual<object>("./expoSharing"));
jest.mock("expo-speech-recognition", () => jest.requireActual<object>("./expoSpeechRecognition"));
jest.mock("expo-sqlite", () => jest.requireActual<object>("./expoSqlite"));
jest.mock("expo-video-thumbnails", () => jest.requireActual<object>("./expoVideoThumbnails"));

jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: async (key: string) => mockSystem.preferences.get(key) ?? null,
  setItem: async (key: string, value: string) => mockSystem.preferences.set(key, value),
}));
jest.mock("@expo-google-fonts/poppins/400Regular", () => ({
  Poppins_400Regular: "@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf",
}));
jest.mock("@expo-google-fonts/poppins/600SemiBold", () => ({
  Poppins_600SemiBold: "@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf",
}));
jest.mock("expo-clipboard", () => ({
  setStringAsync: async (text: string) => {
    mockSystem.clipboardText = text;
  },
}));
jest.mock("expo-constants", () => ({ expoConfig: { version: "2.3.4" } }));
jest.mock("expo-crypto", () => ({ randomUUID: mockRandomUUID }));
jest.mock("expo-device", () => ({
  get platformApiLevel() {
    return mockIsIos ? null : mockSystem.androidApiLevel;
  },
}));
jest.mock("expo-font", () => ({ loadAsync: () => Promise.resolve() }));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light", Medium: "medium" },
  NotificationFeedbackType: { Success: "success", Error: "error" },
  selectionAsync: async () => mockSystem.hapticEffects.push("selection"),
  impactAsync: async (style: string) => mockSystem.hapticEffects.push(`impact ${style}`),
  notificationAsync: async (type: string) => mockSystem.hapticEffects.push(`notification ${type}`),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag: string) => mockSystem.keepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockSystem.keepAwakeTags.delete(tag),
}));
jest.mock("expo-localization", () => ({
  ...jest.requireActual<object>("expo-localization"),
  getLocales: () => mockSystem.languageTags.map((languageTag) => ({ languageTag })),
}));
jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: async () => {
    mockSystem.isSplashScreenHeld = true;
  },
  hide: () => {
    mockSystem.isSplashScreenHeld = false;
  },
}));
