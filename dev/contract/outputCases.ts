import type { CompressionSettings } from "../../src/types/settings";
import { SAMPLES, type SampleVideo } from "../samples/sampleVideos";
import {
  assertCondition,
  assertMetadata,
  type ExpectedMetadata,
} from "./assertions";
import type { ContractCase } from "./contractContext";

/** Hardware rate control is loose; the encoder corrects the rest with another pass. */
const BITRATE_TOLERANCE_RATIO = 0.3;

/** Shortens the cases that are not about the picture. */
const SMALL_FRAME = { width: 640, height: 360 };

interface OutputCase extends Omit<ContractCase, "run"> {
  sample: SampleVideo;
  settings?: Partial<CompressionSettings>;
  expected: ExpectedMetadata;
}

const PLAN_FIELD_CASES: OutputCase[] = [
  {
    title: "Encodes H.264 with AAC",
    sample: SAMPLES.sunset,
    expected: {
      videoCodec: "h264",
      width: 1280,
      height: 720,
      durationSec: 10,
      fps: 30,
      audio: { channelCount: 2, sampleRateHz: 48_000, durationSec: 10 },
    },
  },
  {
    title: "Encodes H.265",
    requiredCapability: "canEncodeHevc",
    sample: SAMPLES.trail,
    settings: { codec: "hevc" },
    expected: { videoCodec: "hevc", hdrTransfer: null, durationSec: 3 },
  },
  {
    title: "Scales a rotated clip and keeps it portrait",
    sample: SAMPLES.beach,
    expected: { width: 720, height: 1280 },
  },
  {
    title: "Caps 60 fps at 30",
    sample: SAMPLES.night,
    settings: SMALL_FRAME,
    expected: { fps: 30, videoDurationSec: 2 },
  },
  {
    title: "Caps 60 fps at 24",
    sample: SAMPLES.night,
    settings: { ...SMALL_FRAME, fps: 24 },
    expected: { fps: 24, videoDurationSec: 2 },
  },
  {
    title: "Keeps 60 fps without a cap",
    sample: SAMPLES.night,
    settings: { ...SMALL_FRAME, fps: null },
    expected: { fps: 60 },
  },
  {
    title: "Trims to 2-5 s and rotates by 90 degrees",
    sample: SAMPLES.sunset,
    settings: { trimStart: 2, trimEnd: 5, rotation: 90 },
    expected: {
      width: 720,
      height: 1280,
      videoDurationSec: 3,
      audio: { durationSec: 3 },
    },
  },
  {
    title: "Adds a rotation to the source's own",
    sample: SAMPLES.beach,
    settings: { rotation: 270 },
    expected: { width: 1280, height: 720 },
  },
  {
    title: "Encodes with a color matrix while scaling",
    sample: SAMPLES.snow,
    settings: { ...SMALL_FRAME, brightness: 0.1, saturation: 0 },
    expected: { width: 640, height: 360, durationSec: 3 },
  },
  {
    title: "Tone-maps HLG to SDR",
    sample: SAMPLES.hlg,
    expected: { videoCodec: "h264", hdrTransfer: null },
  },
  {
    title: "Keeps HLG in H.265",
    requiredCapability: "canEncodeHdr",
    sample: SAMPLES.hlg,
    settings: { codec: "hevc" },
    expected: { videoCodec: "hevc", hdrTransfer: "hlg" },
  },
  {
    title: "Removes audio",
    sample: SAMPLES.trail,
    settings: { ...SMALL_FRAME, removeAudio: true },
    expected: { audio: null },
  },
  {
    title: "Adds no audio to a silent clip",
    sample: SAMPLES.snow,
    settings: SMALL_FRAME,
    expected: { audio: null },
  },
  {
    title: "Downmixes 5.1 to stereo",
    sample: SAMPLES.surround,
    expected: { audio: { channelCount: 2, durationSec: 1 } },
  },
  {
    title: "Resamples audio to 22.05 kHz",
    sample: SAMPLES.trail,
    settings: { ...SMALL_FRAME, sampleRateHz: 22_050 },
    expected: { audio: { sampleRateHz: 22_050, durationSec: 3 } },
  },
  {
    title: "Keeps the capture date and removes the location",
    sample: SAMPLES.trail,
    settings: SMALL_FRAME,
    expected: {
      captureDate: SAMPLES.trail.metadata.captureDate,
      hasLocation: false,
    },
  },
  {
    title: "Keeps the location with keepLocation",
    sample: SAMPLES.trail,
    settings: { ...SMALL_FRAME, keepLocation: true },
    expected: { hasLocation: true },
  },
];

function toContractCase({
  sample,
  settings,
  expected,
  ...description
}: OutputCase): ContractCase {
  return {
    ...description,
    async run({ createRequest, transcode }) {
      const output = await transcode(await createRequest(sample, settings));
      assertMetadata(output, expected);
    },
  };
}

function createBitrateCase(bitrateKbps: number): ContractCase {
  return {
    title: `Encodes close to ${bitrateKbps} kbps`,
    async run({ createRequest, transcode }) {
      const request = await createRequest(SAMPLES.sunset, {
        ...SMALL_FRAME,
        bitrateKbps,
      });
      const { videoBitrateKbps } = await transcode(request);
      assertCondition(
        Math.abs((videoBitrateKbps ?? 0) / bitrateKbps - 1) <=
          BITRATE_TOLERANCE_RATIO,
        `videoBitrateKbps is ${videoBitrateKbps}, expected ${bitrateKbps}`,
      );
    },
  };
}

export const OUTPUT_CASES = [
  ...PLAN_FIELD_CASES.map(toContractCase),
  ...[200, 500].map(createBitrateCase),
];
