import { describe, expect, it } from "vitest";
import {
  createVideoNames,
  flushPromises,
  launchTestApp,
} from "../../../dev/testing/createTestApp";

async function startRun(videoCount, options = { isPro: true }) {
  const app = await launchTestApp(options);
  await app.importVideos(createVideoNames(videoCount));
  await app.startBatch();
  return app;
}

async function failJob(app, name, code) {
  app.services.encoder.getJob(name).fail(code);
  await flushPromises();
}

const getActiveCount = (app) => app.services.encoder.getActiveJobs().length;
const getBatchState = (app) => app.stores.batch.getState().batch.state;
const getStartedNames = (app) =>
  app.services.encoder.startedJobs.map(({ name }) => name);

describe("concurrency", () => {
  it("is 1 without Pro", async () => {
    expect(getActiveCount(await startRun(5, { isPro: false }))).toBe(1);
  });

  it("is 4 with Pro", async () => {
    expect(getActiveCount(await startRun(6))).toBe(4);
  });

  it("falls to 3 in low-power mode as jobs finish", async () => {
    const app = await startRun(8);
    app.services.device.setLowPowerMode(true);
    await failJob(app, "clip-1.mp4", "encoder_failed");
    expect(getActiveCount(app)).toBe(3);
  });

  it("rises at once when Pro is bought during a run", async () => {
    const app = await startRun(5, { isPro: false });
    app.services.billing.grant();
    expect(getActiveCount(app)).toBe(4);
  });

  it("falls, without failing the video, when the device refuses a codec session", async () => {
    const app = await startRun(4);
    await failJob(app, "clip-4.mp4", "codec_unavailable");
    expect(app.getStates()).toEqual([
      "compressing",
      "compressing",
      "compressing",
      "queued",
    ]);
  });

  it("returns to the tier's limit in the run after a refusal", async () => {
    const app = await startRun(4);
    await failJob(app, "clip-4.mp4", "codec_unavailable");
    await app.completeAllJobs();
    app.applySettings({ codec: "hevc" });
    await app.startBatch();
    expect(getActiveCount(app)).toBe(4);
  });

  it("fails a video that is refused a codec session while running alone", async () => {
    const app = await startRun(1);
    await failJob(app, "clip-1.mp4", "codec_unavailable");
    expect(app.getVideo("clip-1.mp4").errorCode).toBe("encoder_failed");
  });
});

describe("Compress", () => {
  it("gives every video the batch's settings", async () => {
    const app = await launchTestApp();
    await app.importVideos(createVideoNames(3));
    app.applySettings({ audioKbps: 192 });
    await app.startBatch();
    await app.completeAllJobs();
    expect(
      app.services.encoder.startedJobs.map(
        ({ settings }) => settings.audioKbps,
      ),
    ).toEqual([192, 192, 192]);
  });

  it("waits for videos that are still loading", async () => {
    const app = await launchTestApp();
    app.services.mediaProbe.holdProbes();
    await app.importVideos(["a.mp4"]);
    await app.startBatch();
    app.services.mediaProbe.releaseProbes();
    await app.completeAllJobs();
    expect(app.getStates()).toEqual(["done"]);
  });

  it("leaves videos added during the run ready", async () => {
    const app = await startRun(1);
    await app.importVideos(["late.mp4"]);
    await app.completeAllJobs();
    expect(app.getStates()).toEqual(["done", "ready"]);
  });

  it("continues after a failure", async () => {
    const app = await startRun(2, { isPro: false });
    await failJob(app, "clip-1.mp4", "encoder_stalled");
    await app.completeAllJobs();
    expect(app.getStates()).toEqual(["failed", "done"]);
  });

  it("requests Results when the run ends", async () => {
    const app = await startRun(1);
    await app.completeAllJobs();
    expect(app.stores.batch.getState().resultsRequest).toBe("runEnded");
  });

  it("does not repeat a video that is done with the same settings", async () => {
    const app = await startRun(1);
    await app.completeAllJobs();
    await app.startBatch();
    expect(getStartedNames(app)).toHaveLength(1);
  });

  it("blocks changes to the settings", async () => {
    const app = await startRun(1);
    app.applySettings({ codec: "hevc" });
    expect(app.stores.batch.getState().batch.settings.codec).toBe("h264");
  });

  it("takes 5 videos of a longer list once Pro is revoked", async () => {
    const app = await launchTestApp({ isPro: true });
    await app.importVideos(createVideoNames(7));
    app.services.billing.revoke();
    await app.startBatch();
    await app.completeAllJobs();
    expect(app.getStates()).toEqual([
      ...Array(5).fill("done"),
      "ready",
      "ready",
    ]);
  });

  it("drops Pro fields from queued videos once Pro is revoked", async () => {
    const app = await launchTestApp({ isPro: true });
    await app.importVideos(createVideoNames(5));
    app.applySettings({ rotation: 90 });
    await app.startBatch();
    app.services.billing.revoke();
    await app.completeAllJobs();
    expect(app.getVideo("clip-5.mp4").output.settings.rotation).toBe(0);
  });
});

