import { configureStore } from "@reduxjs/toolkit";

import type { Database } from "@/database/database";
import { createTaskQueue } from "@/lib/taskQueue";
import type { Services } from "@/services/services";

import { rootReducer } from "./rootReducer";
import type { AppStore, ThunkContext } from "./types";

export function createStore(services: Services, database: Database): AppStore {
  const extraArgument: ThunkContext = { services, database, enqueueChange: createTaskQueue() };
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
