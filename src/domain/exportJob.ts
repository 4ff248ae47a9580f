export type ExportKind = "burnIn" | "highlights" | "package" | "report";

export type ExportJobState = "queued" | "running" | "done" | "failed" | "cancelled";

export type ExportJob = {
  id: string;
  videoId: string;
  kind: ExportKind;
  state: ExportJobState;
  /** 0 to 1. */
  progress: number;
  /** Relative to the cache directory. */
  outputPath: string | null;
  /** The error code of a failed job. */
  error: string | null;
  createdAt: string;
};

export function isExportJobActive({ state }: ExportJob): boolean {
  return state === "queued" || state === "running";
}
