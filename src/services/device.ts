import type { Unsubscribe } from "./common";

export type HapticEffect = "selection" | "light" | "medium" | "success" | "error";

/** `locked` keeps the orientation that the screen has when the mode is set. */
export type OrientationMode = "portrait" | "free" | "locked";

export type LifecycleState = "active" | "inactive" | "background";

export type Device = {
  appVersion: string;
  /** Returns a random UUID. */
  createId: () => string;
  playHaptic: (effect: HapticEffect) => void;
  /** Keeps the screen on until the returned function is called. Calls may overlap. */
  keepScreenAwake: () => Unsubscribe;
  setOrientationMode: (mode: OrientationMode) => void;
  subscribeToLifecycle: (listener: (state: LifecycleState) => void) => Unsubscribe;
  hideSplashScreen: () => void;
};
