import type { BatchSummary } from "./batchSummary";

export interface BatchSizes {
  beforeBytes: number;
  afterBytes: number;
  /** 0 to 1; 0 when the batch does not shrink. */
  savedFraction: number;
  isEstimate: boolean;
}

function createSizes(
  beforeBytes: number,
  afterBytes: number,
  isEstimate: boolean,
): BatchSizes | null {
  if (beforeBytes === 0) {
    return null;
  }
  const savedFraction = Math.max(0, 1 - afterBytes / beforeBytes);
  return { beforeBytes, afterBytes, savedFraction, isEstimate };
}

/** Of the done videos, or null without any. An output that is not smaller counts as its source. */
export function getDoneSizes(summary: BatchSummary): BatchSizes | null {
  const { doneSourceBytes, savedBytes } = summary;
  return createSizes(doneSourceBytes, doneSourceBytes - savedBytes, false);
}

/** An estimate while any video is left to compress; null when no video has a plan. */
export function getBatchSizes(summary: BatchSummary): BatchSizes | null {
  return summary.pendingCount + summary.outdatedCount > 0
    ? createSizes(summary.plannedSourceBytes, summary.estimatedBytes, true)
    : getDoneSizes(summary);
}
