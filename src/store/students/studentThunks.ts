import {
  findStudentByName,
  MAX_STUDENT_NAME_LENGTH,
  normalizeStudentName,
  type Student,
} from "@/domain/student";
import { CodedError } from "@/lib/CodedError";
import { countCharacters } from "@/lib/text";

import type { AppThunk } from "../types";
import { selectStudents, studentRemoved, studentsStored } from "./studentsSlice";

export function loadStudents(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    dispatch(studentsStored(await database.students.listAll()));
  };
}

function saveStudent(id: string, name: string): AppThunk<Promise<Student>> {
  return async (dispatch, _getState, { database }) => {
    const student = { id, name: normalizeStudentName(name) };
    const nameLength = countCharacters(student.name);
    if (nameLength === 0 || nameLength > MAX_STUDENT_NAME_LENGTH) {
      throw new RangeError(`name length ${nameLength} is outside 1 to ${MAX_STUDENT_NAME_LENGTH}`);
    }
    await database.students.upsert(student);
    dispatch(studentsStored([student]));
    return student;
  };
}

/** Returns the existing student if one already has `name`. */
export function addStudent(name: string): AppThunk<Promise<Student>> {
  return (dispatch, getState, { services, enqueueChange }) =>
    enqueueChange(
      async () =>
        findStudentByName(selectStudents(getState()), name) ??
        dispatch(saveStudent(services.device.createId(), name)),
    );
}

/** Rejects with the code `duplicateName` if another student has `name`. */
export function renameStudent(id: string, name: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const existingStudent = findStudentByName(selectStudents(getState()), name);
    if (existingStudent && existingStudent.id !== id) {
      throw new CodedError(
        "duplicateName",
        `name is already used by student ${existingStudent.id}`,
      );
    }
    await dispatch(saveStudent(id, name));
  };
}

export function removeStudent(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.students.delete(id);
    dispatch(studentRemoved(id));
  };
}
