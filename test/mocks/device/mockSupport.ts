import { Platform } from "react-native";

export const IS_IOS = Platform.OS === "ios";

/** Returns an object whose properties are reset before each test. */
export function createMockState<State extends object>(createState: () => State): State {
  const state = createState();
  beforeEach(() => {
    Object.assign(state, createState());
  });
  return state;
}

/** Returns an error in the shape with which an Expo module rejects. */
export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** Defines tests on the preset of `platform` only. */
export function describeOn(platform: "ios" | "android", defineTests: () => void): void {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
