import type { VideoMetadata } from "../../src/types/media";

/** A file in dev/public/samples/, written by `npm run samples`. */
export interface SampleVideo {
  /** The name to show, as a picker would report it. */
  name: string;
  fileName: string;
  thumbnailFileName: string;
  /** What a probe of the file reports, except for its size and bitrate. */
  metadata: Omit<VideoMetadata, "sizeBytes" | "videoBitrateKbps">;
}

interface SampleOptions extends Partial<SampleVideo["metadata"]> {
  width: number;
  height: number;
  durationSec: number;
}

function defineSample(
  baseName: string,
  name: string,
  options: SampleOptions,
): SampleVideo {
  const { durationSec } = options;
  return {
    name,
    fileName: `${baseName}.mp4`,
    thumbnailFileName: `${baseName}.jpg`,
    metadata: {
      videoDurationSec: durationSec,
      fps: 30,
      videoCodec: "h264",
      hdrTransfer: null,
      audio: { channelCount: 2, sampleRateHz: 48000, durationSec },
      captureDate: null,
      hasLocation: false,
      ...options,
    },
  };
}

export const SAMPLES = {
  sunset: defineSample("sunset", "IMG_4021.mp4", {
    width: 1280,
    height: 720,
    durationSec: 10,
  }),
  trail: defineSample("trail", "Mountain trail.mp4", {
    width: 1280,
    height: 720,
    durationSec: 3,
    captureDate: "2025-06-14T09:30:00.000Z",
    hasLocation: true,
  }),
  /** Stored as 1920x1080 with a rotation of 90 degrees. */
  beach: defineSample("beach", "IMG_4107.mp4", {
    width: 1080,
    height: 1920,
    durationSec: 2,
  }),
  night: defineSample("night", "Night sky.mp4", {
    width: 720,
    height: 1280,
    durationSec: 2,
    fps: 60,
  }),
  snow: defineSample("snow", "First snow.mp4", {
    width: 1280,
    height: 720,
    durationSec: 3,
    audio: null,
  }),
  hlg: defineSample("hlg", "HLG.mp4", {
    width: 640,
    height: 360,
    durationSec: 1,
    videoCodec: "hevc",
    hdrTransfer: "hlg",
    audio: null,
  }),
  surround: defineSample("surround", "Surround.mp4", {
    width: 640,
    height: 360,
    durationSec: 1,
    audio: { channelCount: 6, sampleRateHz: 48000, durationSec: 1 },
  }),
};

/** A fast-start MP4 whose index is intact and whose media data is cut short. */
export const TRUNCATED_FILE_NAME = "truncated.mp4";

/** The H.264 clips that a browser can decode. The other two exist for the transcoder contract. */
export const SAMPLE_VIDEOS = [
  SAMPLES.sunset,
  SAMPLES.trail,
  SAMPLES.beach,
  SAMPLES.night,
  SAMPLES.snow,
];
