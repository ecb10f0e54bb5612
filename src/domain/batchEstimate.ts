import type { EncoderCapabilities, FrameSize } from "../types/media";
import type { EffectiveSettings } from "../types/settings";
import type { VideoItem } from "../types/video";
import { createEncodingPlan, getDisplayedVideoKbps } from "./encodingPlan";
import { isAboveFrameLimit } from "./frameSize";
import { isAlreadySmall } from "./sizeEstimate";

export interface BatchEstimate {
  /** The videos that the settings can compress. The totals cover only these. */
  plannedCount: number;
  sourceBytes: number;
  estimatedBytes: number;
  /** The sum of the target sizes when they set every bitrate; otherwise null. */
  limitBytes: number | null;
  /** Infinity and 0 when no video is planned. */
  minVideoKbps: number;
  maxVideoKbps: number;
  /** The distinct output sizes, in the list's order. */
  frameSizes: FrameSize[];
  alreadySmallCount: number;
  hasSourceAboveTierLimit: boolean;
  targetTooSmallNames: string[];
  /** The smallest target that fits every video in `targetTooSmallNames`. */
  minimumTargetMB: number;
  outsideTrimNames: string[];
}

/** Skips videos without metadata. It runs on every edit, hence the single pass. */
export function estimateBatch(
  videos: readonly Pick<VideoItem, "name" | "metadata">[],
  settings: EffectiveSettings,
  capabilities: EncoderCapabilities,
): BatchEstimate {
  const frameSizesByKey = new Map<string, FrameSize>();
  const estimate: BatchEstimate = {
    plannedCount: 0,
    sourceBytes: 0,
    estimatedBytes: 0,
    limitBytes: 0,
    minVideoKbps: Infinity,
    maxVideoKbps: 0,
    frameSizes: [],
    alreadySmallCount: 0,
    hasSourceAboveTierLimit: false,
    targetTooSmallNames: [],
    minimumTargetMB: 0,
    outsideTrimNames: [],
  };

  for (const { name, metadata } of videos) {
    if (metadata === null) {
      continue;
    }
    const result = createEncodingPlan(metadata, settings, capabilities);
    if (result.errorCode === "outside_trim_range") {
      estimate.outsideTrimNames.push(name);
      continue;
    }
    if (result.errorCode === "target_too_small") {
      estimate.targetTooSmallNames.push(name);
      estimate.minimumTargetMB = Math.max(
        estimate.minimumTargetMB,
        result.minimumTargetMB,
      );
      continue;
    }
    const { plan } = result;
    const { width, height } = plan;
    const videoKbps = getDisplayedVideoKbps(plan);
    estimate.plannedCount += 1;
    estimate.sourceBytes += metadata.sizeBytes;
    estimate.estimatedBytes += plan.estimatedBytes;
    estimate.limitBytes =
      estimate.limitBytes !== null && plan.bitrateOrigin === "targetSize"
        ? estimate.limitBytes + (plan.limitBytes ?? 0)
        : null;
    estimate.minVideoKbps = Math.min(estimate.minVideoKbps, videoKbps);
    estimate.maxVideoKbps = Math.max(estimate.maxVideoKbps, videoKbps);
    estimate.alreadySmallCount += Number(isAlreadySmall(metadata, plan));
    estimate.hasSourceAboveTierLimit ||= isAboveFrameLimit(
      metadata,
      settings.tierFrameLimit,
    );
    frameSizesByKey.set(`${width}x${height}`, { width, height });
  }
  return { ...estimate, frameSizes: [...frameSizesByKey.values()] };
}

/** While one video fits, only the others fail, so the settings can be applied. */
export function isTargetUnreachable(estimate: BatchEstimate): boolean {
  return estimate.plannedCount === 0 && estimate.targetTooSmallNames.length > 0;
}
