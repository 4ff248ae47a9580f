import { CodedError } from "@/lib/CodedError";

import type { FileStorage } from "./fileStorage";
import { ServiceError } from "./ServiceError";

/** Thrown before anything is written. Unlike the code `storageFull`, it carries both sizes. */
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

/** Throws the code `storageFull`. A copy that runs out of space can leave a partial gallery entry. */
export function assertSpaceForGalleryCopy(fileStorage: FileStorage, sizeBytes: number): void {
  const freeBytes = fileStorage.getFreeBytes();
  if (sizeBytes > freeBytes) {
    throw new ServiceError("storageFull", `sizeBytes ${sizeBytes} exceeds freeBytes ${freeBytes}`);
  }
}
