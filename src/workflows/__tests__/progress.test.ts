import { describe, expect, it, vi } from "vitest";
import {
  flushPromises,
  launchTestApp,
} from "../../../dev/testing/createTestApp";
import { startRun } from "./appActions";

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

  it("gives the run at least the time that its slowest video needs", async ({
    onTestFinished,
  }) => {
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    const app = await startRun(2);
    const slowJob = app.services.encoder.getJob("clip-1.mp4");
    slowJob.reportProgress(0);
    vi.advanceTimersByTime(4000);
    app.services.encoder.getJob("clip-2.mp4").reportProgress(0.9);
    slowJob.reportProgress(0.1);
    expect(app.stores.progress.getState().runProgress.etaSec).toBeCloseTo(36);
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
