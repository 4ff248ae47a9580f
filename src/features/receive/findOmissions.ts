import type { PackageOmissions } from "@/store/receive/receivedMarkers";
import type { ReceiveResult } from "@/store/receive/receivePackage";

/** Returns null if the whole package was imported. */
export function findOmissions(result: ReceiveResult): PackageOmissions | null {
  if (result.outcome !== "imported") return null;
  return Object.values(result.omissions).some((count) => count > 0) ? result.omissions : null;
}
