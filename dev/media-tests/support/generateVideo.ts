import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { runFfmpeg, toFileArgument } from "../../ffmpeg/runFfmpeg";
import { createTemporaryDirectory } from "./temporaryDirectory";

/** The background's luma rises at this rate, so a frame shows its own source time. */
export const CLOCK_LUMA_PER_SEC = 20;
export const CLOCK_START_LUMA = 24;
/** Each mark covers this share of the width and of the height. */
export const CORNER_MARK_RATIO = 0.1;
export const UPRIGHT_CORNERS = {
  topLeft: "red",
  topRight: "lime",
  bottomLeft: "blue",
  bottomRight: "yellow",
};

export const NOISE_FILTER = "noise=alls=60:allf=t+u";
export const TONE_SOURCE = "sine=440:sample_rate=48000";

export interface VideoOptions {
  name?: string;
  size?: string;
  fps?: number;
  durationSec?: number;
  /** Applied to the picture of a clock and four corner marks. */
  filters?: string[];
  /** One lavfi source for each audio track, without a duration. */
  audioSources?: string[];
  audioDurationSec?: number;
  /** They follow, and so override, the defaults: H.264 and AAC. */
  outputArguments?: string[];
}

function buildPictureSource(size: string, fps: number, durationSec: number) {
  const far = 1 - CORNER_MARK_RATIO;
  const marks = [
    [0, 0, UPRIGHT_CORNERS.topLeft],
    [far, 0, UPRIGHT_CORNERS.topRight],
    [0, far, UPRIGHT_CORNERS.bottomLeft],
    [far, far, UPRIGHT_CORNERS.bottomRight],
  ].map(
    ([x, y, color]) =>
      `drawbox=iw*${x}:ih*${y}:iw*${CORNER_MARK_RATIO}+1:ih*${CORNER_MARK_RATIO}+1:${color}:fill`,
  );
  return [
    `color=size=16x16:rate=${fps}:duration=${durationSec}`,
    `geq=lum='${CLOCK_START_LUMA}+mod(${CLOCK_LUMA_PER_SEC}*T,200)':cb=128:cr=128`,
    `scale=${size}:flags=neighbor,setsar=1,format=yuv420p`,
    ...marks,
  ];
}

/** Returns the path of a file in a directory of its own. */
export async function createFile(name: string, content: string | Uint8Array) {
  const path = join(await createTemporaryDirectory(), name);
  await writeFile(path, content);
  return path;
}

export async function generateFile(name: string, ffmpegArguments: string[]) {
  const path = join(await createTemporaryDirectory(), name);
  await runFfmpeg([...ffmpegArguments, toFileArgument(path)]);
  return path;
}

export function generateVideo({
  name = "clip.mp4",
  size = "320x180",
  fps = 30,
  durationSec = 1,
  filters = [],
  audioSources = [],
  audioDurationSec = durationSec,
  outputArguments = [],
}: VideoOptions = {}): Promise<string> {
  const sources = [
    buildPictureSource(size, fps, durationSec).join(","),
    ...audioSources.map((source) => `${source},atrim=end=${audioDurationSec}`),
  ];
  return generateFile(name, [
    ...sources.flatMap((source) => ["-f", "lavfi", "-i", source]),
    ...sources.flatMap((_, index) => ["-map", String(index)]),
    ...(filters.length > 0 ? ["-filter:v", filters.join(",")] : []),
    ...["-c:v", "libx264", "-preset", "ultrafast", "-c:a", "aac"],
    ...["-fps_mode:v", "passthrough", "-movflags", "+faststart"],
    ...outputArguments,
  ]);
}
