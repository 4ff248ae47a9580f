/** Returns whether Recorder or Player is in `routes`. They, and all above them, are dark and rotate. */
export function hasStageRoute(routes: readonly { name: string }[]): boolean {
  return routes.some(({ name }) => name === "Recorder" || name === "Player");
}
