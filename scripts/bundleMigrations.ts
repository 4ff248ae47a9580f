// Metro cannot import .sql files, so the app reads the statements of each migration from JSON.
import { writeFileSync } from "node:fs";

import { readMigrationFiles } from "drizzle-orm/migrator";

const MIGRATIONS_DIRECTORY = "src/database/migrations";

const statements = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
  ({ sql }) => sql,
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statements, null, 2)}\n`,
);
