import type { ReadableFile } from "@/services/fileStorage";

/** Returns whether `file` starts with the bytes of `signature`. */
export async function hasSignature(
  file: ReadableFile,
  signature: readonly number[],
): Promise<boolean> {
  const firstBytes = await file.read(0, signature.length);
  return signature.every((byte, index) => firstBytes[index] === byte);
}
