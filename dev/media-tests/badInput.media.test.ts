import { appendFile, readFile } from "node:fs/promises";
import { basename } from "node:path";
import { describe, expect, it } from "vitest";
import {
  createFile,
  generateFile,
  generateVideo,
  TONE_SOURCE,
} from "./support/generateVideo";
import { compressVideo, launchMediaApp } from "./support/launchMediaApp";

const TONE_INPUT = ["-f", "lavfi", "-i", `${TONE_SOURCE}:duration=1`];
const PICTURE_INPUT = [
  "-f",
  "lavfi",
  "-i",
  "color=size=64x64:rate=1:duration=1",
];

async function generateTruncatedVideo(keptRatio, options) {
  const path = await generateVideo({
    durationSec: 3,
    filters: ["noise=alls=20:allf=t"],
    ...options,
  });
  const bytes = await readFile(path);
  return createFile(
    basename(path),
    bytes.subarray(0, bytes.length * keptRatio),
  );
}

const BAD_INPUTS = {
  "an empty file": () => createFile("empty.mp4", ""),
  "text named .mp4": () =>
    createFile("notes.mp4", "Shopping list\n".repeat(100)),
  "audio only": () => generateFile("song.mp4", TONE_INPUT),
  "audio with cover art": () =>
    generateFile("album.mp4", [
      ...TONE_INPUT,
      ...PICTURE_INPUT,
      "-c:v",
      "mjpeg",
      "-disposition:v",
      "attached_pic",
    ]),
  "a JPEG named .mp4": () =>
    generateFile("photo.mp4", [...PICTURE_INPUT, "-f", "mjpeg"]),
  "an AVIF photo": () => generateFile("photo.avif", PICTURE_INPUT),
  "an MP4 cut before its index": () =>
    generateTruncatedVideo(0.5, { outputArguments: ["-movflags", "0"] }),
  "a fast-start MP4 cut in the middle": () => generateTruncatedVideo(0.5),
  "a fast-start MP4 cut near its end": () => generateTruncatedVideo(0.99),
  "a Matroska file cut in the middle": () =>
    generateTruncatedVideo(0.5, { name: "clip.mkv" }),
};

it.for(Object.keys(BAD_INPUTS))("reports %s as unreadable", async (kind) => {
  const app = await launchMediaApp();

  const videos = await app.compressFiles([await BAD_INPUTS[kind]()]);

  expect(videos).toMatchObject([
    { state: "failed", errorCode: "unreadable_file" },
  ]);
});

it("reads an MP4 with a camera's trailer after its last box", async () => {
  const sourcePath = await generateVideo();
  await appendFile(sourcePath, "vendor trailer that is not a box");

  expect((await compressVideo(sourcePath)).durationSec).toBeCloseTo(1, 1);
});

it("reports a codec without a decoder as unsupported", async () => {
  const bytes = await readFile(await generateVideo(), "latin1");
  const sourcePath = await createFile(
    "clip.mp4",
    Buffer.from(bytes.replace(/avc[1C]/g, "zzzz"), "latin1"),
  );
  const app = await launchMediaApp();

  expect(await app.compressFiles([sourcePath])).toMatchObject([
    { errorCode: "unsupported_format" },
  ]);
});

describe("a batch with bad inputs", () => {
  const createMixedPaths = () =>
    Promise.all([
      BAD_INPUTS["an empty file"](),
      generateVideo({ name: "first.mp4" }),
      BAD_INPUTS["a fast-start MP4 cut in the middle"](),
      generateVideo({ name: "last.mp4" }),
    ]);

  it("completes the other videos", async () => {
    const app = await launchMediaApp();

    const videos = await app.compressFiles(await createMixedPaths());

    expect(videos.map(({ state }) => state)).toEqual([
      "failed",
      "done",
      "failed",
      "done",
    ]);
  });

  it("changes no source, also when the list is cleared", async () => {
    const app = await launchMediaApp();
    const paths = await createMixedPaths();
    const readSources = () =>
      Promise.all(paths.map((path) => readFile(path, "base64")));
    const expectedContents = await readSources();

    await app.compressFiles(paths);
    await app.runtime.list.clearBatch();

    expect(await readSources()).toEqual(expectedContents);
  });
});
