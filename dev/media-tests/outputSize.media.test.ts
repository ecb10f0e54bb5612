import { describe, expect, it } from "vitest";
import { isAlreadySmall } from "../../src/domain/sizeEstimate";
import { createFfmpegTranscoder } from "../ffmpeg/createFfmpegTranscoder";
import { createPlan } from "../fixtures";
import {
  generateVideo,
  NOISE_FILTER,
  TONE_SOURCE,
} from "./support/generateVideo";
import { compressVideo, launchMediaApp } from "./support/launchMediaApp";

function generateNoisyVideo(options) {
  return generateVideo({
    durationSec: 3,
    filters: ["noise=alls=25:allf=t"],
    ...options,
  });
}

/** An encoder whose rate control is off, as hardware encoders' often is. */
function createInaccurateTranscoder(getActualKbps) {
  const ffmpeg = createFfmpegTranscoder();
  return {
    ...ffmpeg,
    transcodeVideo(request, onProgress) {
      const videoBitrateKbps = getActualKbps(request.plan.videoBitrateKbps);
      return ffmpeg.transcodeVideo(
        { ...request, plan: { ...request.plan, videoBitrateKbps } },
        onProgress,
      );
    },
  };
}

function getBitrateError({ video }, expectedKbps) {
  return Math.abs(video.bit_rate / 1000 / expectedKbps - 1);
}

describe("bitrate", () => {
  it.for([
    ["h264", 2],
    ["h264", 20],
    ["hevc", 2],
    ["hevc", 20],
  ])(
    "is within 10 percent of the typed one in %s over %i s",
    async ([codec, durationSec]) => {
      const sourcePath = await generateNoisyVideo({
        size: "160x90",
        durationSec,
      });

      const output = await compressVideo(sourcePath, {
        codec,
        bitrateKbps: 300,
      });

      expect(getBitrateError(output, 300)).toBeLessThan(0.1);
    },
  );

  it.for(["h264", "hevc"])(
    "is kept in %s when frames are dropped",
    async (codec) => {
      const sourcePath = await generateNoisyVideo({ size: "160x90", fps: 120 });

      const output = await compressVideo(sourcePath, {
        codec,
        bitrateKbps: 300,
      });

      expect(getBitrateError(output, 300)).toBeLessThan(0.1);
    },
  );

  it("rises with the quality level", async () => {
    const sourcePath = await generateNoisyVideo();

    const low = await compressVideo(sourcePath, { qualityLevel: "low" });
    const standard = await compressVideo(sourcePath, {
      qualityLevel: "standard",
    });
    const high = await compressVideo(sourcePath, { qualityLevel: "high" });

    expect(standard.sizeBytes).toBeGreaterThan(low.sizeBytes * 1.3);
    expect(high.sizeBytes).toBeGreaterThan(standard.sizeBytes * 1.3);
  });

  it("is corrected by two-pass after an overshoot", async () => {
    const transcoder = createInaccurateTranscoder((kbps) => kbps * 1.5);

    const output = await compressVideo(
      await generateNoisyVideo(),
      { bitrateKbps: 500, twoPass: true },
      { transcoder },
    );

    expect(output.item.output.passCount).toBe(2);
    expect(getBitrateError(output, 500)).toBeLessThan(0.1);
  });

  it("stays below that of an already small source", async () => {
    const sourcePath = await generateVideo({
      size: "1280x720",
      durationSec: 5,
      filters: ["scroll=horizontal=0.01"],
      outputArguments: ["-b:v", "300k"],
    });

    const { item, video } = await compressVideo(sourcePath);

    expect(isAlreadySmall(item.metadata, createPlan({}, item.metadata))).toBe(
      true,
    );
    expect(video.bit_rate / 1000).toBeLessThan(item.metadata.videoBitrateKbps);
  });
});

describe("target size", () => {
  it.for(["h264", "hevc"])("holds for 1080x1920 noise in %s", async (codec) => {
    const sourcePath = await generateVideo({
      size: "1080x1920",
      durationSec: 0.5,
      filters: [NOISE_FILTER],
      audioSources: [TONE_SOURCE],
    });

    const output = await compressVideo(sourcePath, {
      codec,
      targetSizeMB: 0.1,
    });

    expect(output.sizeBytes).toBeLessThanOrEqual(100_000);
  });

  it("is mostly used", async () => {
    const sourcePath = await generateNoisyVideo({
      audioSources: [TONE_SOURCE],
    });

    const output = await compressVideo(sourcePath, { targetSizeMB: 0.2 });

    expect(output.sizeBytes).toBeGreaterThan(180_000);
  });

  it("holds after a correction pass", async () => {
    const transcoder = createInaccurateTranscoder((kbps) => kbps * 1.5);

    const output = await compressVideo(
      await generateNoisyVideo(),
      { targetSizeMB: 0.2 },
      { transcoder },
    );

    expect(output.item.output.passCount).toBe(2);
    expect(output.sizeBytes).toBeLessThanOrEqual(200_000);
  });

  it("fails, with no file, when the encoder has a bitrate floor", async () => {
    const transcoder = createInaccurateTranscoder((kbps) =>
      Math.max(kbps, 1000),
    );
    const app = await launchMediaApp({ transcoder });

    const [video] = await app.compressFiles([await generateNoisyVideo()], {
      targetSizeMB: 0.1,
    });

    expect(video.errorCode).toBe("target_size_exceeded");
    expect(await app.services.fileStore.listFiles()).toEqual([
      video.sourcePath,
    ]);
  });

  describe("for a long clip", () => {
    const generateLongVideo = () =>
      generateVideo({ size: "640x360", fps: 5, durationSec: 60 });

    it.for([
      [true, 240],
      [false, 360],
    ])(
      "with allowDownscale %s is met at %ip",
      async ([allowDownscale, expectedHeight]) => {
        const output = await compressVideo(await generateLongVideo(), {
          targetSizeMB: 0.85,
          allowDownscale,
        });

        expect(output.video.height).toBe(expectedHeight);
        expect(output.sizeBytes).toBeLessThanOrEqual(850_000);
      },
    );

    it("is refused when it is too small", async () => {
      const app = await launchMediaApp();

      const [video] = await app.compressFiles([await generateLongVideo()], {
        targetSizeMB: 0.1,
      });

      expect(video.errorCode).toBe("target_too_small");
    });
  });
});
