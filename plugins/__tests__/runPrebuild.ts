import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

/**
 * Generates both native projects and returns their parent directory, which the caller deletes.
 * It is a temporary copy, because `expo prebuild` also edits package.json.
 */
export function runPrebuild(): string {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "floornote-prebuild-"));
  for (const name of ["app.json", "package.json", "assets", "plugins", "scripts"]) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(outputDirectory, "node_modules"),
    "junction",
  );

  execFileSync("npm", ["run", "expo", "--", "prebuild", "--no-install"], {
    cwd: outputDirectory,
    stdio: "pipe",
  });
  return outputDirectory;
}
