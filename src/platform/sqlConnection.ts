import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/services/sqlConnection";

async function readRows(
  statement: SQLiteStatement,
  parameters: readonly SqlValue[],
): Promise<SqlValue[][]> {
  const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
    ...parameters,
  ]);
  return result.getAllAsync();
}

export async function openSqlConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    async execute(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      const rows = await readRows(statement, parameters).catch(async (error: unknown) => {
        // A failed statement is freed, but `finalizeAsync` rejects and would replace `error`.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      });
      await statement.finalizeAsync();
      return rows;
    },
    close: () => database.closeAsync(),
  };
}
