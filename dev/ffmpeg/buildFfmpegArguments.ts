import type { EncodingPlan } from "../../src/types/media";
import { buildVideoFilters, TICKS_PER_SEC } from "./buildVideoFilters";
import type { ProbedMedia } from "./probeMedia";
import { toFileArgument } from "./runFfmpeg";

/** Below this share of the nominal frame rate, a source has long gaps between frames. */
const SPARSE_FRAME_RATIO = 0.8;
/** For x264's ratetol, whose default is 1. */
const RATE_TOLERANCE_AT_ONE_SEC = 0.02;

export interface FfmpegJob {
  sourcePath: string;
  source: ProbedMedia;
  outputPath: string;
  plan: EncodingPlan;
  /** The source time of the frame that is on screen at the trim's start; 0 without a trim. */
  firstFrameSec: number;
}

/** Makes the trim's start the input's time 0; the filters drop what precedes it. */
function buildSeekArguments({ plan, source }: FfmpegJob): string[] {
  if (!plan.trim?.startSec) return [];
  const startSec = plan.trim.startSec.toFixed(6);
  // An accurate seek would drop the frame that is on screen at that time.
  return source.isSeekable
    ? ["-noaccurate_seek", "-ss", startSec]
    : ["-itsoffset", `-${startSec}`];
}

/** A tight tolerance costs quality, and a longer clip reaches the same accuracy with a looser one. */
function getRateTolerance({ videoDurationSec }: EncodingPlan): string {
  return (
    RATE_TOLERANCE_AT_ONE_SEC * Math.sqrt(Math.max(1, videoDurationSec))
  ).toFixed(3);
}

function buildEncoderArguments({ plan, source }: FfmpegJob): string[] {
  const kbps = Math.round(plan.videoBitrateKbps);
  const { fps } = source.metadata;
  const nominalFps = source.videoStream.r_frame_rate ?? 0;
  // Reordering across long gaps ends the track's decoding times early.
  const isSparse = fps === null || fps < nominalFps * SPARSE_FRAME_RATIO;
  const sharedParameters = [
    `fps=${Math.round(plan.fps * 1000)}/1000`,
    ...(isSparse ? ["bframes=0"] : []),
  ].join(":");

  // Each encoder's default rate control misses by 10% or more on clips of a few seconds.
  const codecArguments =
    plan.codec === "h264"
      ? [
          ...["-c:v", "libx264", "-preset", "veryfast"],
          "-x264-params",
          `${sharedParameters}:ratetol=${getRateTolerance(plan)}`,
        ]
      : [
          ...["-c:v", "libx265", "-preset", "superfast"],
          "-x265-params",
          `${sharedParameters}:vbv-maxrate=${kbps}:vbv-bufsize=${kbps}:info=0:log-level=error`,
          // Apple's players refuse the default tag, hev1.
          ...["-tag:v", "hvc1"],
        ];
  return [...codecArguments, "-b:v", `${kbps}k`];
}

/**
 * Holds the last frame until the track's end. The muxer takes that end from
 * packet durations, once in presentation order and once in decoding order.
 */
function buildLastFrameFilter({ videoDurationSec }: EncodingPlan): string {
  const packetStart = "max(PTS,DTS-STARTDTS+STARTPTS)";
  const duration = `max(1,${videoDurationSec.toFixed(6)}/TB-${packetStart})`;
  return `setts=pts=PTS:dts=DTS:duration='${duration}'`;
}

function buildVideoArguments(job: FfmpegJob): string[] {
  const { plan, source, firstFrameSec } = job;
  return [
    ...["-map", `0:${source.videoStream.index}`],
    ...["-filter:v", buildVideoFilters(plan, source, firstFrameSec).join(",")],
    ...["-fps_mode:v", "passthrough", "-enc_time_base:v", `1:${TICKS_PER_SEC}`],
    ...buildEncoderArguments(job),
    ...["-bsf:v", buildLastFrameFilter(plan)],
  ];
}

function buildAudioArguments({ plan, source }: FfmpegJob): string[] {
  if (plan.audio === null || source.audioStream === null) return [];
  const { bitrateKbps, sampleRateHz, channelCount } = plan.audio;
  const filters = [
    ...(plan.trim ? [`atrim=start=0:end=${plan.durationSec.toFixed(6)}`] : []),
    // Silence fills a late start and any gap, and a downmix cannot clip.
    `aresample=${sampleRateHz}:async=1:first_pts=0:rematrix_maxval=1`,
  ];
  return [
    ...["-map", `0:${source.audioStream.index}`],
    ...["-filter:a", filters.join(","), "-ac", String(channelCount)],
    ...["-c:a", "aac", "-b:a", `${bitrateKbps}k`],
  ];
}

/** No tag is copied, so a location survives only where it is written here. */
function buildMetadataArguments({ plan, source }: FfmpegJob): string[] {
  const tags = [
    ...(plan.captureDate ? [`creation_time=${plan.captureDate}`] : []),
    ...(plan.keepLocation && source.location
      ? [`location=${source.location}`]
      : []),
  ];
  return [
    ...["-map_metadata", "-1", "-map_chapters", "-1"],
    ...tags.flatMap((tag) => ["-metadata", tag]),
  ];
}

/** Needs ffmpeg 5.1 or later. It refuses to replace an existing `outputPath`. */
export function buildFfmpegArguments(job: FfmpegJob): string[] {
  return [
    "-n",
    ...buildSeekArguments(job),
    ...["-i", toFileArgument(job.sourcePath)],
    ...buildVideoArguments(job),
    ...buildAudioArguments(job),
    ...buildMetadataArguments(job),
    ...["-movflags", "+faststart", "-f", "mp4", toFileArgument(job.outputPath)],
  ];
}
