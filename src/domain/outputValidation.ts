import type { EncodingPlan, VideoMetadata } from "../types/media";

/** Hardware encoders align each edge to as many as 16 pixels. */
export const EDGE_TOLERANCE_PIXELS = 16;
/** Covers AAC priming, edit lists and a trim that falls between frames. */
const MIN_DURATION_TOLERANCE_SEC = 0.3;
const DURATION_TOLERANCE_RATIO = 0.02;
const DURATION_TOLERANCE_FRAMES = 2;

function isDurationClose(actualSec: number, expectedSec: number, fps: number) {
  const toleranceSec = Math.max(
    MIN_DURATION_TOLERANCE_SEC,
    DURATION_TOLERANCE_RATIO * expectedSec,
    DURATION_TOLERANCE_FRAMES / fps,
  );
  return Math.abs(actualSec - expectedSec) <= toleranceSec;
}

/** Describes the first difference between an output and its plan, or returns null. */
export function findOutputMismatch(
  plan: EncodingPlan,
  output: VideoMetadata,
): string | null {
  if (output.videoCodec !== plan.codec) {
    return `videoCodec is ${output.videoCodec}, expected ${plan.codec}`;
  }
  if ((output.audio === null) !== (plan.audio === null)) {
    return `audio track is ${plan.audio ? "missing" : "present but not planned"}`;
  }
  for (const edge of ["width", "height"] as const) {
    if (Math.abs(output[edge] - plan[edge]) >= EDGE_TOLERANCE_PIXELS) {
      return `${edge} is ${output[edge]}, expected ${plan[edge]}`;
    }
  }
  for (const duration of ["durationSec", "videoDurationSec"] as const) {
    if (!isDurationClose(output[duration], plan[duration], plan.fps)) {
      return `${duration} is ${output[duration]}, expected ${plan[duration]}`;
    }
  }
  if (output.hasLocation && !plan.keepLocation) {
    return "hasLocation is true although keepLocation is false";
  }
  return null;
}

export function isWithinLimit(plan: EncodingPlan, output: VideoMetadata) {
  return output.sizeBytes <= (plan.limitBytes ?? Infinity);
}
