/** A longer gap between progress events is a suspension, not work. */
const MAX_SAMPLE_GAP_SEC = 5;
const MIN_ELAPSED_SEC = 1;
const MIN_FRACTION = 0.002;
/** The time over which the shown value approaches a changed estimate. */
const SMOOTHING_SEC = 3;

export interface TimeEstimate {
  sampleTimeMs: number;
  elapsedSec: number;
  etaSec: number | null;
}

export function startTimeEstimate(nowMs: number): TimeEstimate {
  return { sampleTimeMs: nowMs, elapsedSec: 0, etaSec: null };
}

/** Counts down from the previous value, and drifts toward what the average speed implies. */
export function updateTimeEstimate(
  previous: TimeEstimate,
  fraction: number,
  nowMs: number,
): TimeEstimate {
  const stepSec = Math.min(
    MAX_SAMPLE_GAP_SEC,
    Math.max(0, nowMs - previous.sampleTimeMs) / 1000,
  );
  const elapsedSec = previous.elapsedSec + stepSec;
  if (elapsedSec < MIN_ELAPSED_SEC || fraction < MIN_FRACTION) {
    return { sampleTimeMs: nowMs, elapsedSec, etaSec: null };
  }
  const measuredSec = (elapsedSec * (1 - fraction)) / fraction;
  const countdownSec =
    previous.etaSec === null ? measuredSec : previous.etaSec - stepSec;
  const weight = Math.min(1, stepSec / SMOOTHING_SEC);
  const etaSec = countdownSec + weight * (measuredSec - countdownSec);

  return { sampleTimeMs: nowMs, elapsedSec, etaSec: Math.max(0, etaSec) };
}
