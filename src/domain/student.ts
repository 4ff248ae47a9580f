import { foldText } from "@/lib/text";

export const MAX_STUDENT_NAME_LENGTH = 40;

export type Student = { id: string; name: string };

type StudentTag = { markerId: string; studentId: string };
export type TagChanges = { addedTags: StudentTag[]; removedTags: StudentTag[] };

/** `text` is folded and has no possessive ending; `separator` is what follows it. */
type Word = { text: string; separator: string };
type NamePattern = { studentId: string; words: Word[] };

const WORD_PATTERN = /([^\s,.;:!?&+/"“”()–—-]+)([\s,.;:!?&+/"“”()–—-]*)/g;
/** Speech recognition can separate names by a space alone. */
const LIST_SEPARATOR = /^ +$|[,&+/]/;

function splitWords(text: string): Word[] {
  return Array.from(foldText(text).matchAll(WORD_PATTERN), ([, word = "", separator = ""]) => ({
    text: word.replace(/'s?$/, ""),
    separator,
  }));
}

/** Sorted by descending word count, so that "Maya B" is tried before "Maya". */
function buildNamePatterns(students: readonly Student[]): NamePattern[] {
  return students
    .map(({ id, name }) => ({ studentId: id, words: splitWords(name) }))
    .filter(({ words }) => words.length > 0)
    .sort((first, second) => second.words.length - first.words.length);
}

function matchLeadingNames(noteWords: readonly Word[], patterns: readonly NamePattern[]): string[] {
  const pattern = patterns.find(({ words }) =>
    words.every(({ text }, index) => noteWords[index]?.text === text),
  );
  if (!pattern) return [];

  const separator = noteWords[pattern.words.length - 1]?.separator ?? "";
  const isPartOfHyphenatedName = separator === "-";
  if (isPartOfHyphenatedName) return [];

  const laterWords = noteWords.slice(pattern.words.length);
  const hasConjunction = laterWords[0]?.text === "and";
  if (!hasConjunction && !LIST_SEPARATOR.test(separator)) return [pattern.studentId];

  const laterIds = matchLeadingNames(hasConjunction ? laterWords.slice(1) : laterWords, patterns);
  return [...new Set([pattern.studentId, ...laterIds])];
}

/**
 * Returns the ids of the students whose names begin `note`, as in "Maya, Leo and Priya: arms".
 * Other punctuation ends the list, so "Maya: Leo is your mirror" is a note for Maya alone.
 */
export function findLeadingStudentIds(note: string, students: readonly Student[]): string[] {
  return matchLeadingNames(splitWords(note), buildNamePatterns(students));
}

/** Returns folded text that is in every note in which `findLeadingStudentIds` can match `name`. */
export function getNameSearchTerm(name: string): string {
  return splitWords(name)[0]?.text ?? name;
}

/** Returns the difference that `newStudent` makes to the leading names of each marker's note. */
export function findTagChanges(
  markers: readonly { id: string; note: string }[],
  knownStudents: readonly Student[],
  newStudent: Student,
): TagChanges {
  const previousPatterns = buildNamePatterns(knownStudents);
  const nextPatterns = buildNamePatterns([...knownStudents, newStudent]);
  const changes: TagChanges = { addedTags: [], removedTags: [] };

  for (const { id: markerId, note } of markers) {
    const noteWords = splitWords(note);
    const previousIds = matchLeadingNames(noteWords, previousPatterns);
    const nextIds = matchLeadingNames(noteWords, nextPatterns);
    for (const studentId of nextIds) {
      if (!previousIds.includes(studentId)) changes.addedTags.push({ markerId, studentId });
    }
    for (const studentId of previousIds) {
      if (!nextIds.includes(studentId)) changes.removedTags.push({ markerId, studentId });
    }
  }
  return changes;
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
