import type { Device } from "@/services/device";

import packageJson from "../../package.json";
import { phone } from "../simulator/phone";

/** Haptics, the wake lock and the splash screen have no effect in the preview. */
export const device: Device = {
  appVersion: packageJson.version,
  createId: () => crypto.randomUUID(),
  playHaptic: () => undefined,
  keepScreenAwake: () => () => undefined,
  setOrientationMode(orientationMode) {
    phone.setState({ orientationMode });
  },
  subscribeToLifecycle: phone.lifecycleChanges.subscribe,
  hideSplashScreen: () => undefined,
};
