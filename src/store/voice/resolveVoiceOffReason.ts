import type { VoiceOffReason } from "@/domain/listening";

import { updateSettings } from "../settings/settingsThunks";
import type { AppThunk } from "../types";

/** Runs the action that removes `reason`, if there is one. The caller then starts listening again. */
export function resolveVoiceOffReason(reason: VoiceOffReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if (reason === "microphoneDenied") await services.permissions.openSystemSettings();
    if (reason === "switchedOff") await dispatch(updateSettings({ wakeEnabled: true }));
    if (reason === "languageMissing") await services.speechEngine.downloadLanguage();
  };
}
