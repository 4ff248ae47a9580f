import { readFileSync } from "node:fs";
import { basename } from "node:path";

import { CACHE_URI, writeDiskFile } from "./disk";

export const Asset = {
  /** In tests, the module id of a font is the package path of its file. */
  fromModule: (modulePath: string) => ({
    downloadAsync: async () => {
      const name = basename(modulePath);
      const localUri = writeDiskFile(
        `${CACHE_URI}ExponentAsset-${name}`,
        readFileSync(require.resolve(modulePath)),
      );
      return { name, localUri };
    },
  }),
};
