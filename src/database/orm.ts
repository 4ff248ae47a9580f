import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { createTaskQueue } from "@/lib/taskQueue";
import type { SqlConnection, SqlValue } from "@/services/sqlConnection";

import { executeTransaction, type Statement } from "./transaction";

/** `transaction` is omitted because other statements could run inside it; `batch` is atomic. */
export type Orm = Omit<SqliteRemoteDatabase, "transaction">;

/** Returns a Drizzle instance that sends each statement or batch to `connection` in call order. */
export function createOrm(connection: SqlConnection): Orm {
  const enqueueTask = createTaskQueue();
  return drizzle(
    (sql, params: SqlValue[]) =>
      enqueueTask(async () => ({ rows: await connection.execute(sql, params) })),
    (statements: Statement[]) => enqueueTask(() => executeTransaction(connection, statements)),
  );
}
