import { foldText } from "@/lib/text";

export const MAX_STUDENT_NAME_LENGTH = 40;

export type Student = { id: string; name: string };

const WORD_SEPARATOR = /[\s,.;:!?&+/"“”()–—-]+/;

function splitWords(text: string): string[] {
  return foldText(text)
    .split(WORD_SEPARATOR)
    .map((word) => word.replace(/'s?$/, ""))
    .filter((word) => word !== "");
}

/**
 * Returns the ids of the students whose names begin `note`, as in "Maya, Leo and Priya: arms".
 * Where several names match at one position, the one with the most words wins.
 */
export function findLeadingStudentIds(note: string, students: readonly Student[]): string[] {
  const candidates = students
    .map(({ id, name }) => ({ id, words: splitWords(name) }))
    .filter(({ words }) => words.length > 0)
    .sort((first, second) => second.words.length - first.words.length);
  const noteWords = splitWords(note);
  const findCandidateAt = (startIndex: number): (typeof candidates)[number] | undefined =>
    candidates.find(({ words }) =>
      words.every((word, offset) => noteWords[startIndex + offset] === word),
    );

  const studentIds = new Set<string>();
  let wordIndex = 0;
  let candidate = findCandidateAt(wordIndex);
  while (candidate) {
    studentIds.add(candidate.id);
    wordIndex += candidate.words.length;
    if (noteWords[wordIndex] === "and") wordIndex += 1;
    candidate = findCandidateAt(wordIndex);
  }
  return [...studentIds];
}

/** Removes outer whitespace and collapses inner whitespace. */
export function normalizeStudentName(name: string): string {
  return name.trim().replace(/\s+/g, " ");
}

/** Compares names without case or diacritics. */
export function findStudentByName(students: readonly Student[], name: string): Student | undefined {
  const foldedName = foldText(normalizeStudentName(name));
  return students.find((student) => foldText(student.name) === foldedName);
}
