import { logError } from "@/lib/logError";
import type { Burner, BurnRequest } from "@/services/burner";
import type { TaskOptions } from "@/services/common";
import { ServiceError, type ServiceErrorCode, throwIfAborted } from "@/services/ServiceError";
import { VideoBurner } from "@modules/floornote-native";

const SERVICE_CODES_BY_NATIVE_CODE = new Map<unknown, ServiceErrorCode>([
  ["ERR_EXPORT_CANCELLED", "cancelled"],
  ["ERR_EXPORT_INTERRUPTED", "interrupted"],
  ["ERR_SOURCE_UNAVAILABLE", "sourceUnavailable"],
  ["ERR_STORAGE_FULL", "storageFull"],
  ["ERR_UNSUPPORTED_FORMAT", "unsupportedFormat"],
]);

/** Returns a `ServiceError` for a native error with a known code, otherwise `error` itself. */
function convertNativeError(error: unknown): unknown {
  if (!(error instanceof Error && "code" in error)) return error;
  const code = SERVICE_CODES_BY_NATIVE_CODE.get(error.code);
  return code ? new ServiceError(code, error.message, { cause: error }) : error;
}

function cancelExport(): void {
  VideoBurner.cancelExport().catch((error: unknown) => {
    logError("VideoBurner.cancelExport", error);
  });
}

async function exportVideo(
  request: BurnRequest,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  throwIfAborted(signal);
  const subscription = VideoBurner.addListener("onProgress", ({ progress }) => {
    onProgress?.(progress);
  });
  signal?.addEventListener("abort", cancelExport);
  try {
    await VideoBurner.exportVideo(request);
  } catch (error) {
    throw convertNativeError(error);
  } finally {
    signal?.removeEventListener("abort", cancelExport);
    subscription.remove();
  }
  // The native export can complete before the cancellation reaches it.
  throwIfAborted(signal);
}

export function createBurner(): Burner {
  return { exportVideo };
}
