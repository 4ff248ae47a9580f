import { buildMarker, type Marker, MAX_NOTE_LENGTH } from "@/domain/marker";
import {
  findStudentByName,
  MAX_STUDENT_NAME_LENGTH,
  normalizeStudentName,
  type Student,
} from "@/domain/student";
import type { Video } from "@/domain/video";
import { truncateCharacters } from "@/lib/text";
import type { PackageMarker } from "@/media/package/markersFile";

/** The parts of a package that were not imported. */
export type PackageOmissions = { pastEndMarkerCount: number; invalidDrawingCount: number };

type ReceivedMarkers = { markers: Marker[]; newStudents: Student[]; omissions: PackageOmissions };

/** Converts the markers of a package. A student is matched by name, or else created. */
export function buildReceivedMarkers(
  packageMarkers: readonly PackageMarker[],
  video: Video,
  knownStudents: readonly Student[],
  createId: () => string,
): ReceivedMarkers {
  const newStudents: Student[] = [];

  function resolveStudentId(name: string): string {
    const student = findStudentByName(knownStudents, name) ?? findStudentByName(newStudents, name);
    if (student) return student.id;
    const id = createId();
    newStudents.push({ id, name });
    return id;
  }

  function convertMarker({ timeMs, note, students, dictation, drawing }: PackageMarker): Marker {
    const names = students
      .map((name) => truncateCharacters(normalizeStudentName(name), MAX_STUDENT_NAME_LENGTH).trim())
      .filter((name) => name !== "");
    return buildMarker({
      id: createId(),
      videoId: video.id,
      timeMs,
      source: "imported",
      note: truncateCharacters(note, MAX_NOTE_LENGTH),
      noteSource: note === "" ? "none" : "typed",
      dictation,
      drawing: drawing ?? [],
      studentIds: [...new Set(names.map(resolveStudentId))],
    });
  }

  const acceptedMarkers = packageMarkers.filter(({ timeMs }) => timeMs <= video.durationMs);
  const markers = acceptedMarkers.map(convertMarker);
  const omissions = {
    pastEndMarkerCount: packageMarkers.length - acceptedMarkers.length,
    invalidDrawingCount: acceptedMarkers.filter(({ drawing }) => drawing === null).length,
  };
  return { markers, newStudents, omissions };
}
