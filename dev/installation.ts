import { deleteDatabaseAsync } from "expo-sqlite";

import { openDatabase } from "@/database/database";
import { openSqlConnection } from "@/platform/sqlConnection";
import type { SqlConnection } from "@/services/sqlConnection";

import { buildFileUri, deleteEntry, startFileServer } from "./browser/fileStore";
import { libraryName } from "./browser/libraryName";
import { acquireTabLock } from "./browser/tabLock";
import { seedDemoLibrary } from "./demo/seedDemoLibrary";

const DATABASE_NAME = `${libraryName}.db`;
const INSTALLED_KEY = `installed/${libraryName}`;

// The empty library is reinstalled in each new tab, but not on a reload.
const flagStorage = libraryName === "empty" ? sessionStorage : localStorage;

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

  if (flagStorage.getItem(INSTALLED_KEY) === null) {
    await installLibrary();
    flagStorage.setItem(INSTALLED_KEY, "true");
  }
  return openSqlConnection(DATABASE_NAME);
}

export function reinstallLibrary(): void {
  flagStorage.removeItem(INSTALLED_KEY);
  location.reload();
}
