import { describe, expect, it } from "vitest";
import {
  flushPromises,
  launchTestApp,
} from "../../../dev/testing/createTestApp";

/** "failed.mp4" has failed in a run, and "unreadable.mp4" at its import. Later probes are held. */
async function launchWithFailures() {
  const app = await launchTestApp();
  await app.importVideos([
    "failed.mp4",
    { name: "unreadable.mp4", metadata: null },
  ]);
  await app.startBatch();
  app.services.encoder.getJob("failed.mp4").fail("encoder_failed");
  await flushPromises();
  app.services.mediaProbe.holdProbes();
  return app;
}

describe("a run that waits for a loading video", () => {
  async function startWaitingRun() {
    const app = await launchWithFailures();
    await app.importVideos(["slow.mp4"]);
    await app.startBatch();
    return app;
  }

  it("starts when that video is removed", async () => {
    const app = await startWaitingRun();
    await app.runtime.list.removeVideo(app.getVideo("slow.mp4").id);
    await flushPromises();
    expect(app.getVideo("failed.mp4").state).toBe("compressing");
  });

  it("does not repeat a video that was retried meanwhile", async () => {
    const app = await startWaitingRun();
    await app.runtime.queue.retryVideo(app.getVideo("failed.mp4").id);
    await app.completeAllJobs();
    app.services.mediaProbe.releaseProbes();
    await app.completeAllJobs();
    expect(app.getVideo("failed.mp4").attempts).toBe(2);
  });
});

describe("a retry that probes an unreadable video again", () => {
  it("starts the run at once when another video is readable", async () => {
    const app = await launchWithFailures();
    void app.runtime.queue.retryFailed();
    await flushPromises();
    expect(app.stores.batch.getState().batch.state).toBe("running");
  });

  it("starts no new run after Cancel all", async () => {
    const app = await launchWithFailures();
    await app.startBatch();
    const { id, sourcePath } = app.getVideo("unreadable.mp4");
    const { metadata } = app.getVideo("failed.mp4");
    app.services.fileStore.writeFile(sourcePath, { content: "", metadata });
    void app.runtime.queue.retryVideo(id);
    app.runtime.queue.cancelAll();
    await flushPromises();
    app.services.mediaProbe.releaseProbes();
    await flushPromises();
    expect(app.getStates()).toEqual(["cancelled", "ready"]);
  });
});
