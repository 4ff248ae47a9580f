import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Student } from "@/domain/student";

import type { RootState } from "../types";

const adapter = createEntityAdapter<Student>({
  sortComparer: (first, second) => first.name.localeCompare(second.name),
});

export const studentsSlice = createSlice({
  name: "students",
  initialState: adapter.getInitialState(),
  reducers: {
    studentsStored: (state, action: PayloadAction<readonly Student[]>) =>
      adapter.setMany(state, action.payload),
    studentDeleted: (state, action: PayloadAction<string>) =>
      adapter.removeOne(state, action.payload),
  },
});

export const { studentsStored, studentDeleted } = studentsSlice.actions;

/** In alphabetical order. */
export const selectStudents = adapter.getSelectors((state: RootState) => state.students).selectAll;
