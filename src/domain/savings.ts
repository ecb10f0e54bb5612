import type { Stats } from "../types/stats";
import type { VideoItem } from "../types/video";

export const EMPTY_STATS: Stats = {
  totalVideos: 0,
  totalBytesSaved: 0,
  period: 0,
};

/** 0 when there is no output, or when it is not smaller than the source. */
export function getSavedBytes({
  metadata,
  output,
}: Pick<VideoItem, "metadata" | "output">): number {
  return metadata && output
    ? Math.max(0, metadata.sizeBytes - output.metadata.sizeBytes)
    : 0;
}

/** Counts `completedVideo` once: a re-encode replaces the saving of `previousVideo`'s output. */
export function addCompletionToStats(
  stats: Stats,
  previousVideo: VideoItem,
  completedVideo: VideoItem,
): Stats {
  const isAlreadyCounted = previousVideo.output?.statsPeriod === stats.period;
  const countedBytes = isAlreadyCounted ? getSavedBytes(previousVideo) : 0;

  return {
    ...stats,
    totalVideos: stats.totalVideos + (isAlreadyCounted ? 0 : 1),
    totalBytesSaved: Math.max(
      0,
      stats.totalBytesSaved - countedBytes + getSavedBytes(completedVideo),
    ),
  };
}
