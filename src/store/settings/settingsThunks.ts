import type { Settings } from "@/domain/settings";

import type { AppThunk } from "../types";
import { settingsChanged } from "./settingsSlice";

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    dispatch(settingsChanged(await database.settings.load()));
  };
}

export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.settings.update(changes);
    dispatch(settingsChanged(changes));
  };
}
