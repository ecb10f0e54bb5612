import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createFakeFileStore } from "../../../dev/fakes/fakeFileStore";
import { createFakeTranscoder } from "../../../dev/fakes/fakeTranscoder";
import { createPlan, createSettings, createVideo } from "../../../dev/fixtures";
import { flushPromises } from "../../../dev/testing/createTestApp";
import { applyTierLimits } from "../../domain/tierLimits";
import { CodedError } from "../../types/errors";
import { createEncoder } from "../createEncoder";

const SOURCE_PATH = "video-1/source.mov";
const OUTPUT_PATH = "video-1/1/IMG_4021_slim.mp4";

const followPlan = async () => ({});
const neverFinish = () => new Promise(() => {});
/** An encoder that produces `ratios[n]` times the requested bitrate in pass n, then the last ratio. */
function missBitrateBy(...ratios) {
  return async ({ plan }) => ({
    videoBitrateKbps:
      plan.videoBitrateKbps * (ratios.length > 1 ? ratios.shift() : ratios[0]),
  });
}

function setUpEncoder(runScript) {
  const fileStore = createFakeFileStore();
  const transcoder = createFakeTranscoder(fileStore, runScript);
  const encoder = createEncoder({ transcoder, fileStore, logError: vi.fn() });
  const progressEvents = [];
  fileStore.writeFile(SOURCE_PATH, { content: "source", metadata: null });

  const encodeVideo = (settings = {}, video = {}) =>
    encoder.start(
      createVideo({ attempts: 1, ...video }),
      applyTierLimits(createSettings(settings), true),
      (progress) => progressEvents.push(progress),
    );
  const getFailureCode = (...args) =>
    encodeVideo(...args).then(
      () => null,
      (error) => error.code,
    );
  const getRequestedKbps = () =>
    transcoder.requests.map(({ plan }) => plan.videoBitrateKbps);

  return {
    fileStore,
    transcoder,
    encoder,
    progressEvents,
    encodeVideo,
    getFailureCode,
    getRequestedKbps,
  };
}

it("leaves one output, named after its source", async () => {
  const { encodeVideo, fileStore } = setUpEncoder(followPlan);
  expect(await encodeVideo()).toMatchObject({
    path: OUTPUT_PATH,
    passCount: 1,
  });
  expect(await fileStore.listFiles()).toEqual([SOURCE_PATH, OUTPUT_PATH]);
});

it("reports progress that never decreases or exceeds 1", async () => {
  const { encodeVideo, progressEvents } = setUpEncoder(
    async (_request, onProgress) => {
      [0.5, 0.4, 1.2].forEach((fraction) => onProgress(fraction));
      return {};
    },
  );
  await encodeVideo();
  expect(progressEvents.map(({ fraction }) => fraction)).toEqual([0, 0.5, 1]);
});

describe("before encoding", () => {
  it.each([
    ["target_too_small", { targetSizeMB: 1 }, {}],
    ["outside_trim_range", { trimStart: 61 }, {}],
    ["source_missing", {}, { sourcePath: "video-1/other.mov" }],
  ])("fails with %s", async (code, settings, video) => {
    const { getFailureCode, transcoder } = setUpEncoder(followPlan);
    expect(await getFailureCode(settings, video)).toBe(code);
    expect(transcoder.requests).toEqual([]);
  });

  it.each([
    [-1, "not_enough_storage"],
    [0, null],
  ])(
    "needs the estimate plus 100 MB (%i bytes more: %s)",
    async (extraBytes, code) => {
      const { getFailureCode, fileStore } = setUpEncoder(followPlan);
      fileStore.capacity.freeBytes =
        createPlan().estimatedBytes + 100e6 + extraBytes;
      expect(await getFailureCode()).toBe(code);
    },
  );

  it("counts a running job's estimate as used storage", async () => {
    const { getFailureCode, encoder, fileStore } = setUpEncoder(neverFinish);
    fileStore.capacity.freeBytes = createPlan().estimatedBytes * 1.5 + 100e6;
    const firstJob = getFailureCode();
    expect(await getFailureCode({}, { id: "video-2" })).toBe(
      "not_enough_storage",
    );
    encoder.cancel("video-1");
    await firstJob;
  });
});

