import { CodedError } from "../../src/types/errors";
import type { HdrTransfer, VideoMetadata } from "../../src/types/media";
import { inspectMp4Boxes } from "./inspectMp4Boxes";
import {
  readProbeReport,
  type ProbedStream,
  type ProbeReport,
} from "./probeReport";
import { measureTrack } from "./measureTrack";

/** HEIF and AVIF photos use the MP4 container. */
const IMAGE_BRANDS = ["avif", "heic", "heix", "mif1"];
/** In order of preference: editors reset creation_time to the time of the export. */
const CAPTURE_DATE_TAGS = ["com.apple.quicktime.creationdate", "creation_time"];
const LOCATION_TAG_PATTERN = /location|xyz/;
const ISO_6709_PATTERN = /^[+-][\d.]+[+-][\d.]+/;
/** How far the packets may end before the duration in the header. */
const TRUNCATION_TOLERANCE_SEC = 0.5;
/** Absorbs the rounding of timestamps; shorter than a frame at 240 fps. */
export const TIMESTAMP_TOLERANCE_SEC = 0.001;

const HDR_TRANSFERS = new Map<string | undefined, HdrTransfer>([
  ["arib-std-b67", "hlg"],
  ["smpte2084", "pq"],
]);

/** A file's metadata, and the details that only ffmpeg's arguments need. */
export interface ProbedMedia {
  metadata: VideoMetadata;
  videoStream: ProbedStream;
  audioStream: ProbedStream | null;
  /** The timestamp that ffmpeg shifts to 0. */
  startTimeSec: number;
  /** False for MPEG streams, where a seek can land after the last keyframe. */
  isSeekable: boolean;
  location: string | null;
}

/** Prefers a mono or stereo track, then the default one. */
function selectAudioStream(streams: ProbedStream[]): ProbedStream | null {
  const getRank = ({ channels, disposition }: ProbedStream) =>
    (channels <= 2 ? 2 : 0) + disposition.default;
  const [bestStream] = streams
    // Only a track with a decoder has a sample format; Apple's spatial audio has none.
    .filter((stream) => stream.codec_type === "audio" && stream.sample_fmt)
    .sort((first, second) => getRank(second) - getRank(first));
  return bestStream ?? null;
}

function getDisplaySize(stream: ProbedStream) {
  const width = Math.round(stream.width * (stream.sample_aspect_ratio ?? 1));
  const isSideways = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return isSideways
    ? { width: stream.height, height: width }
    : { width, height: stream.height };
}

function findCaptureDate({ format }: ProbeReport): string | null {
  const timeMs = CAPTURE_DATE_TAGS.map((tag) =>
    // ffprobe joins the values of a repeated tag with ";".
    Date.parse(format.tags.get(tag)?.replace(/;.*/, "") ?? ""),
  ).find((value) => value > 0);
  return timeMs === undefined ? null : new Date(timeMs).toISOString();
}

function findLocation({ format, streams }: ProbeReport): string | null {
  const [, location] =
    [format, ...streams]
      .flatMap(({ tags }) => [...tags])
      .find(
        ([key, value]) =>
          LOCATION_TAG_PATTERN.test(key) && ISO_6709_PATTERN.test(value),
      ) ?? [];
  return location ?? null;
}

function assertPacketsComplete({ format, packets }: ProbeReport) {
  const endSec = packets.reduce(
    (latest, packet) => Math.max(latest, packet.timeSec + packet.durationSec),
    0,
  );
  if (endSec < (format.duration ?? 0) - TRUNCATION_TOLERANCE_SEC) {
    throw new Error(`packets end at ${endSec} s of ${format.duration} s`);
  }
}

async function readMedia(path: string): Promise<ProbedMedia> {
  const boxStatus = await inspectMp4Boxes(path);
  if (boxStatus === "truncated") {
    throw new Error("a media box extends beyond the end of the file");
  }
  // Only MP4 has an index that gives each track's duration and bitrate.
  const hasIndex = boxStatus === "complete";
  const report = await readProbeReport(path, hasIndex ? "lastGop" : "all");
  if (!hasIndex) assertPacketsComplete(report);

  const videoStream = report.streams.find(
    (stream) => stream.width > 0 && !stream.disposition.attached_pic,
  );
  const majorBrand = report.format.tags.get("major_brand") ?? "";
  if (!videoStream || IMAGE_BRANDS.includes(majorBrand)) {
    throw new Error("there is no video track");
  }
  const video = measureTrack(report, videoStream, hasIndex);
  if (video.endSec <= 0) {
    throw new Error("the video track has no duration");
  }

  const audioStream = selectAudioStream(report.streams);
  const audio = audioStream && {
    channelCount: audioStream.channels,
    sampleRateHz: audioStream.sample_rate,
    durationSec: measureTrack(report, audioStream, hasIndex).endSec,
  };
  const location = findLocation(report);
  const metadata = {
    ...getDisplaySize(videoStream),
    sizeBytes: report.format.size,
    durationSec: Math.max(video.endSec, audio?.durationSec ?? 0),
    videoDurationSec: video.endSec,
    fps: video.packetsPerSec,
    videoCodec: videoStream.codec_name,
    videoBitrateKbps: video.bitrateKbps,
    hdrTransfer: HDR_TRANSFERS.get(videoStream.color_transfer) ?? null,
    audio,
    captureDate: findCaptureDate(report),
    hasLocation: location !== null,
  };
  return {
    metadata,
    videoStream,
    audioStream,
    location,
    startTimeSec: report.format.start_time,
    isSeekable: !report.format.format_name.startsWith("mpeg"),
  };
}

export async function probeMedia(path: string): Promise<ProbedMedia> {
  try {
    return await readMedia(path);
  } catch (cause) {
    throw new CodedError("unreadable_file", `Cannot read ${path}: ${cause}`, {
      cause,
    });
  }
}

/** The time of the frame that is on screen at `timeSec`, which can be much earlier in a screen recording. */
export async function findDisplayedFrameSec(
  path: string,
  { videoStream, startTimeSec }: ProbedMedia,
  timeSec: number,
): Promise<number> {
  const startSec = startTimeSec + timeSec;
  // The extra second covers frames that are stored out of presentation order.
  const { packets } = await readProbeReport(path, {
    startSec,
    endSec: startSec + 1,
  });
  return packets
    .filter(({ streamIndex }) => streamIndex === videoStream.index)
    .map((packet) => packet.timeSec - startTimeSec)
    .filter((frameSec) => frameSec <= timeSec + TIMESTAMP_TOLERANCE_SEC)
    .reduce((latest, frameSec) => Math.max(latest, frameSec), 0);
}
