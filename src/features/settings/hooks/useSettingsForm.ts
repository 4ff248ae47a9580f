import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import type { Settings } from "@/domain/settings";
import { logError } from "@/lib/logError";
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
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const storedSettings = useAppSelector(selectSettings);
  const [pendingChanges, setPendingChanges] = useState<Partial<Settings>>({});

  function saveChanges(changes: Partial<Settings>): void {
    setPendingChanges(changes);
    dispatch(updateSettings(changes))
      .catch((error: unknown) => {
        logError("updateSettings", error);
        showToast({ message: t("common.saveFailed"), tone: "error" });
      })
      .finally(() => setPendingChanges((current) => (current === changes ? {} : current)));
  }

  return {
    values: { ...storedSettings, ...pendingChanges },
    previewChanges: setPendingChanges,
    saveChanges,
  };
}
