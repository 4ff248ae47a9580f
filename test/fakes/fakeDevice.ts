import { randomUUID } from "node:crypto";

import { createEmitter } from "@/lib/emitter";
import type { HapticEffect, LifecycleState, OrientationMode } from "@/services/device";

export function createFakeDevice() {
  const lifecycle = createEmitter<LifecycleState>();
  const device = {
    appVersion: "1.0.0",
    playedHaptics: [] as HapticEffect[],
    orientationMode: "free" as OrientationMode,
    keepAwakeCount: 0,
    isSplashScreenVisible: true,
    createId: (): string => randomUUID(),
    playHaptic: (effect: HapticEffect) => {
      device.playedHaptics.push(effect);
    },
    keepScreenAwake: () => {
      device.keepAwakeCount += 1;
      return () => {
        device.keepAwakeCount -= 1;
      };
    },
    setOrientationMode: (mode: OrientationMode) => {
      device.orientationMode = mode;
    },
    subscribeToLifecycle: lifecycle.subscribe,
    emitLifecycleState: lifecycle.emit,
    hideSplashScreen: () => {
      device.isSplashScreenVisible = false;
    },
  };
  return device;
}
