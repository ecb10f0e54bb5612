import {
  SAMPLES,
  TRUNCATED_FILE_NAME,
  type SampleVideo,
} from "../samples/sampleVideos";
import { assertMetadata, assertRejection } from "./assertions";
import type { ContractCase } from "./contractContext";

function createProbeCase(title: string, sample: SampleVideo): ContractCase {
  return {
    title,
    async run({ transcoder, importSample }) {
      const uri = await importSample(sample.fileName);
      assertMetadata(await transcoder.probeVideo(uri), sample.metadata);
    },
  };
}

function createUnreadableCase(title: string, fileName: string): ContractCase {
  return {
    title,
    async run({ transcoder, importSample }) {
      const uri = await importSample(fileName);
      await assertRejection(transcoder.probeVideo(uri), "unreadable_file");
    },
  };
}

export const PROBE_CASES = [
  createProbeCase("Probes a landscape clip with audio", SAMPLES.sunset),
  createProbeCase("Probes the display size of a rotated clip", SAMPLES.beach),
  createProbeCase("Probes the capture date and location", SAMPLES.trail),
  createProbeCase("Probes 60 fps", SAMPLES.night),
  createProbeCase("Probes a clip without audio", SAMPLES.snow),
  createProbeCase("Probes HLG in H.265", SAMPLES.hlg),
  createProbeCase("Probes 5.1 audio", SAMPLES.surround),
  createUnreadableCase(
    "Rejects a photo named .mp4",
    SAMPLES.sunset.thumbnailFileName,
  ),
  createUnreadableCase("Rejects a truncated file", TRUNCATED_FILE_NAME),
];
