import type { EncodingPlan, VideoMetadata } from "../types/media";
import { clampNumber } from "../utils/numbers";
import { isWithinLimit } from "./outputValidation";
import { TARGET_FILL_RATIO } from "./targetSize";
import { getStreamBytes } from "./units";

const MAX_PASS_COUNT = 3;
const UNDERSIZED_RATIO = 0.9;
/** A still scene stays small at any bitrate, so the correction needs a bound. */
const MAX_CORRECTION_RATIO = 2;
const MIN_CORRECTED_KBPS = 10;

export interface CompletedPass {
  passNumber: number;
  requestedKbps: number;
  metadata: VideoMetadata;
}

function correctBitrate(
  plan: EncodingPlan,
  { requestedKbps, metadata }: CompletedPass,
  expectedBytes: number,
): number {
  const videoBytes =
    metadata.videoBitrateKbps === null
      ? metadata.sizeBytes -
        getStreamBytes(plan.audio?.bitrateKbps ?? 0, plan.durationSec)
      : getStreamBytes(metadata.videoBitrateKbps, metadata.videoDurationSec);
  const nonVideoBytes = Math.max(0, metadata.sizeBytes - videoBytes);
  const ratio = (expectedBytes - nonVideoBytes) / Math.max(1, videoBytes);

  return Math.floor(
    clampNumber(
      requestedKbps * ratio,
      MIN_CORRECTED_KBPS,
      requestedKbps * MAX_CORRECTION_RATIO,
    ),
  );
}

/** The video bitrate for another pass, or null when `pass` is the last one. */
export function getNextPassKbps(
  plan: EncodingPlan,
  pass: CompletedPass,
): number | null {
  const budgetBytes = (plan.limitBytes ?? Infinity) * TARGET_FILL_RATIO;
  if (!isWithinLimit(plan, pass.metadata)) {
    return pass.passNumber < MAX_PASS_COUNT
      ? correctBitrate(plan, pass, budgetBytes)
      : null;
  }
  if (!plan.twoPass || pass.passNumber > 1) {
    return null;
  }
  const sizeRatio = pass.metadata.sizeBytes / plan.estimatedBytes;
  const isBitrateChosenByUser =
    plan.bitrateOrigin === "typed" || plan.bitrateOrigin === "targetSize";
  const needsCorrection =
    sizeRatio > 1 || (isBitrateChosenByUser && sizeRatio < UNDERSIZED_RATIO);

  return needsCorrection
    ? correctBitrate(plan, pass, Math.min(plan.estimatedBytes, budgetBytes))
    : null;
}
