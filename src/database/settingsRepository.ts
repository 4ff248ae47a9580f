import { getTableColumns } from "drizzle-orm";

import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";

import type { Orm } from "./orm";
import { settings } from "./schema";

const SETTINGS_ROW_ID = 1;

export type SettingsRepository = {
  /** Returns `DEFAULT_SETTINGS` until the first update. */
  load: () => Promise<Settings>;
  update: (changes: Partial<Settings>) => Promise<void>;
};

export function createSettingsRepository(orm: Orm): SettingsRepository {
  const { id, ...settingColumns } = getTableColumns(settings);

  return {
    async load() {
      const [row] = await orm.select(settingColumns).from(settings);
      return row ?? DEFAULT_SETTINGS;
    },

    async update(changes) {
      await orm
        .insert(settings)
        .values({ id: SETTINGS_ROW_ID, ...DEFAULT_SETTINGS, ...changes })
        .onConflictDoUpdate({ target: id, set: changes });
    },
  };
}
