import { and, eq } from "drizzle-orm";

import type { Student, TagChanges } from "@/domain/student";

import type { Orm } from "./orm";
import { markerStudents, students } from "./schema";

export type StudentRepository = {
  listAll: () => Promise<Student[]>;
  /** Inserts a student and applies `tagChanges`, atomically. */
  insert: (student: Student, tagChanges: TagChanges) => Promise<void>;
  upsert: (student: Student) => Promise<void>;
  /** Also deletes the student's tags. The markers remain. */
  delete: (id: string) => Promise<void>;
};

export function createStudentRepository(orm: Orm): StudentRepository {
  return {
    async listAll() {
      return orm.select().from(students);
    },

    async insert(student, { addedTags, removedTags }) {
      await orm.batch([
        orm.insert(students).values(student),
        ...addedTags.map((tag) => orm.insert(markerStudents).values(tag).onConflictDoNothing()),
        ...removedTags.map(({ markerId, studentId }) =>
          orm
            .delete(markerStudents)
            .where(
              and(eq(markerStudents.markerId, markerId), eq(markerStudents.studentId, studentId)),
            ),
        ),
      ]);
    },

    async upsert(student) {
      await orm
        .insert(students)
        .values(student)
        .onConflictDoUpdate({ target: students.id, set: { name: student.name } });
    },

    async delete(id) {
      await orm.delete(students).where(eq(students.id, id));
    },
  };
}
