import { CodedError } from "@/lib/CodedError";

import type { FileStorage } from "./fileStorage";

/** Unlike the code `storageFull`, it is thrown before anything is written. */
export class InsufficientSpaceError extends CodedError<"insufficientSpace"> {
  readonly requiredBytes: number;
  readonly freeBytes: number;

  constructor(requiredBytes: number, freeBytes: number) {
    super("insufficientSpace", `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`);
    this.requiredBytes = requiredBytes;
    this.freeBytes = freeBytes;
  }
}

export function assertFreeSpace(fileStorage: FileStorage, requiredBytes: number): void {
  const freeBytes = fileStorage.getFreeBytes();
  if (requiredBytes > freeBytes) throw new InsufficientSpaceError(requiredBytes, freeBytes);
}
