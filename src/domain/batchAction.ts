import type { Batch } from "../types/video";
import type { BatchSummary } from "./batchSummary";

export type BatchAction =
  "cancelAll" | "resume" | "compress" | "compressAgain" | "results";

/** False before the first run, although an unreadable import already counts as failed. */
export function hasBatchResults(
  batchState: Batch["state"],
  { doneCount, failedCount, cancelledCount }: BatchSummary,
): boolean {
  return batchState !== "idle" && doneCount + failedCount + cancelledCount > 0;
}

/** The action of Home's main button; null when no action applies. */
export function getBatchAction(
  batchState: Batch["state"],
  summary: BatchSummary,
): BatchAction | null {
  if (batchState === "running") {
    return "cancelAll";
  }
  if (batchState === "interrupted" && summary.resumableCount > 0) {
    return "resume";
  }
  if (summary.pendingCount > 0) {
    return "compress";
  }
  if (summary.outdatedCount > 0) {
    return "compressAgain";
  }
  return hasBatchResults(batchState, summary) ? "results" : null;
}
