import { isExportJobActive } from "@/domain/exportJob";

import type { AppThunk } from "../types";

export function hasActiveExportJob(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { database }) => {
    const jobs = await database.exportJobs.listAll();
    return jobs.some(isExportJobActive);
  };
}
