import "@test/mocks/device/registerMocks";

import type { SqlConnection } from "@/services/sqlConnection";
import { sqlite } from "@test/mocks/device/expoSqlite";

import { openSqlConnection } from "../sqlConnection";

const INSERT_SQL = "INSERT INTO notes VALUES (?, ?)";

let connection: SqlConnection;

beforeEach(async () => {
  connection = await openSqlConnection("notes.db");
  await connection.execute("CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)", []);
  await connection.execute(INSERT_SQL, [1, "plié"]);
});

it("returns rows as arrays, also for columns of the same name", async () => {
  await connection.execute(INSERT_SQL, [2, null]);

  expect(await connection.execute("SELECT id, text, id FROM notes", [])).toEqual([
    [1, "plié", 1],
    [2, null, 2],
  ]);
});

it("rejects with the error of the statement, not that of its finalization", async () => {
  await expect(connection.execute(INSERT_SQL, [1, ""])).rejects.toThrow("UNIQUE constraint failed");
});

it("finalizes successful and failed statements", async () => {
  await Promise.allSettled([connection.execute(INSERT_SQL, [1, ""])]);

  expect(sqlite.openStatementCount).toBe(0);
});

it("opens the same database after a close", async () => {
  await connection.close();

  const reopenedConnection = await openSqlConnection("notes.db");

  expect(await reopenedConnection.execute("SELECT text FROM notes", [])).toEqual([["plié"]]);
});
