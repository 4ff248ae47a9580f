import { readMigrationFiles } from "drizzle-orm/migrator";

import type { SqlConnection } from "@/services/sqlConnection";
import { createSqlConnection } from "@test/fakes/sqlConnection";

import { applyMigrations } from "../migrate";
import bundledMigrations from "../migrations/statements.json";

const firstMigration = ["CREATE TABLE notes (text)", "INSERT INTO notes VALUES ('arms')"];

let connection: SqlConnection;

beforeEach(async () => {
  connection = await createSqlConnection();
  await applyMigrations(connection, [firstMigration]);
});

describe("applyMigrations", () => {
  it("applies only the pending migrations", async () => {
    await applyMigrations(connection, [firstMigration, ["ALTER TABLE notes ADD rank DEFAULT 1"]]);

    expect(await connection.execute("SELECT * FROM notes", [])).toEqual([["arms", 1]]);
  });

  it("rolls back a migration that fails", async () => {
    const failingMigration = ["DELETE FROM notes", "INVALID STATEMENT"];

    await expect(applyMigrations(connection, [firstMigration, failingMigration])).rejects.toThrow(
      "syntax error",
    );

    expect(await connection.execute("SELECT * FROM notes", [])).toEqual([["arms"]]);
  });

  it("rejects a database from a newer version", async () => {
    await expect(applyMigrations(connection, [])).rejects.toMatchObject({ code: "newerDatabase" });
  });
});

describe("statements.json", () => {
  it("matches the generated migration files", () => {
    const migrationFiles = readMigrationFiles({ migrationsFolder: "src/database/migrations" });

    expect(bundledMigrations).toEqual(migrationFiles.map(({ sql }) => sql));
  });
});
