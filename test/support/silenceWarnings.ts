/** Hides the warnings of a test that injects a failure, and returns the spy that records them. */
export function silenceWarnings() {
  return jest.spyOn(console, "warn").mockImplementation(() => undefined);
}
