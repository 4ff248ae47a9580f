import { logError } from "@/lib/logError";
import type { SqlConnection, SqlValue } from "@/services/sqlConnection";

export type Statement = { sql: string; params: readonly SqlValue[] };

/** Executes `statements` atomically and returns the rows of each. */
export async function executeTransaction(
  connection: SqlConnection,
  statements: readonly Statement[],
): Promise<{ rows: SqlValue[][] }[]> {
  await connection.execute("BEGIN IMMEDIATE", []);
  try {
    const results = [];
    for (const { sql, params } of statements) {
      results.push({ rows: await connection.execute(sql, params) });
    }
    await connection.execute("COMMIT", []);
    return results;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not replace `error`.
    await connection.execute("ROLLBACK", []).catch((rollbackError: unknown) => {
      logError("ROLLBACK", rollbackError);
    });
    throw error;
  }
}
