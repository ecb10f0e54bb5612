import { EventEmitter } from "node:events";
import { Platform } from "react-native";
import { Video } from "react-native-compressor";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { createMetadata, createPlan } from "../../../../dev/fixtures";
import { createNativeError } from "../../__tests__/createNativeError";
import {
  CACHE_URI,
  fileSystem,
  readFile,
  resetDisk,
  TMP_URI,
} from "../../__tests__/expoFileSystemMock";
import { createDeviceTranscoder } from "../createDeviceTranscoder";

vi.mock("expo-file-system", () => fileSystem);
vi.mock("react-native", () => ({ Platform: {} }));
vi.mock("react-native-compressor", () => ({
  Video: { compress: vi.fn(), cancelCompression: vi.fn() },
}));

const LIBRARY_RESULT_URI = `${TMP_URI}result.mp4`;
// The library reproduces this plan.
const REQUEST = {
  jobId: "job",
  sourceUri: `${CACHE_URI}Slimreel/a/source.mp4`,
  outputUri: `${CACHE_URI}Slimreel/a/1/pass-1.mp4`,
  source: createMetadata(),
  plan: createPlan({ bitrateKbps: 2000 }),
};

const events = new EventEmitter();
const nativeModule = {
  probeVideo: vi.fn(),
  transcodeVideo: vi.fn(),
  cancelTranscode: vi.fn(),
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
const transcoder = createDeviceTranscoder(nativeModule, vi.fn());
const onProgress = vi.fn();
const transcode = (request = REQUEST) =>
  transcoder.transcodeVideo(request, onProgress);

beforeEach(() => {
  vi.resetAllMocks();
  resetDisk({ [REQUEST.sourceUri]: "source", [LIBRARY_RESULT_URI]: "result" });
  Video.compress.mockResolvedValue(LIBRARY_RESULT_URI);
});

describe("on Android", () => {
  beforeEach(() => {
    Platform.OS = "android";
  });

  it("never uses the library", async () => {
    await transcode();

    expect(nativeModule.transcodeVideo).toHaveBeenCalledOnce();
    expect(Video.compress).not.toHaveBeenCalled();
  });

  it("reports only the progress of its own job", async () => {
    const job = transcode();
    events.emit("onProgress", { jobId: "other", fraction: 0.9 });
    events.emit("onProgress", { jobId: "job", fraction: 0.5 });
    await job;

    expect(onProgress).toHaveBeenCalledExactlyOnceWith(0.5);
  });

  it("reports no progress after the job has settled", async () => {
    await transcode();
    events.emit("onProgress", { jobId: "job", fraction: 1 });

    expect(onProgress).not.toHaveBeenCalled();
  });

  it.each([
    ["codec_unavailable", "codec_unavailable"],
    ["ERR_UNEXPECTED", "encoder_failed"],
  ])("rejects the native code %s as %s", async (nativeCode, code) => {
    nativeModule.transcodeVideo.mockRejectedValue(
      createNativeError(nativeCode),
    );

    await expect(transcode()).rejects.toMatchObject({
      name: "CodedError",
      code,
    });
  });

  it("reports an unexpected probe failure as unreadable_file", async () => {
    nativeModule.probeVideo.mockRejectedValue(new Error("Unexpected"));

    await expect(
      transcoder.probeVideo(REQUEST.sourceUri),
    ).rejects.toMatchObject({ code: "unreadable_file" });
  });

  it("cancels a running job", async () => {
    const job = transcode();
    transcoder.cancelTranscode("job");
    await job;

    expect(nativeModule.cancelTranscode).toHaveBeenCalledExactlyOnceWith("job");
  });

  it("ignores a cancel after the job has settled", async () => {
    await transcode();
    transcoder.cancelTranscode("job");

    expect(nativeModule.cancelTranscode).not.toHaveBeenCalled();
  });
});

describe("on iOS", () => {
  beforeEach(() => {
    Platform.OS = "ios";
  });

  it("gives the library the plan's long edge and bitrate", async () => {
    await transcode();

    expect(Video.compress.mock.lastCall[1]).toMatchObject({
      compressionMethod: "manual",
      maxSize: 1280,
      bitrate: 2_000_000,
      stripAudio: false,
    });
  });

  it("makes the library remove the audio when the plan has none", async () => {
    await transcode({ ...REQUEST, plan: createPlan({ removeAudio: true }) });

    expect(Video.compress.mock.lastCall[1].stripAudio).toBe(true);
  });

  it("moves the library's result to the output URI", async () => {
    await transcode();

    expect(readFile(REQUEST.outputUri)).toBe("result");
    expect(readFile(LIBRARY_RESULT_URI)).toBeUndefined();
  });

  it("fails and keeps the source when the library returns the source", async () => {
    Video.compress.mockResolvedValue(REQUEST.sourceUri);

    await expect(transcode()).rejects.toMatchObject({ code: "invalid_output" });
    expect(readFile(REQUEST.sourceUri)).toBe("source");
  });

  it("runs a concurrent job in the native module", async () => {
    await Promise.all([
      transcode(),
      transcode({ ...REQUEST, jobId: "second" }),
    ]);

    expect(nativeModule.transcodeVideo.mock.calls).toMatchObject([
      [{ jobId: "second" }],
    ]);
  });

  it("takes the cause of a library failure from the native module", async () => {
    Video.compress.mockRejectedValue(new Error("Compression Failed"));
    nativeModule.transcodeVideo.mockRejectedValue(
      createNativeError("interrupted"),
    );

    await expect(transcode()).rejects.toMatchObject({ code: "interrupted" });
  });

  it("keeps progress rising when the native module repeats the job", async () => {
    Video.compress.mockImplementation(
      async (_uri, _options, reportProgress) => {
        reportProgress(0.5);
        throw new Error("Compression Failed");
      },
    );
    nativeModule.transcodeVideo.mockImplementation(async () => {
      events.emit("onProgress", { jobId: "job", fraction: 0.5 });
    });

    await transcode();

    expect(onProgress.mock.calls).toEqual([[0.5], [0.75]]);
  });

  it("cancels a running library job", async () => {
    Video.compress.mockImplementation(async (_uri, options) => {
      options.getCancellationId("library-job");
      transcoder.cancelTranscode("job");
      throw new Error("Compression has cancelled");
    });

    await expect(transcode()).rejects.toMatchObject({ code: "cancelled" });
    expect(Video.cancelCompression).toHaveBeenCalledWith("library-job");
  });

  it("does not start a job that was cancelled while the library loaded", async () => {
    const job = transcode();
    transcoder.cancelTranscode("job");

    await expect(job).rejects.toMatchObject({ code: "cancelled" });
    expect(Video.compress).not.toHaveBeenCalled();
  });
});
