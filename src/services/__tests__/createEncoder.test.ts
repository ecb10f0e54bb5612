import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createPlan } from "../../../dev/fixtures";
import { flushPromises } from "../../../dev/testing/createTestApp";
import { CodedError } from "../../types/errors";
import { OUTPUT_PATH, setUpEncoder, SOURCE_PATH } from "./setUpEncoder";

const followPlan = async () => ({});
const neverFinish = () => new Promise(() => {});

it("leaves one output, named after its source", async () => {
  const { encodeVideo, fileStore } = setUpEncoder(followPlan);
  expect(await encodeVideo()).toMatchObject({
    path: OUTPUT_PATH,
    passCount: 1,
  });
  expect(await fileStore.listFiles()).toEqual([SOURCE_PATH, OUTPUT_PATH]);
});

it("deletes the files that a killed process left under its attempt number", async () => {
  const { encodeVideo, fileStore } = setUpEncoder(followPlan);
  fileStore.writeFile("video-1/1/pass-2.mp4", { content: "", metadata: null });
  await encodeVideo();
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

  it("applies while the output is being validated", async () => {
    const { getFailureCode, encoder, transcoder } = setUpEncoder(followPlan);
    const { probeVideo } = transcoder;
    vi.spyOn(transcoder, "probeVideo").mockImplementation((uri) => {
      encoder.cancel("video-1");
      return probeVideo(uri);
    });
    expect(await getFailureCode()).toBe("cancelled");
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
