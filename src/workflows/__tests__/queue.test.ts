import { describe, expect, it } from "vitest";
import {
  createVideoNames,
  flushPromises,
  launchTestApp,
} from "../../../dev/testing/createTestApp";
import { failJob, startRun } from "./appActions";

const getBatchState = (app) => app.stores.batch.getState().batch.state;
const getStartedNames = (app) =>
  app.services.encoder.startedJobs.map(({ name }) => name);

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

  it("probes an unreadable video again", async () => {
    const app = await launchTestApp();
    await app.importVideos([{ name: "a.mp4", metadata: null }]);
    void app.runtime.queue.retryVideo(app.getVideo("a.mp4").id);
    expect(app.getStates()).toEqual(["loading"]);
  });

  it("starts no run for a video that stays unreadable", async () => {
    const app = await launchTestApp();
    await app.importVideos([{ name: "a.mp4", metadata: null }]);
    await app.runtime.queue.retryVideo(app.getVideo("a.mp4").id);
    expect([getBatchState(app), ...app.getStates()]).toEqual([
      "idle",
      "failed",
    ]);
  });

  it("works during a run that is at the free limit", async () => {
    const app = await startRun(5, { isPro: false });
    await failJob(app, "clip-1.mp4", "encoder_failed");
    await app.runtime.queue.retryVideo(app.getVideo("clip-1.mp4").id);
    expect(app.getVideo("clip-1.mp4").state).toBe("queued");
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
