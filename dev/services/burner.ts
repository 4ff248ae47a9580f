import { waitForTimeout } from "@/lib/waitForTimeout";
import type { Burner } from "@/services/burner";
import { ServiceError, throwIfAborted } from "@/services/ServiceError";

import { findBlob, writeBlob } from "../browser/fileStore";
import { throwIfExportShouldFail, throwIfStorageFull, waitForStorage } from "../simulator/faults";

const STEP_COUNT = 30;
const STEP_DURATION_MS = 120;

/** Reports progress and writes a copy of the source: no range is cut and no overlay is drawn. */
export const burner: Burner = {
  async exportVideo({ sourceUri, outputUri }, { signal, onProgress }) {
    const source = await findBlob(sourceUri);
    if (!source) {
      throw new ServiceError("sourceUnavailable", `no file exists at sourceUri ${sourceUri}`);
    }

    for (let step = 1; step <= STEP_COUNT; step += 1) {
      await waitForTimeout(STEP_DURATION_MS);
      throwIfAborted(signal);
      if (step > STEP_COUNT / 2) {
        await waitForStorage();
        throwIfExportShouldFail();
      }
      onProgress?.(step / STEP_COUNT);
    }
    throwIfStorageFull(source.size);
    await writeBlob(outputUri, source);
  },
};
