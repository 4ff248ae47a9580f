import type { FileStorage } from "@/services/fileStorage";

const BLOCK_SIZE_BYTES = 64 * 1024;

type FileSample = { sizeBytes: number; firstBlock: Uint8Array; lastBlock: Uint8Array };

async function readSample(fileStorage: FileStorage, uri: string): Promise<FileSample> {
  const file = await fileStorage.openForReading(uri);
  try {
    return {
      sizeBytes: file.sizeBytes,
      firstBlock: await file.read(0, BLOCK_SIZE_BYTES),
      lastBlock: await file.read(Math.max(0, file.sizeBytes - BLOCK_SIZE_BYTES), BLOCK_SIZE_BYTES),
    };
  } finally {
    await file.close();
  }
}

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/** Compares the size, first block and last block of two files. */
export async function isCompleteCopy(
  fileStorage: FileStorage,
  originalUri: string,
  copyUri: string,
): Promise<boolean> {
  const original = await readSample(fileStorage, originalUri);
  const copy = await readSample(fileStorage, copyUri);
  return (
    original.sizeBytes === copy.sizeBytes &&
    areBytesEqual(original.firstBlock, copy.firstBlock) &&
    areBytesEqual(original.lastBlock, copy.lastBlock)
  );
}
