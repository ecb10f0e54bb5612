import { describe, expect, it } from "vitest";
import { launchTestApp } from "../../../dev/testing/createTestApp";
import { failJob, relaunchApp, startRun } from "./appActions";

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

  it("keeps the earlier output for a relaunch while the new record is not stored", async () => {
    const { app, firstOutput } = await startReencode();
    app.services.storage.isRejectingWrites = true;
    await app.completeAllJobs();
    expect((await relaunchApp(app)).getVideo("clip-1.mp4").output).toEqual(
      firstOutput,
    );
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

  it("count the saving of a source over 4 GB exactly, across a relaunch", async () => {
    const app = await launchTestApp();
    await app.importVideos([
      { name: "a.mp4", metadata: { sizeBytes: 60_000_000_003 } },
    ]);
    await app.startBatch();
    await app.completeAllJobs({ sizeBytes: 5_000_000_001 });
    const { stores } = await relaunchApp(app);
    expect(stores.stats.getState().stats.totalBytesSaved).toBe(55_000_000_002);
  });
});
