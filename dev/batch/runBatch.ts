// npm run -s batch -- --output-directory DIR [--preset ID] [--settings JSON] [--pro] FILE...
// Prints one JSON line per video on stdout, and causes of failures on stderr.
import { statSync } from "node:fs";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { constants } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { createEncodingPlan } from "../../src/domain/encodingPlan";
import { FREE_VIDEO_LIMIT } from "../../src/domain/tierLimits";
import type { VideoItem } from "../../src/types/video";
import type { AppRuntime } from "../../src/workflows/createAppRuntime";
import { createNodeServices } from "../node/createNodeServices";
import {
  importPaths,
  launchRuntime,
  waitForRunEnd,
} from "../node/runtimeActions";
import { moveToUniquePath } from "./moveToUniquePath";
import { parseBatchArguments, type BatchOptions } from "./parseBatchArguments";

/** A shell reports a process that a signal ended as this plus the signal's number. */
const SIGNAL_EXIT_CODE_BASE = 128;

function logError(error: unknown) {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`batch: ${message.trim().replace(/\s*\n\s*/g, " ")}`);
}

function assertFileExists(path: string) {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`FILE "${path}" does not exist or is not a regular file`);
  }
}

function logSkippedVideos({ stores }: AppRuntime) {
  for (const notice of stores.notices.getState().notices) {
    if (notice.kind === "duplicatesSkipped") {
      logError(`skipped ${notice.count} already in the list`);
    } else if (notice.kind === "batchLimitReached") {
      logError(
        `skipped ${notice.count}: the limit without --pro is ${FREE_VIDEO_LIMIT} videos`,
      );
    }
  }
}

async function exportVideo(
  { services, stores }: AppRuntime,
  { name, state, errorCode, metadata, output }: VideoItem,
  outputDirectory: string,
) {
  const { effectiveSettings, capabilities } = stores.summary.getState();
  const plan =
    metadata &&
    createEncodingPlan(metadata, effectiveSettings, capabilities).plan;
  const outputPath = output?.path
    ? await moveToUniquePath(
        fileURLToPath(services.fileStore.getUri(output.path)),
        outputDirectory,
      )
    : null;

  return {
    name,
    state,
    errorCode,
    outputPath,
    outputBytes: output?.metadata.sizeBytes ?? null,
    estimatedBytes: plan?.estimatedBytes ?? null,
    passCount: output?.passCount ?? null,
  };
}

async function compressFiles(options: BatchOptions, rootDirectory: string) {
  const runtime = await launchRuntime(
    createNodeServices({ rootDirectory, isPro: options.isPro, logError }),
  );
  runtime.stores.batch.getState().applySettings(options.settings);
  await importPaths(runtime, options.sourcePaths);
  logSkippedVideos(runtime);

  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    process.on(signal, () => {
      process.exitCode = SIGNAL_EXIT_CODE_BASE + constants.signals[signal];
      runtime.queue.cancelAll();
    });
  }
  await runtime.queue.startBatch();
  await waitForRunEnd(runtime);

  for (const video of runtime.stores.videos.getState().getVideos()) {
    const report = await exportVideo(runtime, video, options.outputDirectory);
    console.log(JSON.stringify(report));
  }
}

async function runBatch() {
  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const options = parseBatchArguments(
    process.argv.slice(2),
    process.env.INIT_CWD ?? process.cwd(),
  );
  options.sourcePaths.forEach(assertFileExists);

  // On the outputs' file system, the storage check is accurate and a move is a rename.
  await mkdir(options.outputDirectory, { recursive: true });
  const rootDirectory = await mkdtemp(
    join(options.outputDirectory, ".slimreel-"),
  );
  try {
    await compressFiles(options, rootDirectory);
  } finally {
    await rm(rootDirectory, { recursive: true });
  }
}

runBatch().catch((error) => {
  logError(error);
  process.exitCode = 1;
});
