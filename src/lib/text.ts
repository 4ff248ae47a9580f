/** Letters with a diacritic that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { đ: "d", ı: "i", ł: "l", ø: "o" };

/** Counts Unicode code points, the unit of every length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateCharacters(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join("");
}

/** Returns `text` in lower case, without diacritics and with ASCII apostrophes, for comparison. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[đıłø]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[\u2018\u2019]/g, "'");
}
