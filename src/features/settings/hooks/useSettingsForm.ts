import { useState } from "react";

import { useFailureToast } from "@/components/ui/useFailureToast";
import type { Settings } from "@/domain/settings";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings/settingsSlice";
import { updateSettings } from "@/store/settings/settingsThunks";

export type SettingsForm = {
  /** The stored settings, with any change that is being previewed or saved. */
  values: Settings;
  /** Applies `changes` to `values` without storing them, as during a slider drag. */
  previewChanges: (changes: Partial<Settings>) => void;
  /** Stores `changes`. On failure it shows a toast and `values` revert. */
  saveChanges: (changes: Partial<Settings>) => void;
};

export function useSettingsForm(): SettingsForm {
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast("updateSettings");
  const storedSettings = useAppSelector(selectSettings);
  const [pendingChanges, setPendingChanges] = useState<Partial<Settings>>({});

  function saveChanges(changes: Partial<Settings>): void {
    setPendingChanges(changes);
    dispatch(updateSettings(changes))
      .catch(reportFailure)
      .finally(() => setPendingChanges((current) => (current === changes ? {} : current)));
  }

  return {
    values: { ...storedSettings, ...pendingChanges },
    previewChanges: setPendingChanges,
    saveChanges,
  };
}
