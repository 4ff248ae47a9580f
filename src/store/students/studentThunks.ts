import {
  findStudentByName,
  findTagChanges,
  getNameSearchTerm,
  MAX_STUDENT_NAME_LENGTH,
  normalizeStudentName,
  type Student,
} from "@/domain/student";
import { CodedError } from "@/lib/CodedError";
import { countCharacters } from "@/lib/text";

import { selectAreMarkersLoaded } from "../markers/markersSlice";
import { loadMarkers } from "../markers/markerThunks";
import type { AppThunk } from "../types";
import { selectStudents, studentDeleted, studentsStored } from "./studentsSlice";

export function loadStudents(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    dispatch(studentsStored(await database.students.listAll()));
  };
}

function buildStudent(id: string, name: string): Student {
  const student = { id, name: normalizeStudentName(name) };
  const nameLength = countCharacters(student.name);
  if (nameLength === 0 || nameLength > MAX_STUDENT_NAME_LENGTH) {
    throw new RangeError(`name length ${nameLength} is outside 1 to ${MAX_STUDENT_NAME_LENGTH}`);
  }
  return student;
}

/** Also tags the stored notes that begin with `name`. Returns the existing student for a known name. */
export function addStudent(name: string): AppThunk<Promise<Student>> {
  return (dispatch, getState, { services, database, enqueueChange }) =>
    enqueueChange(async () => {
      const knownStudents = selectStudents(getState());
      const existingStudent = findStudentByName(knownStudents, name);
      if (existingStudent) return existingStudent;

      const student = buildStudent(services.device.createId(), name);
      const markers = await database.markers.listNotesContaining(getNameSearchTerm(student.name));
      await database.students.insert(student, findTagChanges(markers, knownStudents, student));
      dispatch(studentsStored([student]));
      for (const videoId of new Set(markers.map((marker) => marker.videoId))) {
        if (selectAreMarkersLoaded(getState(), videoId)) await dispatch(loadMarkers(videoId));
      }
      return student;
    });
}

/** Rejects with the code `duplicateName` if another student has `name`. */
export function renameStudent(id: string, name: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const existingStudent = findStudentByName(selectStudents(getState()), name);
    if (existingStudent && existingStudent.id !== id) {
      throw new CodedError(
        "duplicateName",
        `name is already used by student ${existingStudent.id}`,
      );
    }
    const student = buildStudent(id, name);
    await database.students.upsert(student);
    dispatch(studentsStored([student]));
  };
}

export function deleteStudent(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.students.delete(id);
    dispatch(studentDeleted(id));
  };
}
