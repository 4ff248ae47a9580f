import { deleteDatabaseAsync } from "expo-sqlite";

import { openDatabase } from "@/database/database";
import { openSqlConnection } from "@/platform/sqlConnection";
import type { SqlConnection } from "@/services/sqlConnection";

import { buildFileUri, deleteEntry, startFileServer } from "./browser/fileStore";
import { libraryName, libraryStorage } from "./browser/library";
import { acquireTabLock } from "./browser/tabLock";
import { seedDemoLibrary } from "./demo/seedDemoLibrary";
import { applyQueryFault } from "./simulator/faults";

const DATABASE_NAME = `${libraryName}.db`;
const INSTALLED_KEY = `installed/${libraryName}`;

let tabLock: Promise<void> | undefined;

async function installLibrary(): Promise<void> {
  await deleteDatabaseAsync(DATABASE_NAME);
  // The inbox is kept: it can already hold the file that launched the app.
  for (const root of ["documents", "cache", "gallery"] as const) {
    await deleteEntry(buildFileUri(root));
  }
  if (libraryName === "empty") return;

  const connection = await openSqlConnection(DATABASE_NAME);
  try {
    await seedDemoLibrary(await openDatabase(connection));
  } finally {
    await connection.close();
  }
}

/** Also prepares the browser, because the app opens its database before it reads any file. */
export async function openPreviewConnection(): Promise<SqlConnection> {
  tabLock ??= acquireTabLock();
  await Promise.all([tabLock, startFileServer()]);

  if (libraryStorage.getItem(INSTALLED_KEY) === null) {
    await installLibrary();
    libraryStorage.setItem(INSTALLED_KEY, "true");
  }
  const connection = await openSqlConnection(DATABASE_NAME);
  return {
    ...connection,
    async execute(sql, parameters) {
      await applyQueryFault(sql);
      return connection.execute(sql, parameters);
    },
  };
}

export function reinstallLibrary(): void {
  libraryStorage.removeItem(INSTALLED_KEY);
  location.reload();
}
