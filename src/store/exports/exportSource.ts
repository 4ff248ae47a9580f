import { isMarkerSelected, type MarkerSelection } from "@/domain/exportRequest";
import type { NumberedMarker } from "@/domain/marker";
import type { Student } from "@/domain/student";
import type { Video } from "@/domain/video";
import { ServiceError } from "@/services/ServiceError";

import { selectMarkers } from "../markers/markersSlice";
import { selectSettings } from "../settings/settingsSlice";
import { selectStudents } from "../students/studentsSlice";
import type { RootState } from "../types";
import { selectVideo } from "../videos/videosSlice";

/** Everything that an export may read. It holds no marker or student outside the selection. */
export type ExportSource = {
  video: Video;
  markers: NumberedMarker[];
  /** The students whose tags may appear. */
  students: Student[];
  /** The student that the export is filtered to. */
  selectedStudent: Student | undefined;
  leadInMs: number;
};

/** The video and its markers must be loaded. */
export function getExportSource(
  state: RootState,
  videoId: string,
  selection: MarkerSelection = {},
): ExportSource {
  const video = selectVideo(state, videoId);
  if (!video) throw new ServiceError("sourceUnavailable", `videoId ${videoId} is not loaded`);

  const selectedStudent = selectStudents(state).find(({ id }) => id === selection.studentId);
  return {
    video,
    markers: selectMarkers(state, videoId).filter((marker) => isMarkerSelected(marker, selection)),
    students: selectedStudent ? [selectedStudent] : selectStudents(state),
    selectedStudent,
    leadInMs: selectSettings(state).leadInSec * 1000,
  };
}
