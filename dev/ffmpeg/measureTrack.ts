import { getBitrateKbps } from "../../src/domain/units";
import type { ProbedPacket, ProbedStream, ProbeReport } from "./probeReport";

interface TrackMeasurement {
  /** From the start of the file's earliest track. */
  endSec: number;
  packetsPerSec: number | null;
  bitrateKbps: number | null;
}

function findLastPacket(packets: ProbedPacket[]) {
  return packets.reduce<ProbedPacket | null>(
    (last, packet) => (last && last.timeSec > packet.timeSec ? last : packet),
    null,
  );
}

function measureFromIndex(
  stream: ProbedStream,
  lastPacket: ProbedPacket | null,
): TrackMeasurement {
  const { start_time: startSec = 0, duration: indexedSec = 0 } = stream;
  // ffprobe sums decoding times, which end early when reordered frames are far apart.
  const durationSec = Math.max(
    indexedSec,
    (lastPacket?.timeSec ?? 0) - startSec,
  );
  const toAverage = (rate: number | undefined) =>
    rate && indexedSec ? (rate * indexedSec) / durationSec : null;
  return {
    endSec: startSec + durationSec,
    packetsPerSec: toAverage(stream.avg_frame_rate),
    bitrateKbps: toAverage(stream.bit_rate && stream.bit_rate / 1000),
  };
}

function measureFromPackets(
  { start_time: startSec = 0 }: ProbedStream,
  packets: ProbedPacket[],
): TrackMeasurement {
  const lastPacket = findLastPacket(packets);
  const endSec = lastPacket ? lastPacket.timeSec + lastPacket.durationSec : 0;
  const durationSec = endSec - startSec;
  const byteCount = packets.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return {
    endSec,
    packetsPerSec: packets.length / durationSec,
    bitrateKbps: getBitrateKbps(byteCount, durationSec),
  };
}

/** With `hasIndex`, `report` lists only the last packets; otherwise all of them. */
export function measureTrack(
  report: ProbeReport,
  stream: ProbedStream,
  hasIndex: boolean,
): TrackMeasurement {
  const packets = report.packets.filter(
    ({ streamIndex }) => streamIndex === stream.index,
  );
  const track = hasIndex
    ? measureFromIndex(stream, findLastPacket(packets))
    : measureFromPackets(stream, packets);
  return { ...track, endSec: track.endSec - report.format.start_time };
}
