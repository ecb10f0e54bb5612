/** Decimal, as iOS and Android show file sizes. */
export const BYTES_PER_MB = 1_000_000;

const BYTES_PER_KILOBIT = 125;

export function getStreamBytes(bitrateKbps: number, durationSec: number) {
  return bitrateKbps * BYTES_PER_KILOBIT * durationSec;
}

export function getBitrateKbps(byteCount: number, durationSec: number) {
  return byteCount / BYTES_PER_KILOBIT / durationSec;
}
