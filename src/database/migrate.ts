import { CodedError } from "@/lib/CodedError";
import type { SqlConnection } from "@/services/sqlConnection";

import { executeTransaction } from "./transaction";

/** Applies each pending migration in a transaction. `user_version` counts the applied ones. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[][],
): Promise<void> {
  const [versionRow] = await connection.execute("PRAGMA user_version", []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new CodedError(
      "newerDatabase",
      `user_version ${appliedCount} exceeds the migration count ${migrations.length}`,
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await executeTransaction(
      connection,
      [...statements, `PRAGMA user_version = ${index + 1}`].map((sql) => ({ sql, params: [] })),
    );
  }
}
