import { createEncodingPlan } from "../src/domain/encodingPlan";
import { DEFAULT_COMPRESSION_SETTINGS } from "../src/domain/presets";
import { applyTierLimits } from "../src/domain/tierLimits";
import type {
  EncoderCapabilities,
  EncodingPlan,
  VideoMetadata,
} from "../src/types/media";
import type { CompressionSettings } from "../src/types/settings";
import type { VideoItem, VideoOutput } from "../src/types/video";

export const FULL_CAPABILITIES: EncoderCapabilities = {
  canEncodeHevc: true,
  canEncodeHdr: true,
};

/** A phone's 1080p clip of 60 s and 100 MB. The tracks' durations follow `durationSec`. */
export function createMetadata(
  overrides: Partial<VideoMetadata> = {},
): VideoMetadata {
  const durationSec = overrides.durationSec ?? 60;
  return {
    width: 1920,
    height: 1080,
    sizeBytes: 100_000_000,
    durationSec,
    videoDurationSec: durationSec,
    fps: 30,
    videoCodec: "h264",
    videoBitrateKbps: 13_000,
    hdrTransfer: null,
    audio: { channelCount: 2, sampleRateHz: 48_000, durationSec },
    captureDate: "2026-06-01T12:00:00.000Z",
    hasLocation: false,
    ...overrides,
  };
}

export function createSettings(
  overrides: Partial<CompressionSettings> = {},
): CompressionSettings {
  return { ...DEFAULT_COMPRESSION_SETTINGS, ...overrides };
}

/** The Pro plan for the fixtures above. It throws when the settings give no plan. */
export function createPlan(
  settings: Partial<CompressionSettings> = {},
  source: Partial<VideoMetadata> = {},
  capabilities = FULL_CAPABILITIES,
): EncodingPlan {
  const { plan, errorCode } = createEncodingPlan(
    createMetadata(source),
    applyTierLimits(createSettings(settings), true),
    capabilities,
  );
  if (plan === null) {
    throw new Error(`createEncodingPlan returned ${errorCode}`);
  }
  return plan;
}

/** What probing an output that follows `plan` exactly would report. */
export function createOutputMetadata(
  plan: EncodingPlan,
  overrides: Partial<VideoMetadata> = {},
): VideoMetadata {
  return {
    width: plan.width,
    height: plan.height,
    sizeBytes: plan.estimatedBytes,
    durationSec: plan.durationSec,
    videoDurationSec: plan.videoDurationSec,
    fps: plan.fps,
    videoCodec: plan.codec,
    videoBitrateKbps: plan.videoBitrateKbps,
    hdrTransfer: plan.hdrTransfer,
    audio: plan.audio && {
      channelCount: plan.audio.channelCount,
      sampleRateHz: plan.audio.sampleRateHz,
      durationSec: plan.durationSec,
    },
    captureDate: plan.captureDate,
    hasLocation: false,
    ...overrides,
  };
}

export function createVideo(overrides: Partial<VideoItem> = {}): VideoItem {
  return {
    id: "video-1",
    sortIndex: 0,
    name: "IMG_4021.MOV",
    fingerprint: "fingerprint-1",
    sourceKind: "photos",
    assetId: null,
    addedAt: "2026-06-02T12:00:00.000Z",
    sourcePath: "video-1/source.mov",
    thumbnailPath: null,
    state: "ready",
    metadata: createMetadata(),
    settings: null,
    attempts: 0,
    output: null,
    errorCode: null,
    ...overrides,
  };
}

/** An output of 20 MB. */
export function createOutput(
  overrides: Partial<VideoOutput> = {},
): VideoOutput {
  return {
    path: "video-1/1/IMG_4021_slim.mp4",
    metadata: createMetadata({
      width: 1280,
      height: 720,
      sizeBytes: 20_000_000,
    }),
    settings: createSettings(),
    passCount: 1,
    isSaved: false,
    statsPeriod: 0,
    ...overrides,
  };
}