describe("cancel", () => {
  it("frees the slot of one video for the next", async () => {
    const app = await startRun(2, { isPro: false });
    app.runtime.queue.cancelVideo(app.getVideo("clip-1.mp4").id);
    await flushPromises();
    expect(app.getStates()).toEqual(["cancelled", "compressing"]);
  });

  it("keeps a queued video from starting", async () => {
    const app = await startRun(2, { isPro: false });
    app.runtime.queue.cancelVideo(app.getVideo("clip-2.mp4").id);
    await app.completeAllJobs();
    expect(app.getStates()).toEqual(["done", "cancelled"]);
  });

  it("ends the run when it applies to all videos", async () => {
    const app = await startRun(6);
    app.runtime.queue.cancelAll();
    await flushPromises();
    expect(app.getStates()).toEqual(Array(6).fill("cancelled"));
    expect(getBatchState(app)).toBe("finished");
  });

  it("ends a run that is waiting for a loading video", async () => {
    const app = await launchTestApp();
    app.services.mediaProbe.holdProbes();
    await app.importVideos(["a.mp4"]);
    await app.startBatch();
    app.runtime.queue.cancelAll();
    app.services.mediaProbe.releaseProbes();
    await flushPromises();
    expect([getBatchState(app), ...app.getStates()]).toEqual(["idle", "ready"]);
  });

  it("deletes an output that finished just before it", async () => {
    const app = await startRun(1);
    app.services.encoder.getJob("clip-1.mp4").complete();
    app.runtime.queue.cancelAll();
    await flushPromises();
    expect(await app.services.fileStore.listFiles()).not.toContainEqual(
      expect.stringContaining("_slim"),
    );
  });
});

describe("retry", () => {
  it("uses the batch's current settings", async () => {
    const app = await startRun(1);
    await failJob(app, "clip-1.mp4", "encoder_failed");
    app.applySettings({ codec: "hevc" });
    await app.runtime.queue.retryVideo(app.getVideo("clip-1.mp4").id);
    await app.completeAllJobs();
    expect(app.getVideo("clip-1.mp4").output.metadata.videoCodec).toBe("hevc");
  });

  it("works straight after a cancel", async () => {
    const app = await startRun(1);
    const { id } = app.getVideo("clip-1.mp4");
    app.runtime.queue.cancelVideo(id);
    await app.runtime.queue.retryVideo(id);
    await app.completeAllJobs();
    expect(app.getStates()).toEqual(["done"]);
  });

  it("probes an unreadable video again, and starts no run if it stays so", async () => {
    const app = await launchTestApp();
    await app.importVideos([{ name: "a.mp4", metadata: null }]);
    const retry = app.runtime.queue.retryVideo(app.getVideo("a.mp4").id);
    expect(app.getStates()).toEqual(["loading"]);
    await retry;
    expect([getBatchState(app), ...app.getStates()]).toEqual([
      "idle",
      "failed",
    ]);
  });

  it("of the failed videos leaves cancelled ones alone", async () => {
    const app = await startRun(2);
    await failJob(app, "clip-1.mp4", "encoder_failed");
    app.runtime.queue.cancelAll();
    await app.runtime.queue.retryFailed();
    await app.completeAllJobs();
    expect(app.getStates()).toEqual(["done", "cancelled"]);
  });
});

describe("a re-encode of a done video", () => {
  async function startReencode() {
    const app = await startRun(1);
    await app.completeAllJobs({ sizeBytes: 20e6 });
    const { id } = app.getVideo("clip-1.mp4");
    await app.runtime.outputs.saveVideo(id);
    const firstOutput = app.getVideo("clip-1.mp4").output;
    await app.runtime.queue.retryVideo(id);
    return { app, firstOutput };
  }

  it("keeps the earlier output when it fails", async () => {
    const { app, firstOutput } = await startReencode();
    await failJob(app, "clip-1.mp4", "encoder_failed");
    expect(app.getVideo("clip-1.mp4")).toMatchObject({
      state: "done",
      output: firstOutput,
    });
    expect(await app.services.fileStore.hasFile(firstOutput.path)).toBe(true);
  });

  it("deletes the earlier output when it succeeds", async () => {
    const { app, firstOutput } = await startReencode();
    await app.completeAllJobs();
    expect(await app.services.fileStore.hasFile(firstOutput.path)).toBe(false);
  });

  it("clears the saved mark", async () => {
    const { app } = await startReencode();
    await app.completeAllJobs();
    expect(app.getVideo("clip-1.mp4").output.isSaved).toBe(false);
  });

  it("replaces the video's saving in Stats without counting it again", async () => {
    const { app } = await startReencode();
    await app.completeAllJobs({ sizeBytes: 30e6 });
    expect(app.stores.stats.getState().stats).toMatchObject({
      totalVideos: 1,
      totalBytesSaved: 70e6,
    });
  });

  it("counts as new after Stats were reset", async () => {
    const { app } = await startReencode();
    app.stores.stats.getState().resetStats();
    await app.completeAllJobs({ sizeBytes: 30e6 });
    expect(app.stores.stats.getState().stats).toMatchObject({
      totalVideos: 1,
      totalBytesSaved: 70e6,
    });
  });
});

