import { getErrorCode } from "@/lib/CodedError";
import { logError } from "@/lib/logError";
import { PackageError } from "@/media/package/PackageError";
import { InsufficientSpaceError } from "@/services/freeSpace";

export type ReceiveFailure =
  | { kind: "invalidPackage"; cause: PackageError["code"] }
  | { kind: "insufficientSpace"; requiredBytes: number; freeBytes: number }
  | { kind: "storageFull" | "sourceUnavailable" | "unknown" };

/** Classifies a rejection of `receivePackage`, and logs it if it has no known cause. */
export function describeFailure(error: unknown): ReceiveFailure {
  if (error instanceof PackageError) return { kind: "invalidPackage", cause: error.code };
  if (error instanceof InsufficientSpaceError) {
    const { requiredBytes, freeBytes } = error;
    return { kind: "insufficientSpace", requiredBytes, freeBytes };
  }

  const kind = getErrorCode(error, ["storageFull", "sourceUnavailable"]);
  if (kind === "unknown") logError("receivePackage", error);
  return { kind };
}
