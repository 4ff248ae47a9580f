import { getErrorCode } from "@/lib/CodedError";
import { InsufficientSpaceError } from "@/services/freeSpace";
import type { ExportOutput } from "@/store/exports/runExport";
import { EXPORT_ERROR_CODES } from "@/store/exports/runExportJob";

export type ExportFailure =
  | { code: "insufficientSpace"; requiredBytes: number; freeBytes: number }
  | { code: (typeof EXPORT_ERROR_CODES)[number] | "unknown" };

export type ExportState =
  | { status: "checking" }
  | { status: "confirming"; truncatedCaptions: string[] }
  | { status: "running"; progress: number }
  | { status: "saving" }
  | { status: "done"; output: ExportOutput }
  | { status: "failed"; failure: ExportFailure };

type ExportEvent =
  | { type: "check"; truncatedCaptions: string[] }
  | { type: "start" }
  | { type: "progress"; progress: number }
  | { type: "gallerySaveStart" }
  | { type: "complete"; output: ExportOutput }
  | { type: "fail"; failure: ExportFailure };

const STARTED_STATE: ExportState = { status: "running", progress: 0 };

export function getExportFailure(error: unknown): ExportFailure {
  return error instanceof InsufficientSpaceError
    ? { code: error.code, requiredBytes: error.requiredBytes, freeBytes: error.freeBytes }
    : { code: getErrorCode(error, EXPORT_ERROR_CODES) };
}

export function transitionExport(state: ExportState, event: ExportEvent): ExportState {
  switch (event.type) {
    case "check":
      return event.truncatedCaptions.length === 0
        ? STARTED_STATE
        : { status: "confirming", truncatedCaptions: event.truncatedCaptions };
    case "start":
      return state.status === "confirming" || state.status === "failed" ? STARTED_STATE : state;
    case "progress":
      // A native progress event can arrive after the export has settled.
      return state.status === "running" && event.progress > state.progress
        ? { status: "running", progress: event.progress }
        : state;
    case "gallerySaveStart":
      return { status: "saving" };
    case "complete":
      return { status: "done", output: event.output };
    case "fail":
      return { status: "failed", failure: event.failure };
  }
}
