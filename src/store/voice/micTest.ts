import { logError } from "@/lib/logError";
import type { Unsubscribe } from "@/services/common";

import type { AppThunk } from "../types";

type MicTestHandlers = {
  onLevel: (levelDbfs: number) => void;
  /** Metering could not start. */
  onFailure: () => void;
};

/**
 * Reports the microphone level until the returned function is called, which is valid while
 * metering is still starting. Requires the microphone permission.
 */
export function startMicTest({ onLevel, onFailure }: MicTestHandlers): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { services: { audio } }) => {
    const metering = audio.startMetering(onLevel).catch((error: unknown) => {
      logError("startMetering", error);
      onFailure();
      return null;
    });

    async function stopMicTest(): Promise<void> {
      const stopMetering = await metering;
      stopMetering?.();
      await audio.restorePlayback();
    }

    return () => {
      stopMicTest().catch((error: unknown) => logError("stopMicTest", error));
    };
  };
}
