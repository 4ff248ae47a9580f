import { CodedError } from "@/lib/CodedError";

export type ServiceErrorCode =
  | "cancelled"
  | "storageFull"
  | "galleryDenied"
  | "sourceUnavailable"
  | "unsupportedFormat"
  | "interrupted";

/** A service failure with a known cause. Services reject with the library's error otherwise. */
export class ServiceError extends CodedError<ServiceErrorCode> {}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ServiceError("cancelled", "signal was aborted");
}