describe("Stats", () => {
  it("count a larger output as done with no bytes saved", async () => {
    const app = await startRun(1);
    await app.completeAllJobs({ sizeBytes: 120e6 });
    expect(app.stores.stats.getState().stats).toMatchObject({
      totalVideos: 1,
      totalBytesSaved: 0,
    });
  });

  it("ignore an invalid output", async () => {
    const app = await startRun(1);
    await failJob(app, "clip-1.mp4", "invalid_output");
    expect(app.stores.stats.getState().stats.totalVideos).toBe(0);
  });
});

describe("an interruption", () => {
  it("in the background requeues the video and waits", async () => {
    const app = await startRun(2, { isPro: false });
    app.services.device.setForeground(false);
    await failJob(app, "clip-1.mp4", "interrupted");
    expect(app.getStates()).toEqual(["queued", "queued"]);
  });

  it("in the background ends when the app returns", async () => {
    const app = await startRun(2, { isPro: false });
    app.services.device.setForeground(false);
    await failJob(app, "clip-1.mp4", "interrupted");
    app.services.device.setForeground(true);
    await app.completeAllJobs();
    expect(app.getStates()).toEqual(["done", "done"]);
  });

  it("reported only after the app returned restarts the video", async () => {
    const app = await startRun(1);
    app.services.device.setForeground(false);
    app.services.device.setForeground(true);
    await failJob(app, "clip-1.mp4", "interrupted");
    expect(app.getVideo("clip-1.mp4")).toMatchObject({
      state: "compressing",
      attempts: 2,
    });
  });

  it("in the foreground fails the video", async () => {
    const app = await startRun(1);
    await failJob(app, "clip-1.mp4", "interrupted");
    expect(app.getVideo("clip-1.mp4")).toMatchObject({
      state: "failed",
      errorCode: "interrupted",
    });
  });
});

describe("progress", () => {
  it("weighs the run's fraction by each video's length", async () => {
    const app = await launchTestApp({ isPro: true });
    await app.importVideos([
      { name: "long.mp4", metadata: { durationSec: 90 } },
      { name: "short.mp4", metadata: { durationSec: 10 } },
    ]);
    await app.startBatch();
    app.services.encoder.getJob("long.mp4").reportProgress(0.5);
    expect(app.stores.progress.getState().runProgress.fraction).toBeCloseTo(
      0.45,
    );
  });

  it("weighs a trimmed video by the part that is kept", async () => {
    const app = await launchTestApp({ isPro: true });
    await app.importVideos([
      { name: "long.mp4", metadata: { durationSec: 90 } },
      { name: "short.mp4", metadata: { durationSec: 10 } },
    ]);
    app.applySettings({ trimEnd: 10 });
    await app.startBatch();
    app.services.encoder.getJob("long.mp4").reportProgress(0.5);
    expect(app.stores.progress.getState().runProgress.fraction).toBeCloseTo(
      0.25,
    );
  });

  it("writes nothing to storage", async () => {
    const app = await startRun(1);
    const { writeCount } = app.services.storage;
    app.services.encoder.getJob("clip-1.mp4").reportProgress(0.5);
    await flushPromises();
    expect(app.services.storage.writeCount).toBe(writeCount);
  });

  it("is ignored after a cancel", async () => {
    const app = await startRun(2);
    const job = app.services.encoder.getJob("clip-1.mp4");
    app.runtime.queue.cancelVideo(app.getVideo("clip-1.mp4").id);
    job.reportProgress(0.5);
    expect(app.stores.progress.getState().progressByVideoId).toEqual({});
  });
});

describe("removal", () => {
  it("is refused for a compressing video", async () => {
    const app = await startRun(1);
    await app.runtime.list.removeVideo(app.getVideo("clip-1.mp4").id);
    expect(app.getStates()).toEqual(["compressing"]);
  });

  it("takes a queued video out of the run", async () => {
    const app = await startRun(2, { isPro: false });
    await app.runtime.list.removeVideo(app.getVideo("clip-2.mp4").id);
    await app.completeAllJobs();
    expect(getStartedNames(app)).toEqual(["clip-1.mp4"]);
  });

  it("of the whole batch leaves no file", async () => {
    const app = await startRun(3);
    await app.completeAllJobs();
    await app.runtime.list.clearBatch();
    expect(await app.services.fileStore.listFiles()).toEqual([]);
  });
});
