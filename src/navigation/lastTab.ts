import { logError } from "@/lib/logError";
import type { Preferences } from "@/services/preferences";

import type { TabName } from "./types";

const LAST_TAB_KEY = "lastTab";

export async function loadLastTab(preferences: Preferences): Promise<TabName> {
  try {
    return (await preferences.getItem(LAST_TAB_KEY)) === "Settings" ? "Settings" : "Library";
  } catch (error) {
    logError("loadLastTab", error);
    return "Library";
  }
}

export function saveLastTab(preferences: Preferences, tabName: TabName): void {
  preferences
    .setItem(LAST_TAB_KEY, tabName)
    .catch((error: unknown) => logError("saveLastTab", error));
}
