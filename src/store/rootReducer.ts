import { combineSlices } from "@reduxjs/toolkit";

import { markersSlice } from "./markers/markersSlice";
import { recorderSlice } from "./recorder/recorderSlice";
import { settingsSlice } from "./settings/settingsSlice";
import { studentsSlice } from "./students/studentsSlice";
import { videoFilesSlice } from "./videos/videoFilesSlice";
import { videosSlice } from "./videos/videosSlice";

export const rootReducer = combineSlices(
  markersSlice,
  recorderSlice,
  settingsSlice,
  studentsSlice,
  videoFilesSlice,
  videosSlice,
);
