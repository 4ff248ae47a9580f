import type { TaskOptions } from "@/services/common";

/** Returns the options of one step of a task, which spans `startProgress` to `endProgress` of it. */
export function getStepOptions(
  { signal, onProgress }: TaskOptions,
  startProgress: number,
  endProgress: number,
): TaskOptions {
  return {
    signal,
    onProgress: (progress) =>
      onProgress?.(startProgress + progress * (endProgress - startProgress)),
  };
}
