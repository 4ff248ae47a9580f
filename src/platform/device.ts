import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import {
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
  unlockAsync,
} from "expo-screen-orientation";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { AppState } from "react-native";

import { logError } from "@/lib/logError";
import { createTaskQueue } from "@/lib/taskQueue";
import type { Device, HapticEffect, OrientationMode } from "@/services/device";

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

const ORIENTATION_LOCKS: Record<Orientation, OrientationLock> = {
  [Orientation.UNKNOWN]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
};

async function applyOrientationMode(mode: OrientationMode): Promise<void> {
  switch (mode) {
    case "portrait":
      return lockAsync(OrientationLock.PORTRAIT_UP);
    case "free":
      return unlockAsync();
    case "locked":
      return lockAsync(ORIENTATION_LOCKS[await getOrientationAsync()]);
  }
}

function logRejection(operation: string, result: Promise<unknown>): void {
  result.catch((error: unknown) => logError(operation, error));
}

/** Holds the splash screen from this call until `hideSplashScreen`. */
export function createDevice(): Device {
  // `locked` takes two native calls, and must not overtake a mode that is set after it.
  const enqueueOrientationTask = createTaskQueue();
  logRejection("preventAutoHideAsync", preventAutoHideAsync());

  return {
    appVersion: Constants.expoConfig?.version ?? "",
    createId: randomUUID,
    playHaptic: (effect) => logRejection("playHaptic", HAPTIC_EFFECTS[effect]()),
    keepScreenAwake() {
      const tag = randomUUID();
      logRejection("activateKeepAwakeAsync", activateKeepAwakeAsync(tag));
      return () => logRejection("deactivateKeepAwake", deactivateKeepAwake(tag));
    },
    setOrientationMode(mode) {
      const result = enqueueOrientationTask(() => applyOrientationMode(mode));
      logRejection("setOrientationMode", result);
    },
    subscribeToLifecycle(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active" || state === "inactive" || state === "background") listener(state);
      });
      return () => subscription.remove();
    },
    hideSplashScreen: hide,
  };
}
