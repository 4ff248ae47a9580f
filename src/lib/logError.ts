/** Logs a failure that the caller recovers from. `operation` must not contain user text. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}
