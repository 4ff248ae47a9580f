import type { TaskOptions } from "@/services/common";

/** Returns options whose signal aborts when the task reports `abortProgress` or more. */
export function abortAtProgress(abortProgress: number): TaskOptions {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) => {
      if (progress >= abortProgress) controller.abort();
    },
  };
}
