import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";

import type { Database } from "@/database/database";
import type { EnqueueTask } from "@/lib/taskQueue";
import type { Services } from "@/services/services";

import type { rootReducer } from "./rootReducer";

export type ThunkContext = {
  services: Services;
  database: Database;
  /** Serializes read-modify-write sequences. A task must not await another enqueued task. */
  enqueueChange: EnqueueTask;
  /** Runs export jobs one at a time. */
  enqueueExport: EnqueueTask;
};

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
