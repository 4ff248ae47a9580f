import { getErrorCode } from "@/lib/CodedError";
import { logError } from "@/lib/logError";
import { PackageError } from "@/media/package/PackageError";
import { InsufficientSpaceError } from "@/services/freeSpace";

export type ReceiveFailure =
  | { code: "invalidPackage"; cause: PackageError["code"] }
  | { code: "insufficientSpace"; requiredBytes: number; freeBytes: number }
  | { code: "storageFull" | "sourceUnavailable" | "unknown" };

/** Classifies a rejection of `receivePackage`, and logs it if it has no known cause. */
export function getReceiveFailure(error: unknown): ReceiveFailure {
  if (error instanceof PackageError) return { code: "invalidPackage", cause: error.code };
  if (error instanceof InsufficientSpaceError) {
    const { requiredBytes, freeBytes } = error;
    return { code: "insufficientSpace", requiredBytes, freeBytes };
  }

  const code = getErrorCode(error, ["storageFull", "sourceUnavailable"]);
  if (code === "unknown") logError("receivePackage", error);
  return { code };
}
