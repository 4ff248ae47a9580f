import { logError } from "@/lib/logError";
import { loadLastTab } from "@/navigation/lastTab";
import type { TabName } from "@/navigation/types";
import type { Services } from "@/services/services";
import { cleanUpExports } from "@/store/exports/cleanUpExports";
import { openStore } from "@/store/openStore";
import { cleanUpExtractedVideos } from "@/store/receive/importPackage";
import { recoverRecordings } from "@/store/recorder/recoverRecordings";
import type { AppStore, AppThunk } from "@/store/types";
import { resumeGallerySaves } from "@/store/videos/galleryThunks";
import { loadFonts } from "@/theme";

export type StartedApp = { store: AppStore; initialTab: TabName };

/** Runs a task whose failure must not prevent start-up; the next launch repeats it. */
async function runMaintenance(store: AppStore, task: AppThunk<Promise<void>>): Promise<void> {
  try {
    await store.dispatch(task);
  } catch (error) {
    logError("start-up maintenance", error);
  }
}

/** Loads what the first screen needs, and finishes what the previous launch left incomplete. */
export async function startApp(services: Services): Promise<StartedApp> {
  const fontsLoaded = loadFonts();
  try {
    const [store, initialTab] = await Promise.all([
      openStore(services),
      loadLastTab(services.preferences),
    ]);
    // These must end before a new import, export or recording can begin.
    await runMaintenance(store, cleanUpExtractedVideos());
    await runMaintenance(store, cleanUpExports());
    await runMaintenance(store, recoverRecordings());
    void runMaintenance(store, resumeGallerySaves());
    return { store, initialTab };
  } finally {
    // The failure screen needs the fonts too.
    await fontsLoaded;
  }
}
