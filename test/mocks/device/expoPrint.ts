import { randomUUID } from "node:crypto";

import type { FilePrintOptions } from "expo-print";

import { CACHE_URI, writeDiskFile } from "./disk";

const LETTER_SIZE_PT = { width: 612, height: 792 };

/** The file holds the effective options as JSON in place of pages. */
export async function printToFileAsync(options: FilePrintOptions): Promise<{ uri: string }> {
  const content = JSON.stringify({ ...LETTER_SIZE_PT, ...options });
  return { uri: writeDiskFile(`${CACHE_URI}Print/${randomUUID()}.pdf`, content) };
}
