import { logError } from "@/lib/logError";
import type { Burner, BurnRequest } from "@/services/burner";
import type { TaskOptions } from "@/services/common";
import type { Device } from "@/services/device";
import { ServiceError, type ServiceErrorCode, throwIfAborted } from "@/services/ServiceError";
import { VideoBurner } from "@modules/floornote-native";

const SERVICE_CODES_BY_NATIVE_CODE = new Map<unknown, ServiceErrorCode>([
  ["ERR_EXPORT_CANCELLED", "cancelled"],
  ["ERR_EXPORT_INTERRUPTED", "interrupted"],
  ["ERR_SOURCE_UNAVAILABLE", "sourceUnavailable"],
  ["ERR_STORAGE_FULL", "storageFull"],
  ["ERR_UNSUPPORTED_FORMAT", "unsupportedFormat"],
]);

/** In the background the system withdraws codecs and the GPU, which causes these failures. */
const BACKGROUND_FAILURE_CODES: readonly unknown[] = [
  "ERR_EXPORT_FAILED",
  "ERR_UNSUPPORTED_FORMAT",
];

/** Returns a `ServiceError` for a native error with a known cause, otherwise `error` itself. */
function convertNativeError(error: unknown, hasEnteredBackground: boolean): unknown {
  if (!(error instanceof Error && "code" in error)) return error;
  const isInterrupted = hasEnteredBackground && BACKGROUND_FAILURE_CODES.includes(error.code);
  const code = isInterrupted ? "interrupted" : SERVICE_CODES_BY_NATIVE_CODE.get(error.code);
  return code ? new ServiceError(code, error.message, { cause: error }) : error;
}

function cancelExport(): void {
  VideoBurner.cancelExport().catch((error: unknown) => {
    logError("VideoBurner.cancelExport", error);
  });
}

async function exportVideo(
  device: Device,
  request: BurnRequest,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  throwIfAborted(signal);
  let hasEnteredBackground = false;
  const unsubscribeFromLifecycle = device.subscribeToLifecycle((state) => {
    if (state === "background") hasEnteredBackground = true;
  });
  const progressSubscription = VideoBurner.addListener("onProgress", ({ progress }) => {
    onProgress?.(progress);
  });
  signal?.addEventListener("abort", cancelExport);
  try {
    await VideoBurner.exportVideo(request);
  } catch (error) {
    throw convertNativeError(error, hasEnteredBackground);
  } finally {
    signal?.removeEventListener("abort", cancelExport);
    progressSubscription.remove();
    unsubscribeFromLifecycle();
  }
  // The native export can complete before the cancellation reaches it.
  throwIfAborted(signal);
}

export function createBurner(device: Device): Burner {
  return { exportVideo: (request, options) => exportVideo(device, request, options) };
}
