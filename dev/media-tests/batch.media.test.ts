import { spawnSync } from "node:child_process";
import { readdir, readFile, stat, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { describe, expect, it } from "vitest";
import { createFile, generateVideo } from "./support/generateVideo";
import { inspectVideo } from "./support/inspectVideo";
import { createTemporaryDirectory } from "./support/temporaryDirectory";

const PROJECT_DIRECTORY = process.cwd();

/** Runs the command from `workingDirectory`, which is also its output directory. */
function runBatch(workingDirectory, commandArguments) {
  const { status, stdout, stderr } = spawnSync(
    "npm",
    [
      "--prefix",
      PROJECT_DIRECTORY,
      "run",
      "-s",
      "batch",
      "--",
      "--output-directory",
      ".",
      ...commandArguments,
    ],
    { cwd: workingDirectory, encoding: "utf8" },
  );
  const reports = stdout
    .split("\n")
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, stderr, reports };
}

describe("npm run batch", () => {
  it("prints one line per video and exits with 0 although one failed", async () => {
    const directory = await createTemporaryDirectory();
    const paths = [await generateVideo(), await createFile("empty.mp4", "")];

    const { status, reports } = runBatch(directory, paths);

    const outputPath = join(directory, "clip_slim.mp4");
    expect(status).toBe(0);
    expect(reports).toEqual([
      {
        name: "clip.mp4",
        state: "done",
        errorCode: null,
        outputPath,
        outputBytes: (await stat(outputPath)).size,
        estimatedBytes: expect.any(Number),
        passCount: 1,
      },
      {
        name: "empty.mp4",
        state: "failed",
        errorCode: "unreadable_file",
        outputPath: null,
        outputBytes: null,
        estimatedBytes: null,
        passCount: null,
      },
    ]);
  });

  it("applies --preset, --settings and --pro", async () => {
    const { reports } = runBatch(await createTemporaryDirectory(), [
      ...["--preset", "spaceSaving", "--settings", '{"rotation":90}', "--pro"],
      await generateVideo(),
    ]);

    const { video } = await inspectVideo(reports[0].outputPath);
    expect(video).toMatchObject({
      codec_name: "hevc",
      width: 180,
      height: 320,
    });
  });

  it("adds only its outputs to the directory, and replaces nothing", async () => {
    const directory = dirname(await generateVideo());
    await writeFile(join(directory, "clip_slim.mp4"), "earlier output");

    runBatch(directory, ["clip.mp4"]);

    expect((await readdir(directory)).sort()).toEqual([
      "clip.mp4",
      "clip_slim-2.mp4",
      "clip_slim.mp4",
    ]);
    expect(await readFile(join(directory, "clip_slim.mp4"), "utf8")).toBe(
      "earlier output",
    );
  });

  it("gives unusual and repeated names distinct, valid outputs", async () => {
    const expectedNames = [
      ["my holiday 100%d #1.mp4", "my holiday 100%d #1_slim.mp4"],
      [`it's "$(here)": yes.mp4`, "it's _$(here)__ yes_slim.mp4"],
      ["-y.mp4", "-y_slim.mp4"],
      ["🎬 家族旅行.mp4", "🎬 家族旅行_slim.mp4"],
      [`${"n".repeat(200)}.mp4`, `${"n".repeat(200)}_slim.mp4`],
      ["twin.mp4", "twin_slim.mp4"],
      ["twin.mp4", "twin_slim-2.mp4"],
    ];
    const paths = await Promise.all(
      expectedNames.map(([name], index) =>
        generateVideo({ name, fps: 10 + index }),
      ),
    );

    const { reports } = runBatch(await createTemporaryDirectory(), [
      "--pro",
      ...paths,
    ]);

    const outputs = await Promise.all(
      reports.map(({ outputPath }) => inspectVideo(outputPath)),
    );
    expect(
      reports.map(({ name, outputPath }) => [name, basename(outputPath)]),
    ).toEqual(expectedNames);
    expect(outputs.map(({ frameTimesSec }) => frameTimesSec.length)).toEqual([
      10, 11, 12, 13, 14, 15, 16,
    ]);
  });

  it("exits with 1 and one line that names a missing file", async () => {
    const result = runBatch(await createTemporaryDirectory(), ["missing.mp4"]);

    expect(result).toEqual({
      status: 1,
      reports: [],
      stderr: expect.stringMatching(
        /^batch: .*missing\.mp4" does not exist.*\n$/,
      ),
    });
  });
});
