import type {
  EncoderCapabilities,
  EncodingPlan,
  TimeRange,
  VideoMetadata,
} from "../types/media";
import type { CompressionSettings, EffectiveSettings } from "../types/settings";
import { createAudioPlan } from "./audioPlan";
import { createColorMatrix } from "./colorMatrix";
import { getOutputFrameSize } from "./frameSize";
import { estimateOutputBytes } from "./sizeEstimate";
import {
  getMinimumTargetMB,
  getNominalVideoKbps,
  getVideoBudgetKbps,
  MIN_VIDEO_BITRATE_KBPS,
} from "./targetSize";
import { BYTES_PER_MB } from "./units";
import { getMaxShortEdge, selectVideoBitrate } from "./videoBitrate";

const ASSUMED_FPS = 30;
/** Cameras record "30 fps" at up to about 30.1; that is not above a cap of 30. */
const FPS_TOLERANCE_RATIO = 1.005;

export type PlanResult =
  | { plan: EncodingPlan; errorCode: null }
  | { plan: null; errorCode: "outside_trim_range" }
  | { plan: null; errorCode: "target_too_small"; minimumTargetMB: number };

/** The kept part of the source, and each output track's duration within it. */
export function planTimeline(
  source: VideoMetadata,
  settings: CompressionSettings,
) {
  const range: TimeRange = {
    startSec: settings.trimStart ?? 0,
    endSec: Math.min(settings.trimEnd ?? Infinity, source.durationSec),
  };
  const getKeptDurationSec = (trackEndSec: number) =>
    Math.max(0, Math.min(trackEndSec, range.endSec) - range.startSec);
  const isTrimmed = range.startSec > 0 || range.endSec < source.durationSec;

  return {
    trim: isTrimmed ? range : null,
    videoDurationSec: getKeptDurationSec(source.videoDurationSec),
    audioDurationSec: settings.removeAudio
      ? 0
      : getKeptDurationSec(source.audio?.durationSec ?? 0),
  };
}

function planFrameRate(sourceFps: number | null, capFps: number | null) {
  const isCapped =
    capFps !== null && (sourceFps ?? Infinity) > capFps * FPS_TOLERANCE_RATIO;
  return isCapped
    ? { maxFps: capFps, fps: capFps }
    : { maxFps: null, fps: sourceFps ?? ASSUMED_FPS };
}

export function getOutputCodec(
  settings: CompressionSettings,
  capabilities: EncoderCapabilities,
) {
  return capabilities.canEncodeHevc ? settings.codec : "h264";
}

export function createEncodingPlan(
  source: VideoMetadata,
  settings: EffectiveSettings,
  capabilities: EncoderCapabilities,
): PlanResult {
  const { trim, videoDurationSec, audioDurationSec } = planTimeline(
    source,
    settings,
  );
  if (videoDurationSec === 0) {
    return { plan: null, errorCode: "outside_trim_range" };
  }
  const durationSec = Math.max(videoDurationSec, audioDurationSec);
  const audio =
    source.audio && audioDurationSec > 0
      ? createAudioPlan(source.audio, settings)
      : null;
  const audioKbps = audio?.bitrateKbps ?? 0;

  const { targetSizeMB } = settings;
  const budgetKbps =
    targetSizeMB === null
      ? null
      : getVideoBudgetKbps(targetSizeMB, durationSec, audioKbps);
  if (budgetKbps !== null && budgetKbps < MIN_VIDEO_BITRATE_KBPS) {
    const minimumTargetMB = getMinimumTargetMB(durationSec, audioKbps);
    return { plan: null, errorCode: "target_too_small", minimumTargetMB };
  }

  const codec = getOutputCodec(settings, capabilities);
  const { maxFps, fps } = planFrameRate(source.fps, settings.fps);
  const maxShortEdge =
    budgetKbps !== null && settings.allowDownscale
      ? getMaxShortEdge(budgetKbps, { codec, fps })
      : Infinity;
  const { width, height } = getOutputFrameSize(source, settings, maxShortEdge);
  const { videoBitrateKbps, bitrateOrigin } = selectVideoBitrate(
    settings,
    { codec, fps, width, height },
    source.videoBitrateKbps,
    budgetKbps,
  );
  const colorMatrix = createColorMatrix(settings);
  const canKeepHdr =
    codec === "hevc" && colorMatrix === null && capabilities.canEncodeHdr;

  const plan = {
    codec,
    width,
    height,
    videoBitrateKbps,
    bitrateOrigin,
    maxFps,
    fps,
    trim,
    durationSec,
    videoDurationSec,
    rotation: settings.rotation,
    colorMatrix,
    hdrTransfer: canKeepHdr ? source.hdrTransfer : null,
    audio,
    captureDate: source.captureDate,
    keepLocation: settings.keepLocation,
    limitBytes:
      targetSizeMB === null ? null : Math.round(targetSizeMB * BYTES_PER_MB),
    twoPass: settings.twoPass,
  };
  const estimatedBytes = estimateOutputBytes(plan, audioDurationSec);
  // Not a spread: Configure plans every video on each change, and the copy was most of that time.
  return { plan: Object.assign(plan, { estimatedBytes }), errorCode: null };
}

/** The video bitrate to show: the nominal figure for a target size, unless a cap is lower. */
export function getDisplayedVideoKbps(plan: EncodingPlan): number {
  if (plan.bitrateOrigin !== "targetSize" || plan.limitBytes === null) {
    return plan.videoBitrateKbps;
  }
  return Math.round(
    getNominalVideoKbps(
      plan.limitBytes / BYTES_PER_MB,
      plan.durationSec,
      plan.audio?.bitrateKbps ?? 0,
    ),
  );
}
