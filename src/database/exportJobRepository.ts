import { eq } from "drizzle-orm";

import type { ExportJob } from "@/domain/exportJob";

import type { Orm } from "./orm";
import { exportJobs } from "./schema";

export type ExportJobRepository = {
  listAll: () => Promise<ExportJob[]>;
  insert: (job: ExportJob) => Promise<void>;
  update: (id: string, changes: Partial<ExportJob>) => Promise<void>;
  delete: (id: string) => Promise<void>;
};

export function createExportJobRepository(orm: Orm): ExportJobRepository {
  return {
    async listAll() {
      return orm.select().from(exportJobs).orderBy(exportJobs.createdAt);
    },

    async insert(job) {
      await orm.insert(exportJobs).values(job);
    },

    async update(id, changes) {
      await orm.update(exportJobs).set(changes).where(eq(exportJobs.id, id));
    },

    async delete(id) {
      await orm.delete(exportJobs).where(eq(exportJobs.id, id));
    },
  };
}
