import { Platform } from "react-native";

export const IS_IOS = Platform.OS === "ios";

const resetFunctions: (() => void)[] = [];

/** Returns an object whose properties `resetMockDevice` restores. */
export function createMockState<State extends object>(createState: () => State): State {
  const state = createState();
  resetFunctions.push(() => Object.assign(state, createState()));
  return state;
}

/** Restores the state of a new installation. */
export function resetMockDevice(): void {
  for (const resetState of resetFunctions) resetState();
}

/** Returns an error in the shape with which an Expo module rejects. */
export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** Defines tests on the preset of `platform` only. */
export function describeOn(platform: "ios" | "android", defineTests: () => void): void {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