describe("a target size", () => {
  it("corrects an oversized first pass to 96% of the limit", async () => {
    const { encodeVideo } = setUpEncoder(missBitrateBy(1.25));
    const { metadata, passCount } = await encodeVideo({ targetSizeMB: 10 });
    expect(passCount).toBe(2);
    expect(metadata.sizeBytes / 10e6).toBeCloseTo(0.96, 2);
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
      missBitrateBy(ratio),
    );
    await encodeVideo(settings);
    expect(getRequestedKbps()).toEqual(expectedKbps);
  });

  it("keeps the first output when the second breaks the limit", async () => {
    const { encodeVideo } = setUpEncoder(missBitrateBy(0.5, 1));
    const { metadata } = await encodeVideo({ targetSizeMB: 10, twoPass: true });
    expect(metadata.videoBitrateKbps).toBe(576);
  });

  it("deletes the first pass's file", async () => {
    const { encodeVideo, fileStore } = setUpEncoder(missBitrateBy(1.25));
    await encodeVideo({ twoPass: true });
    expect(await fileStore.listFiles()).toEqual([SOURCE_PATH, OUTPUT_PATH]);
  });
});

it.each([
  [
    "an unreadable file of 28 bytes or without video",
    "invalid_output",
    async () => null,
  ],
  ["a missing audio track", "invalid_output", async () => ({ audio: null })],
  [
    "half the duration",
    "invalid_output",
    async () => ({ durationSec: 30, videoDurationSec: 30 }),
  ],
  [
    "a full disk",
    "not_enough_storage",
    () => Promise.reject(new CodedError("not_enough_storage", "ENOSPC")),
  ],
])(
  "fails on %s with %s, and leaves only the source",
  async (_title, code, runScript) => {
    const { getFailureCode, fileStore } = setUpEncoder(runScript);
    expect(await getFailureCode()).toBe(code);
    expect(await fileStore.listFiles()).toEqual([SOURCE_PATH]);
  },
);

describe("cancel", () => {
  it("stops the transcoder and leaves only the source", async () => {
    const { getFailureCode, encoder, fileStore } = setUpEncoder(neverFinish);
    const failureCode = getFailureCode();
    await flushPromises();
    encoder.cancel("video-1");
    expect(await failureCode).toBe("cancelled");
    expect(await fileStore.listFiles()).toEqual([SOURCE_PATH]);
  });

  it("prevents a transcode that has not started", async () => {
    const { getFailureCode, encoder, transcoder } = setUpEncoder(followPlan);
    const failureCode = getFailureCode();
    encoder.cancel("video-1");
    expect(await failureCode).toBe("cancelled");
    expect(transcoder.requests).toEqual([]);
  });
});

describe("stall detection", () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it("cancels and fails a job without progress for 60 s", async () => {
    const { getFailureCode, transcoder } = setUpEncoder(neverFinish);
    const failureCode = getFailureCode();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(await failureCode).toBe("encoder_stalled");
    expect(transcoder.cancelledJobIds).toHaveLength(1);
  });

  it("fails a job that keeps reporting 100%", async () => {
    const { getFailureCode } = setUpEncoder((_request, onProgress) => {
      setInterval(() => onProgress(1), 500);
      return neverFinish();
    });
    const failureCode = getFailureCode();
    await vi.advanceTimersByTimeAsync(61_000);
    expect(await failureCode).toBe("encoder_stalled");
  });

  it("lets a slow job finish while it advances", async () => {
    const { getFailureCode } = setUpEncoder(async (_request, onProgress) => {
      for (const fraction of [0.1, 0.2, 0.3]) {
        await new Promise((resolve) => setTimeout(resolve, 50_000));
        onProgress(fraction);
      }
      return {};
    });
    const failureCode = getFailureCode();
    await vi.advanceTimersByTimeAsync(150_000);
    expect(await failureCode).toBeNull();
  });

  it("ignores time in which the process was suspended", async () => {
    const { getFailureCode } = setUpEncoder(
      () => new Promise((resolve) => setTimeout(resolve, 5000, {})),
    );
    const failureCode = getFailureCode();
    await vi.advanceTimersByTimeAsync(1000);
    vi.setSystemTime(Date.now() + 3_600_000);
    await vi.advanceTimersByTimeAsync(4000);
    expect(await failureCode).toBeNull();
  });
});
