import { describe, expect, it } from "vitest";
import { createMetadata, createPlan } from "../../../../dev/fixtures";
import { toTranscodeOptions, toVideoMetadata } from "../nativeRecords";

const REQUEST = {
  jobId: "job",
  sourceUri: "file:///a.mov",
  outputUri: "file:///b.mp4",
};

describe("toTranscodeOptions", () => {
  it("passes every field of the plan in the platform's units", () => {
    const plan = createPlan(
      {
        codec: "hevc",
        bitrateKbps: 1500,
        trimStart: 2,
        trimEnd: 5,
        rotation: 90,
        keepLocation: true,
      },
      { fps: 60, hdrTransfer: "hlg" },
    );

    expect(toTranscodeOptions({ ...REQUEST, plan })).toEqual({
      ...REQUEST,
      codec: "hevc",
      width: 720,
      height: 1280,
      videoBitrate: 1_500_000,
      maxFps: 30,
      fps: 30,
      trim: { startSec: 2, endSec: 5 },
      videoDurationSec: 3,
      rotation: 90,
      color: null,
      hdrTransfer: "hlg",
      audio: { bitrate: 128_000, sampleRateHz: 48_000, channelCount: 2 },
      captureTimeMs: Date.UTC(2026, 5, 1, 12),
      keepLocation: true,
    });
  });

  it("asks for the location's removal when the plan does not keep it", () => {
    const plan = createPlan({ keepLocation: false }, { hasLocation: true });

    expect(toTranscodeOptions({ ...REQUEST, plan }).keepLocation).toBe(false);
  });

  it("rounds a corrected bitrate to an integer", () => {
    const plan = { ...createPlan(), videoBitrateKbps: 1234.5678 };

    expect(toTranscodeOptions({ ...REQUEST, plan }).videoBitrate).toBe(
      1_234_568,
    );
  });

  it("lays the color matrix out by column", () => {
    const plan = {
      ...createPlan(),
      colorMatrix: [
        [1, 2, 3, 4],
        [5, 6, 7, 8],
        [9, 10, 11, 12],
      ],
    };

    expect(toTranscodeOptions({ ...REQUEST, plan }).color.rgbMatrix).toEqual([
      1, 5, 9, 0, 2, 6, 10, 0, 3, 7, 11, 0, 4, 8, 12, 1,
    ]);
  });

  it("expresses the same color change as luma and chroma gains", () => {
    const plan = createPlan({
      brightness: 0.3,
      contrast: 1.2,
      saturation: 0.5,
    });

    expect(toTranscodeOptions({ ...REQUEST, plan }).color).toMatchObject({
      lumaGain: expect.closeTo(1.2),
      lumaOffset: expect.closeTo(0.2),
      chromaGain: expect.closeTo(0.6),
    });
  });
});

describe("toVideoMetadata", () => {
  it("formats the capture time as ISO 8601", () => {
    const { captureDate, ...result } = createMetadata();

    expect(
      toVideoMetadata({ ...result, captureTimeMs: Date.parse(captureDate) }),
    ).toStrictEqual(createMetadata());
  });

  it("turns omitted fields into null", () => {
    expect(toVideoMetadata({ width: 2, height: 2 })).toMatchObject({
      fps: null,
      videoBitrateKbps: null,
      hdrTransfer: null,
      audio: null,
      captureDate: null,
    });
  });
});
