import { z } from "zod";
import type { TimeRange } from "../../src/types/media";
import { runFfprobe } from "./runFfmpeg";

/** Excludes the demuxers that would read text, playlists and images as video. */
const MOVIE_FORMATS = "mov,matroska,avi,mpegts,mpeg,asf,flv,ogg,mxf,dv";
/** A seek beyond the end lands on the last keyframe. */
const LAST_GOP_INTERVAL = "10000000%";

const numberSchema = z.coerce.number().optional();
const textSchema = z.string().optional();
/** "30000/1001" or "64:45"; undefined for "0/0" and "0:1", which mean unknown. */
const ratioSchema = textSchema.transform((text) => {
  const [numerator, denominator] = text?.split(/[/:]/).map(Number) ?? [];
  return numerator && denominator ? numerator / denominator : undefined;
});
const tagsSchema = z
  .record(z.string(), z.string())
  .default({})
  .transform(
    (tags) =>
      new Map(
        Object.entries(tags).map(([key, value]) => [key.toLowerCase(), value]),
      ),
  );

const streamSchema = z.object({
  index: z.number(),
  codec_type: textSchema,
  codec_name: z.string().default("unknown"),
  start_time: numberSchema,
  duration: numberSchema,
  bit_rate: numberSchema,
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: ratioSchema,
  avg_frame_rate: ratioSchema,
  r_frame_rate: ratioSchema,
  color_space: textSchema,
  color_transfer: textSchema,
  color_primaries: textSchema,
  channels: z.number().default(0),
  sample_rate: z.coerce.number().default(0),
  sample_fmt: textSchema,
  disposition: z.object({ default: z.number(), attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: numberSchema })).default([]),
  tags: tagsSchema,
});

const packetsSchema = z
  .array(
    z.object({
      stream_index: z.number(),
      pts_time: numberSchema,
      dts_time: numberSchema,
      duration_time: numberSchema,
      size: z.coerce.number(),
      flags: z.string(),
    }),
  )
  .default([])
  .transform((packets) =>
    packets
      // "D" marks a packet that an edit list hides.
      .filter(({ flags }) => !flags.includes("D"))
      .map((packet) => ({
        streamIndex: packet.stream_index,
        // AVI stores no presentation times.
        timeSec: packet.pts_time ?? packet.dts_time ?? 0,
        durationSec: packet.duration_time ?? 0,
        sizeBytes: packet.size,
      })),
  );

const reportSchema = z.object({
  format: z.object({
    format_name: z.string(),
    size: z.coerce.number(),
    start_time: z.coerce.number().default(0),
    duration: numberSchema,
    tags: tagsSchema,
  }),
  streams: z.array(streamSchema),
  packets: packetsSchema,
});

export type ProbeReport = z.infer<typeof reportSchema>;
export type ProbedStream = ProbeReport["streams"][number];
export type ProbedPacket = ProbeReport["packets"][number];

/** The packets to list. A range begins at the keyframe before `startSec`. */
type PacketInterval = "all" | "lastGop" | TimeRange;

export async function readProbeReport(
  path: string,
  interval: PacketInterval,
): Promise<ProbeReport> {
  const report = await runFfprobe(path, [
    ...["-format_whitelist", MOVIE_FORMATS, "-show_format", "-show_streams"],
    "-show_entries",
    "packet=stream_index,pts_time,dts_time,duration_time,size,flags",
    ...buildIntervalArguments(interval),
  ]);
  return reportSchema.parse(report);
}

function buildIntervalArguments(interval: PacketInterval): string[] {
  if (interval === "all") return [];
  if (interval === "lastGop") return ["-read_intervals", LAST_GOP_INTERVAL];
  return [
    "-read_intervals",
    `${interval.startSec.toFixed(6)}%${interval.endSec.toFixed(6)}`,
  ];
}
