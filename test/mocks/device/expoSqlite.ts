import initSqlJs, { type Database, type SqlValue, type Statement } from "sql.js";

import { createMockState, createNativeError } from "./mockSupport";

const sqlJsPromise = initSqlJs();

export const sqlite = createMockState(() => ({
  databasesByName: new Map<string, Database>(),
  openStatementCount: 0,
}));

class MockStatement {
  private hasFailed = false;

  constructor(private readonly statement: Statement) {
    sqlite.openStatementCount += 1;
  }

  async executeForRawResultAsync(
    parameters: SqlValue[],
  ): Promise<{ getAllAsync: () => Promise<SqlValue[][]> }> {
    const rows: SqlValue[][] = [];
    try {
      this.statement.bind(parameters);
      while (this.statement.step()) rows.push(this.statement.get());
    } catch (error) {
      this.hasFailed = true;
      throw error;
    }
    return { getAllAsync: async () => rows };
  }

  /** Frees the statement, and then rejects if it had failed, as `sqlite3_finalize` does. */
  async finalizeAsync(): Promise<void> {
    this.statement.free();
    sqlite.openStatementCount -= 1;
    if (this.hasFailed) {
      throw createNativeError("ERR_INTERNAL_SQLITE_ERROR", "Call to finalizeAsync was rejected");
    }
  }
}

type MockDatabase = {
  prepareAsync: (sql: string) => Promise<MockStatement>;
  closeAsync: () => Promise<void>;
};

export async function openDatabaseAsync(name: string): Promise<MockDatabase> {
  const database = sqlite.databasesByName.get(name) ?? new (await sqlJsPromise).Database();
  sqlite.databasesByName.set(name, database);
  let isClosed = false;
  return {
    async prepareAsync(sql) {
      if (isClosed) {
        throw createNativeError("ERR_ACCESS_CLOSED_RESOURCE", "Access to closed resource");
      }
      return new MockStatement(database.prepare(sql));
    },
    async closeAsync() {
      isClosed = true;
    },
  };
}
