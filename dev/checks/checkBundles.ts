// Exports the production entry for both platforms, checks that it holds no
// development code, and prints its size.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import {
  createTemporaryDirectory,
  PROJECT_ROOT,
  runTool,
} from "./projectTools";

const PLATFORMS = ["ios", "android"] as const;
const TARGET_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e)\/|^\/?src\/.*__tests__\//;
// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER =
  process.platform !== "linux" || process.arch === "x64";

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function printLargestPackages({
  sources,
  sourcesContent,
}: z.infer<typeof sourceMapSchema>): void {
  const sizes = new Map<string, number>();
  sources.forEach((source, index) => {
    const name =
      /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? "app";
    sizes.set(
      name,
      (sizes.get(name) ?? 0) + (sourcesContent[index]?.length ?? 0),
    );
  });
  console.log(`  Over ${formatMegabytes(TARGET_BYTES)}. Largest source sizes:`);
  for (const [name, size] of [...sizes]
    .sort((a, b) => b[1] - a[1])
    .slice(0, 10)) {
    console.log(`  ${formatMegabytes(size)}  ${name}`);
  }
}

const outputDirectory = createTemporaryDirectory();
runTool(
  [
    "expo",
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ],
  PROJECT_ROOT,
);
const { fileMetadata } = metadataSchema.parse(
  readJson(path.join(outputDirectory, "metadata.json")),
);

for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const sourceMap = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  // Without this, a change in how Metro spells paths would pass the next assertion.
  assert.ok(
    sourceMap.sources.includes("/src/services/createDeviceServices.ts"),
    `The ${platform} source map does not list the device services`,
  );
  assert.deepEqual(
    sourceMap.sources.filter((source) =>
      DEVELOPMENT_SOURCE_PATTERN.test(source),
    ),
    [],
    `The ${platform} bundle contains development code`,
  );

  const { size } = statSync(bundlePath);
  const format = HAS_HERMES_COMPILER ? "Hermes bytecode" : "JavaScript";
  console.log(
    `${platform}: ${formatMegabytes(size)} of ${format}, ${sourceMap.sources.length} sources, none from dev/`,
  );
  if (size > TARGET_BYTES) printLargestPackages(sourceMap);
}
