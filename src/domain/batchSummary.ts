import type { EncoderCapabilities } from "../types/media";
import type { EffectiveSettings } from "../types/settings";
import type { VideoItem } from "../types/video";
import { createEncodingPlan } from "./encodingPlan";
import { getSavedBytes } from "./savings";
import { hasTrim } from "./settingsComparison";
import {
  hasUnsavedOutput,
  isOutdated,
  isOutputLost,
  isPending,
  isResumable,
  isRetryable,
  isSavable,
} from "./videoSelection";

/** Every field is a sum over the videos, so one video's change updates it in constant time. */
export const EMPTY_BATCH_SUMMARY = {
  videoCount: 0,
  loadingCount: 0,
  doneCount: 0,
  failedCount: 0,
  cancelledCount: 0,
  pendingCount: 0,
  outdatedCount: 0,
  retryableCount: 0,
  resumableCount: 0,
  /** Without lost outputs, which "Save all" can only report. */
  savableCount: 0,
  /** Done and unsaved, but left out by "Save all". */
  skippedCount: 0,
  unsavedCount: 0,
  /** In Photos and smaller, so that deleting the original frees space. */
  replaceableCount: 0,
  savedTrimmedCount: 0,
  /** Before and after, for the videos that the current settings can compress. */
  plannedSourceBytes: 0,
  estimatedBytes: 0,
  /** Of the done videos. */
  doneSourceBytes: 0,
  savedBytes: 0,
};

export type BatchSummary = typeof EMPTY_BATCH_SUMMARY;

const SUMMARY_KEYS = Object.keys(EMPTY_BATCH_SUMMARY) as (keyof BatchSummary)[];

function getExpectedOutputBytes(
  video: VideoItem,
  settings: EffectiveSettings,
  capabilities: EncoderCapabilities,
): number | undefined {
  if (video.state === "done" && !isOutdated(video, settings)) {
    return video.output?.metadata.sizeBytes;
  }
  return video.metadata
    ? createEncodingPlan(video.metadata, settings, capabilities).plan
        ?.estimatedBytes
    : undefined;
}

export function summarizeVideo(
  video: VideoItem,
  settings: EffectiveSettings,
  capabilities: EncoderCapabilities,
): BatchSummary {
  const isDone = video.state === "done";
  const { output } = video;
  const isSaved = isDone && output !== null && output.isSaved;
  const savedBytes = isDone ? getSavedBytes(video) : 0;
  const sourceBytes = video.metadata?.sizeBytes ?? 0;
  const outputBytes = getExpectedOutputBytes(video, settings, capabilities);

  return {
    videoCount: 1,
    loadingCount: Number(video.state === "loading"),
    doneCount: Number(isDone),
    failedCount: Number(video.state === "failed"),
    cancelledCount: Number(video.state === "cancelled"),
    pendingCount: Number(isPending(video)),
    outdatedCount: Number(isOutdated(video, settings)),
    retryableCount: Number(isRetryable(video)),
    resumableCount: Number(isResumable(video)),
    savableCount: Number(isSavable(video) && !isOutputLost(video)),
    skippedCount: Number(isDone && !isSaved && !isSavable(video)),
    unsavedCount: Number(hasUnsavedOutput(video)),
    replaceableCount: Number(isSaved && savedBytes > 0),
    savedTrimmedCount: Number(isSaved && hasTrim(output.settings)),
    plannedSourceBytes: outputBytes === undefined ? 0 : sourceBytes,
    estimatedBytes: outputBytes ?? 0,
    doneSourceBytes: isDone ? sourceBytes : 0,
    savedBytes,
  };
}

/** Adds `addend` to `total`, or subtracts it when `sign` is -1. */
export function addSummaries(
  total: BatchSummary,
  addend: BatchSummary,
  sign: 1 | -1,
): BatchSummary {
  const sum = { ...total };
  for (const key of SUMMARY_KEYS) {
    sum[key] += sign * addend[key];
  }
  return sum;
}
