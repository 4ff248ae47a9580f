import { logError } from "@/lib/logError";
import { loadLastTab } from "@/navigation/lastTab";
import type { TabName } from "@/navigation/types";
import type { Services } from "@/services/services";
import { openStore } from "@/store/openStore";
import type { AppStore } from "@/store/types";
import { resumeGallerySaves } from "@/store/videos/galleryThunks";
import { loadFonts } from "@/theme";

export type StartedApp = { store: AppStore; initialTab: TabName };

/** Loads what the first screen needs, and starts the maintenance that can run behind it. */
export async function startApp(services: Services): Promise<StartedApp> {
  const fontsLoaded = loadFonts();
  try {
    const [store, initialTab] = await Promise.all([
      openStore(services),
      loadLastTab(services.preferences),
    ]);
    store
      .dispatch(resumeGallerySaves())
      .catch((error: unknown) => logError("resumeGallerySaves", error));
    return { store, initialTab };
  } finally {
    // The failure screen needs the fonts too.
    await fontsLoaded;
  }
}
