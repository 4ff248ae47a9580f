import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns `CHROMIUM_PATH` if it is set, otherwise the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const environment: NodeJS.Dict<string> = process.env;
  const directories = (environment.PATH ?? "").split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );

  const executablePath = environment.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(", ")} is on PATH and CHROMIUM_PATH is unset`);
  }
  return executablePath;
}
