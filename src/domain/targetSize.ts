import { BYTES_PER_MB, getBitrateKbps, getStreamBytes } from "./units";

export const MIN_VIDEO_BITRATE_KBPS = 100;

/** The rest of the limit is for the container and the encoder's inaccuracy. */
export const TARGET_FILL_RATIO = 0.96;

const NOMINAL_KILOBITS_PER_MB = 8192;

/** The figure on screen. It would exceed a decimal limit, so it is never requested. */
export function getNominalVideoKbps(
  targetSizeMB: number,
  durationSec: number,
  audioKbps: number,
): number {
  return (targetSizeMB * NOMINAL_KILOBITS_PER_MB) / durationSec - audioKbps;
}

export function getVideoBudgetKbps(
  targetSizeMB: number,
  durationSec: number,
  audioKbps: number,
): number {
  const budgetBytes = targetSizeMB * BYTES_PER_MB * TARGET_FILL_RATIO;
  return getBitrateKbps(budgetBytes, durationSec) - audioKbps;
}

/** The smallest target that works, rounded up to a tenth of a megabyte. */
export function getMinimumTargetMB(
  durationSec: number,
  audioKbps: number,
): number {
  const minimumBytes =
    getStreamBytes(MIN_VIDEO_BITRATE_KBPS + audioKbps, durationSec) /
    TARGET_FILL_RATIO;
  // The extra byte keeps an exact tenth from failing on a rounding error.
  return Math.ceil(((minimumBytes + 1) / BYTES_PER_MB) * 10) / 10;
}
