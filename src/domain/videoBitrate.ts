import type { EncodingPlan, FrameSize } from "../types/media";
import type {
  CompressionSettings,
  OutputCodec,
  QualityLevel,
} from "../types/settings";
import { MIN_VIDEO_BITRATE_KBPS } from "./targetSize";

/** For H.264 at 1280x720 and 30 fps. */
const BASE_BITRATE_KBPS: Record<QualityLevel, number> = {
  low: 1300,
  standard: 2200,
  high: 5000,
};
const BASE_PIXEL_COUNT = 1280 * 720;
const BASE_FPS = 30;
const HEVC_BITRATE_RATIO = 0.65;
const MAX_SOURCE_BITRATE_RATIO = 0.7;

/** What each short edge needs, for H.264 at 30 fps. */
const SHORT_EDGE_LADDER = [
  { shortEdge: 2160, requiredKbps: 8500 },
  { shortEdge: 1440, requiredKbps: 4600 },
  { shortEdge: 1080, requiredKbps: 3000 },
  { shortEdge: 720, requiredKbps: 1200 },
  { shortEdge: 540, requiredKbps: 700 },
  { shortEdge: 480, requiredKbps: 500 },
  { shortEdge: 360, requiredKbps: 280 },
];
const MIN_SHORT_EDGE = 240;

interface StreamFormat {
  codec: OutputCodec;
  fps: number;
}

type VideoBitrate = Pick<EncodingPlan, "videoBitrateKbps" | "bitrateOrigin">;

/** The bitrate that `format` needs, relative to H.264 at 30 fps. */
function getFormatRatio({ codec, fps }: StreamFormat): number {
  return (
    Math.sqrt(fps / BASE_FPS) * (codec === "hevc" ? HEVC_BITRATE_RATIO : 1)
  );
}

function getAutomaticKbps(
  qualityLevel: QualityLevel,
  format: StreamFormat & FrameSize,
): number {
  const pixelRatio = (format.width * format.height) / BASE_PIXEL_COUNT;
  return (
    BASE_BITRATE_KBPS[qualityLevel] *
    pixelRatio ** 0.75 *
    getFormatRatio(format)
  );
}

export function getMaxShortEdge(
  budgetKbps: number,
  format: StreamFormat,
): number {
  const step = SHORT_EDGE_LADDER.find(
    ({ requiredKbps }) => budgetKbps >= requiredKbps * getFormatRatio(format),
  );
  return step?.shortEdge ?? MIN_SHORT_EDGE;
}

function selectLowestBitrate(candidates: VideoBitrate[]): VideoBitrate {
  const lowest = candidates.reduce((first, second) =>
    second.videoBitrateKbps < first.videoBitrateKbps ? second : first,
  );
  return {
    bitrateOrigin: lowest.bitrateOrigin,
    videoBitrateKbps: Math.max(
      MIN_VIDEO_BITRATE_KBPS,
      Math.floor(lowest.videoBitrateKbps),
    ),
  };
}

/** `budgetKbps` is what a target size leaves for video, and null without one. */
export function selectVideoBitrate(
  settings: CompressionSettings,
  format: StreamFormat & FrameSize,
  sourceKbps: number | null,
  budgetKbps: number | null,
): VideoBitrate {
  if (budgetKbps !== null) {
    return selectLowestBitrate([
      { bitrateOrigin: "targetSize", videoBitrateKbps: budgetKbps },
      {
        bitrateOrigin: "quality",
        videoBitrateKbps: getAutomaticKbps("high", format),
      },
      { bitrateOrigin: "source", videoBitrateKbps: sourceKbps ?? Infinity },
    ]);
  }
  if (settings.bitrateKbps !== null) {
    return { bitrateOrigin: "typed", videoBitrateKbps: settings.bitrateKbps };
  }
  return selectLowestBitrate([
    {
      bitrateOrigin: "quality",
      videoBitrateKbps: getAutomaticKbps(settings.qualityLevel, format),
    },
    {
      bitrateOrigin: "source",
      videoBitrateKbps: (sourceKbps ?? Infinity) * MAX_SOURCE_BITRATE_RATIO,
    },
  ]);
}
