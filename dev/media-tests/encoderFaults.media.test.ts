import { chmod, rm, writeFile } from "node:fs/promises";
import { delimiter, dirname } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { afterEach, describe, expect, it, vi } from "vitest";
import { createFfmpegTranscoder } from "../ffmpeg/createFfmpegTranscoder";
import { runFfmpeg } from "../ffmpeg/runFfmpeg";
import { createPlan } from "../fixtures";
import { waitForRunEnd } from "../node/runtimeActions";
import { getSamplePath } from "../samples/getSamplePath";
import { SAMPLES } from "../samples/sampleVideos";
import {
  createFile,
  generateVideo,
  TONE_SOURCE,
} from "./support/generateVideo";
import { launchMediaApp } from "./support/launchMediaApp";

afterEach(() => vi.unstubAllEnvs());

function copyStreams(ffmpegArguments) {
  return (sourcePath, outputPath) =>
    runFfmpeg(["-i", sourcePath, "-c", "copy", ...ffmpegArguments, outputPath]);
}

/** Puts a shell script in the place of ffmpeg until the test ends. */
async function stubFfmpeg(script) {
  const scriptPath = await createFile("ffmpeg", `#!/bin/sh\n${script}`);
  await chmod(scriptPath, 0o755);
  vi.stubEnv("PATH", dirname(scriptPath) + delimiter + process.env.PATH);
}

/** Writes part of the output, which is the last argument, and reports a full disk. */
function simulateFullDisk(exitCode) {
  return stubFfmpeg(`
    for output; do :; done
    echo partial > "\${output#file:}"
    echo "Error writing trailer: No space left on device" >&2
    exit ${exitCode}`);
}

describe("a transcoder that reports success", () => {
  it.for([
    ["28 bytes", (_, outputPath) => writeFile(outputPath, Buffer.alloc(28))],
    ["no file", async () => {}],
    ["no video track", copyStreams(["-vn"])],
    ["no audio track", copyStreams(["-an"])],
    ["half the duration", copyStreams(["-t", "1"])],
  ])(
    "with %s fails, leaves no output and counts nothing",
    async ([, writeOutput]) => {
      const app = await launchMediaApp({
        transcoder: {
          ...createFfmpegTranscoder(),
          transcodeVideo: ({ sourceUri, outputUri }) =>
            writeOutput(fileURLToPath(sourceUri), fileURLToPath(outputUri)),
        },
      });
      const sourcePath = await generateVideo({
        durationSec: 2,
        audioSources: [TONE_SOURCE],
      });

      const [video] = await app.compressFiles([sourcePath]);

      expect(video.errorCode).toBe("invalid_output");
      expect(await app.services.fileStore.listFiles()).toEqual([
        video.sourcePath,
      ]);
      expect(app.runtime.stores.stats.getState().stats.totalVideos).toBe(0);
    },
  );
});

it.for([0, 1])(
  "reports a full disk and leaves no partial file when ffmpeg exits with %i",
  async (exitCode) => {
    const app = await launchMediaApp();
    const sourcePath = await generateVideo();
    await simulateFullDisk(exitCode);

    const [video] = await app.compressFiles([sourcePath]);

    expect(video.errorCode).toBe("not_enough_storage");
    expect(await app.services.fileStore.listFiles()).toEqual([
      video.sourcePath,
    ]);
  },
);

it("reports the video's progress when the audio is already complete", async () => {
  const transcoder = createFfmpegTranscoder();
  const sourceUri = pathToFileURL(
    await generateVideo({ audioSources: [TONE_SOURCE] }),
  ).href;
  const source = await transcoder.probeVideo(sourceUri);
  const request = {
    jobId: "job",
    sourceUri,
    source,
    outputUri: `${sourceUri}.output.mp4`,
    plan: createPlan({}, source),
  };
  const fractions = [];
  await stubFfmpeg("echo frame=15; echo out_time_us=1000000");

  await transcoder.transcodeVideo(request, (fraction) =>
    fractions.push(fraction),
  );

  expect(fractions).toEqual([0.5]);
});

it("reports a source that has disappeared", async () => {
  const app = await launchMediaApp();
  const sourcePath = await generateVideo();
  const [{ id }] = await app.compressFiles([sourcePath]);
  await rm(sourcePath);

  await app.runtime.queue.retryVideo(id);
  await waitForRunEnd(app.runtime);

  expect(app.getVideos()).toMatchObject([{ errorCode: "source_missing" }]);
});

describe("the app's directory", () => {
  it("has no partial output after a cancel", async () => {
    const app = await launchMediaApp();
    const unsubscribe = app.runtime.stores.progress.subscribe(
      ({ runProgress }) => {
        if (runProgress.fraction > 0) {
          unsubscribe();
          app.runtime.queue.cancelAll();
        }
      },
    );

    const [video] = await app.compressFiles([
      getSamplePath(SAMPLES.sunset.fileName),
    ]);

    expect(video.state).toBe("cancelled");
    expect(await app.services.fileStore.listFiles()).toEqual([
      video.sourcePath,
    ]);
  });

  it("is empty after the last video is removed", async () => {
    const app = await launchMediaApp();
    const [{ id }] = await app.compressFiles([await generateVideo()]);

    await app.runtime.list.removeVideo(id);

    expect(await app.services.fileStore.listFiles()).toEqual([]);
  });
});
