import type { Audio } from "@/services/audio";

import { phone } from "../simulator/phone";
import { subscribeToLevel } from "./microphone";

/** A browser has no audio session to configure. */
export const audio: Audio = {
  prepareForRecording: () => Promise.resolve(),
  restorePlayback: () => Promise.resolve(),
  getCaptureStatus: () => Promise.resolve(phone.getState().isInCall ? "call" : "active"),
  startMetering: (onLevel) => Promise.resolve(subscribeToLevel(onLevel)),
};
