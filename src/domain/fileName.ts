const DEFAULT_BASE_NAME = "Floornote";

/** File systems allow 255 bytes; the remainder is for the separators and the extension. */
const MAX_BASE_NAME_BYTES = 220;

/** Control characters, unpaired surrogates, text direction overrides, and path or URI syntax. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069/\\*?"<>|#%]/gu;

function truncateUtf8(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let truncatedText = "";
  for (const character of text) {
    if (encoder.encode(truncatedText + character).length > maxBytes) break;
    truncatedText += character;
  }
  return truncatedText;
}

function sanitizePart(part: string, maxBytes: number): string {
  // A period keeps the time in a default title readable: "Tuesday class, 18.00".
  const safeText = part.replace(/:/g, ".").replace(UNSAFE_CHARACTERS, " ").replace(/\s+/g, " ");
  return truncateUtf8(safeText, maxBytes).replace(/^[. ]+|[. ]+$/g, "");
}

/** Joins `parts`, which may be any user text, into a name that every common file system accepts. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const baseName = parts
    .map((part) => sanitizePart(part, MAX_BASE_NAME_BYTES / parts.length))
    .filter((part) => part !== "")
    .join(" - ");
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
