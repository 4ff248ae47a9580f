import type { Preferences } from "@/services/preferences";

import { libraryName } from "../browser/libraryName";

const KEY_PREFIX = `preferences/${libraryName}/`;

export const preferences: Preferences = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(KEY_PREFIX + key)),
  setItem(key, value) {
    sessionStorage.setItem(KEY_PREFIX + key, value);
    return Promise.resolve();
  },
};
