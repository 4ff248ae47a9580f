// Checks the output of `npm run build:native`: each bundle's size and the files that it contains.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist-native";
const MAX_BYTECODE_SIZE_BYTES = 7.5e6;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|benchmarks)\/|^\/?src\/.*__tests__/;

type ExportMetadata = {
  fileMetadata: Record<"ios" | "android", { bundle: string; assets: { ext: string }[] }>;
};

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

const { fileMetadata } = readOutputJson("metadata.json") as ExportMetadata;

for (const platform of ["ios", "android"] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`) as { sources: string[] };
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;

  assert.ok(
    sources.some((source) => /^\/?src\/platform\//.test(source)),
    `${bundle} has no source from src/platform`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.deepEqual(
    assets.filter(({ ext }) => ext === "mp4"),
    [],
  );
  assert.ok(
    sizeBytes <= MAX_BYTECODE_SIZE_BYTES,
    `${bundle} has ${sizeBytes} bytes; the limit is ${MAX_BYTECODE_SIZE_BYTES}`,
  );
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode, no development source`,
  );
}
