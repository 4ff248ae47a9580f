import type { SqlConnection } from "@/services/sqlConnection";

import { createExportJobRepository, type ExportJobRepository } from "./exportJobRepository";
import { createMarkerRepository, type MarkerRepository } from "./markerRepository";
import { applyMigrations } from "./migrate";
import migrations from "./migrations/statements.json";
import { createOrm } from "./orm";
import { createSearchRepository, type SearchRepository } from "./searchRepository";
import { createSettingsRepository, type SettingsRepository } from "./settingsRepository";
import { createStudentRepository, type StudentRepository } from "./studentRepository";
import { createVideoRepository, type VideoRepository } from "./videoRepository";

export type Database = {
  exportJobs: ExportJobRepository;
  markers: MarkerRepository;
  search: SearchRepository;
  settings: SettingsRepository;
  students: StudentRepository;
  videos: VideoRepository;
};

/** Configures and migrates the database behind `connection`, and returns its repositories. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execute("PRAGMA journal_mode = WAL", []);
  // drizzle-kit alters a table by dropping and recreating it, which would cascade to its children.
  await connection.execute("PRAGMA foreign_keys = OFF", []);
  await applyMigrations(connection, migrations);
  await connection.execute("PRAGMA foreign_keys = ON", []);

  const orm = createOrm(connection);
  return {
    exportJobs: createExportJobRepository(orm),
    markers: createMarkerRepository(orm),
    search: createSearchRepository(orm),
    settings: createSettingsRepository(orm),
    students: createStudentRepository(orm),
    videos: createVideoRepository(orm),
  };
}
