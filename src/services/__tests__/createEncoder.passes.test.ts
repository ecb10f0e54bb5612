import { describe, expect, it } from "vitest";
import { OUTPUT_PATH, setUpEncoder, SOURCE_PATH } from "./setUpEncoder";

/** An encoder that produces `ratios[n]` times the requested bitrate in pass n, then the last ratio. */
function scaleBitrateBy(...ratios) {
  return async ({ plan }) => ({
    videoBitrateKbps:
      plan.videoBitrateKbps * (ratios.length > 1 ? ratios.shift() : ratios[0]),
  });
}

describe("a target size", () => {
  it("corrects an oversized first pass to 96% of the limit", async () => {
    const { encodeVideo } = setUpEncoder(scaleBitrateBy(1.25));
    const { metadata, passCount } = await encodeVideo({ targetSizeMB: 10 });
    expect(passCount).toBe(2);
    expect(metadata.sizeBytes / 10e6).toBeCloseTo(0.96, 2);
  });

  it("deletes the file of an oversized pass", async () => {
    const { encodeVideo, fileStore } = setUpEncoder(scaleBitrateBy(1.25));
    await encodeVideo({ targetSizeMB: 10 });
    expect(await fileStore.listFiles()).toEqual([SOURCE_PATH, OUTPUT_PATH]);
  });

  it("fails after 3 passes when the encoder has a bitrate floor", async () => {
    const { getFailureCode, transcoder } = setUpEncoder(async () => ({
      videoBitrateKbps: 2000,
    }));
    expect(await getFailureCode({ targetSizeMB: 10 })).toBe(
      "target_size_exceeded",
    );
    expect(transcoder.requests).toHaveLength(3);
  });

  it("accepts an output of exactly the limit", async () => {
    const { encodeVideo } = setUpEncoder(async () => ({ sizeBytes: 10e6 }));
    expect((await encodeVideo({ targetSizeMB: 10 })).passCount).toBe(1);
  });

  it("rejects an output one byte over the limit", async () => {
    const { getFailureCode } = setUpEncoder(async () => ({
      sizeBytes: 10e6 + 1,
    }));
    expect(await getFailureCode({ targetSizeMB: 10 })).toBe(
      "target_size_exceeded",
    );
  });
});

describe("two-pass", () => {
  it.each([
    [
      "is not used when off",
      { bitrateKbps: 2000, twoPass: false },
      1.25,
      [2000],
    ],
    [
      "lowers an oversized output",
      { bitrateKbps: 2000, twoPass: true },
      1.25,
      [2000, 1606],
    ],
    [
      "raises an undersized typed bitrate",
      { bitrateKbps: 2000, twoPass: true },
      0.8,
      [2000, 2509],
    ],
    [
      "at most doubles the bitrate",
      { bitrateKbps: 2000, twoPass: true },
      0.1,
      [2000, 4000],
    ],
    ["keeps an undersized automatic bitrate", { twoPass: true }, 0.8, [2200]],
    [
      "keeps an output close to the plan",
      { bitrateKbps: 2000, twoPass: true },
      0.95,
      [2000],
    ],
  ])("%s", async (_title, settings, ratio, expectedKbps) => {
    const { encodeVideo, getRequestedKbps } = setUpEncoder(
      scaleBitrateBy(ratio),
    );
    await encodeVideo(settings);
    expect(getRequestedKbps()).toEqual(expectedKbps);
  });

  it("keeps the first output when the second breaks the limit", async () => {
    const { encodeVideo } = setUpEncoder(scaleBitrateBy(0.5, 1));
    const { metadata } = await encodeVideo({ targetSizeMB: 10, twoPass: true });
    expect(metadata.videoBitrateKbps).toBe(576);
  });

  it("deletes the first pass's file", async () => {
    const { encodeVideo, fileStore } = setUpEncoder(scaleBitrateBy(1.25));
    await encodeVideo({ twoPass: true });
    expect(await fileStore.listFiles()).toEqual([SOURCE_PATH, OUTPUT_PATH]);
  });
});
