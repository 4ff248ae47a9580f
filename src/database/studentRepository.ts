import { eq } from "drizzle-orm";

import type { Student } from "@/domain/student";

import type { Orm } from "./orm";
import { students } from "./schema";

export type StudentRepository = {
  listAll: () => Promise<Student[]>;
  upsert: (student: Student) => Promise<void>;
  /** Also deletes the student's tags. The markers remain. */
  delete: (id: string) => Promise<void>;
};

export function createStudentRepository(orm: Orm): StudentRepository {
  return {
    async listAll() {
      return orm.select().from(students);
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
