// Reads outputs without the transcoder's own probe, so that a fault there cannot hide one here.
import { z } from "zod";
import { runFfmpeg, runFfprobe, toFileArgument } from "../../ffmpeg/runFfmpeg";
import {
  CLOCK_LUMA_PER_SEC,
  CLOCK_START_LUMA,
  CORNER_MARK_RATIO,
} from "./generateVideo";

const GRID_SIZE = 100;
const PURE_COLORS = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
};
const COLOR_TOLERANCE = 70;
const AUDIO_SAMPLE_RATE_HZ = 8000;
const AUDIBLE_AMPLITUDE = 0.03;

const numberSchema = z.coerce.number();
const reportSchema = z.object({
  format: z.object({
    duration: numberSchema,
    size: numberSchema,
    tags: z.record(z.string(), z.string()),
  }),
  streams: z.array(
    z.looseObject({
      index: z.number(),
      codec_type: z.string(),
      duration: numberSchema,
      bit_rate: numberSchema,
      sample_rate: numberSchema.optional(),
    }),
  ),
  packets: z.array(
    z.object({ stream_index: z.number(), pts_time: numberSchema }),
  ),
});

/** Streams have ffprobe's field names. */
export async function inspectVideo(path: string) {
  const { format, streams, packets } = reportSchema.parse(
    await runFfprobe(path, [
      "-show_format",
      "-show_streams",
      "-show_entries",
      "packet=stream_index,pts_time",
    ]),
  );
  const video = streams.find((stream) => stream.codec_type === "video");
  return {
    path,
    durationSec: format.duration,
    sizeBytes: format.size,
    tags: format.tags,
    video,
    audioTracks: streams.filter((stream) => stream.codec_type === "audio"),
    frameTimesSec: packets
      .filter((packet) => packet.stream_index === video?.index)
      .map((packet) => packet.pts_time)
      .sort((first, second) => first - second),
  };
}

function decodeVideo(
  path: string,
  filter: string,
  outputArguments: string[] = [],
) {
  return runFfmpeg([
    ...["-xerror", "-i", toFileArgument(path), "-filter:v", filter],
    ...[
      "-fps_mode:v",
      "passthrough",
      ...outputArguments,
      "-f",
      "rawvideo",
      "-",
    ],
  ]);
}

/** Returns a reader of the first frame's RGB values, as a player shows it. `x` and `y` are from 0 to 1. */
async function decodeFirstFrame(path: string) {
  const pixels = await decodeVideo(
    path,
    `scale=${GRID_SIZE}:${GRID_SIZE}:flags=area+accurate_rnd+full_chroma_int,format=rgb24`,
    ["-frames:v", "1"],
  );
  return (x: number, y: number) => {
    const offset =
      3 * (Math.floor(y * GRID_SIZE) * GRID_SIZE + Math.floor(x * GRID_SIZE));
    return [...pixels.subarray(offset, offset + 3)];
  };
}

export function getColorDistance(first: number[], second: number[]): number {
  return Math.max(
    ...first.map((value, index) => Math.abs(value - (second[index] ?? 0))),
  );
}

export async function readCenterColor(path: string): Promise<number[]> {
  return (await decodeFirstFrame(path))(0.5, 0.5);
}

/** Names the color in each corner. A mark that is cropped or padded is reported as "none". */
export async function readCornerMarks(path: string) {
  const readPixel = await decodeFirstFrame(path);

  function findMarkName(isRight: boolean, isBottom: boolean) {
    const pixels = [0.2, 0.7].map((position) => {
      const inset = position * CORNER_MARK_RATIO;
      return readPixel(
        isRight ? 1 - inset : inset,
        isBottom ? 1 - inset : inset,
      );
    });
    const [name = "none"] =
      Object.entries(PURE_COLORS).find(([, color]) =>
        pixels.every(
          (pixel) => getColorDistance(pixel, color) <= COLOR_TOLERANCE,
        ),
      ) ?? [];
    return name;
  }

  return {
    topLeft: findMarkName(false, false),
    topRight: findMarkName(true, false),
    bottomLeft: findMarkName(false, true),
    bottomRight: findMarkName(true, true),
  };
}

/** The source time that each frame shows, within about 0.1 s. */
export async function readClockTimesSec(path: string): Promise<number[]> {
  const lumaValues = await decodeVideo(path, "crop=2:2,extractplanes=y");
  return [...lumaValues]
    .filter((_, index) => index % 4 === 0)
    .map((luma) => (luma - CLOCK_START_LUMA) / CLOCK_LUMA_PER_SEC);
}

/** When the audio first becomes audible; null for silence. */
export async function findSoundStartSec(path: string): Promise<number | null> {
  const bytes = await runFfmpeg([
    ...["-i", toFileArgument(path), "-ac", "1"],
    ...["-filter:a", `aresample=${AUDIO_SAMPLE_RATE_HZ}:async=1:first_pts=0`],
    ...["-f", "f32le", "-"],
  ]);
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  const index = samples.findIndex((value) => value > AUDIBLE_AMPLITUDE);
  return index < 0 ? null : index / AUDIO_SAMPLE_RATE_HZ;
}
