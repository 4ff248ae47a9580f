import initSqlJs from "sql.js";

import type { SqlConnection, SqlValue } from "@/services/sqlConnection";

/** Returns real SQLite in memory. `close` keeps the data, as it would for a file. */
export async function createSqlConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    execute: async (sql, parameters) =>
      (database.exec(sql, [...parameters])[0]?.values ?? []) as SqlValue[][],
    close: () => Promise.resolve(),
  };
}
