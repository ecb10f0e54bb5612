import type {
  ColorOptions,
  ProbeResult,
  TranscodeOptions,
} from "../../../modules/video-transcoder/types";
import type { TranscodeRequest } from "../../types/encoding";
import type { ColorMatrix, VideoMetadata } from "../../types/media";

export function toTranscodeOptions({
  jobId,
  sourceUri,
  outputUri,
  plan,
}: TranscodeRequest): TranscodeOptions {
  return {
    jobId,
    sourceUri,
    outputUri,
    codec: plan.codec,
    width: plan.width,
    height: plan.height,
    videoBitrate: toBitsPerSecond(plan.videoBitrateKbps),
    maxFps: plan.maxFps,
    fps: plan.fps,
    trim: plan.trim,
    videoDurationSec: plan.videoDurationSec,
    rotation: plan.rotation,
    color: plan.colorMatrix && toColorOptions(plan.colorMatrix),
    hdrTransfer: plan.hdrTransfer,
    audio: plan.audio && {
      bitrate: toBitsPerSecond(plan.audio.bitrateKbps),
      sampleRateHz: plan.audio.sampleRateHz,
      channelCount: plan.audio.channelCount,
    },
    captureTimeMs:
      plan.captureDate === null ? null : Date.parse(plan.captureDate),
    keepLocation: plan.keepLocation,
  };
}

export function toVideoMetadata({
  captureTimeMs,
  ...result
}: ProbeResult): VideoMetadata {
  return {
    ...result,
    // A null field can arrive as undefined, which would not survive persistence.
    fps: result.fps ?? null,
    videoBitrateKbps: result.videoBitrateKbps ?? null,
    hdrTransfer: result.hdrTransfer ?? null,
    audio: result.audio ?? null,
    captureDate: captureTimeMs ? new Date(captureTimeMs).toISOString() : null,
  };
}

/** Rounded, because the native records hold integers. */
export function toBitsPerSecond(bitrateKbps: number): number {
  return Math.round(bitrateKbps * 1000);
}

/**
 * In the matrix that planning builds, each row's gains sum to the contrast, and
 * the diagonal exceeds the rest of its column by contrast × saturation.
 */
function toColorOptions([red, green, blue]: ColorMatrix): ColorOptions {
  return {
    rgbMatrix: [
      [red[0], green[0], blue[0], 0],
      [red[1], green[1], blue[1], 0],
      [red[2], green[2], blue[2], 0],
      [red[3], green[3], blue[3], 1],
    ].flat(),
    lumaGain: red[0] + red[1] + red[2],
    lumaOffset: red[3],
    chromaGain: red[0] - green[0],
  };
}
