import type { VideoMetadata } from "../types/media";

/** An MP4 header stores whole seconds. */
const DATE_TOLERANCE_MS = 1000;

export type MetadataOutcome =
  | "dateKept"
  | "dateLost"
  | "locationKept"
  | "locationRemoved"
  | "hdrKept"
  | "hdrConverted";

function isSameDate(sourceDate: string, outputDate: string | null): boolean {
  return (
    outputDate !== null &&
    Math.abs(Date.parse(sourceDate) - Date.parse(outputDate)) <=
      DATE_TOLERANCE_MS
  );
}

/** Compares two probes. A property that `source` lacks has no outcome. */
export function getMetadataOutcomes(
  source: VideoMetadata,
  output: VideoMetadata,
): MetadataOutcome[] {
  const outcomes: MetadataOutcome[] = [];
  if (source.captureDate !== null) {
    const isKept = isSameDate(source.captureDate, output.captureDate);
    outcomes.push(isKept ? "dateKept" : "dateLost");
  }
  if (source.hasLocation) {
    outcomes.push(output.hasLocation ? "locationKept" : "locationRemoved");
  }
  if (source.hdrTransfer !== null) {
    outcomes.push(output.hdrTransfer === null ? "hdrConverted" : "hdrKept");
  }
  return outcomes;
}
