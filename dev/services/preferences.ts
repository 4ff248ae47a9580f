import type { Preferences } from "@/services/preferences";

import { libraryName, libraryStorage } from "../browser/library";

const KEY_PREFIX = `preferences/${libraryName}/`;

export const preferences: Preferences = {
  getItem: (key) => Promise.resolve(libraryStorage.getItem(KEY_PREFIX + key)),
  setItem(key, value) {
    libraryStorage.setItem(KEY_PREFIX + key, value);
    return Promise.resolve();
  },
};
