import { configureStore } from "@reduxjs/toolkit";

import { type Database, openDatabase } from "@/database/database";
import { createTaskQueue } from "@/lib/taskQueue";
import type { Services } from "@/services/services";

import { rootReducer } from "./rootReducer";
import { loadSettings } from "./settings/settingsThunks";
import { loadStudents } from "./students/studentThunks";
import type { AppStore, ThunkContext } from "./types";

function createStore(services: Services, database: Database): AppStore {
  const extraArgument: ThunkContext = {
    services,
    database,
    enqueueChange: createTaskQueue(),
    enqueueExport: createTaskQueue(),
  };
  return configureStore({
    reducer: rootReducer,
    // Both checks traverse every marker and drawing point on each action of a development build.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

/** Opens the database and returns a store that holds its settings and students. */
export async function openStore(services: Services): Promise<AppStore> {
  const connection = await services.openSqlConnection();
  try {
    const store = createStore(services, await openDatabase(connection));
    await store.dispatch(loadSettings());
    await store.dispatch(loadStudents());
    return store;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
