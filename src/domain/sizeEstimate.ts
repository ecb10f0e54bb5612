import type { EncodingPlan, VideoMetadata } from "../types/media";
import { getStreamBytes } from "./units";

const MP4_HEADER_BYTES = 1500;
const MP4_INDEX_BYTES_PER_SAMPLE = 12;
const AAC_SAMPLES_PER_FRAME = 1024;

export function estimateOutputBytes(
  plan: Omit<EncodingPlan, "estimatedBytes">,
  audioDurationSec: number,
): number {
  const audioFrameCount =
    ((plan.audio?.sampleRateHz ?? 0) * audioDurationSec) /
    AAC_SAMPLES_PER_FRAME;
  const sampleCount = plan.fps * plan.videoDurationSec + audioFrameCount;
  const totalBytes =
    getStreamBytes(plan.videoBitrateKbps, plan.videoDurationSec) +
    getStreamBytes(plan.audio?.bitrateKbps ?? 0, audioDurationSec) +
    MP4_HEADER_BYTES +
    MP4_INDEX_BYTES_PER_SAMPLE * sampleCount;

  return Math.round(Math.min(totalBytes, plan.limitBytes ?? Infinity));
}

/** True when the plan saves almost nothing, or saves only by going below an already low bitrate. */
export function isAlreadySmall(
  source: VideoMetadata,
  plan: EncodingPlan,
): boolean {
  const sizeRatio = plan.estimatedBytes / source.sizeBytes;
  return sizeRatio >= (plan.bitrateOrigin === "source" ? 0.5 : 0.9);
}
