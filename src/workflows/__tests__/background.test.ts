import { describe, expect, it, vi } from "vitest";
import {
  createVideoNames,
  flushPromises,
  launchTestApp,
} from "../../../dev/testing/createTestApp";
import { failJob, startRun } from "./appActions";

async function launchWithVideos(videoCount) {
  const app = await launchTestApp();
  await app.importVideos(createVideoNames(videoCount));
  return app;
}

it("acceptance check 7: completes in the background and sends one notification", async () => {
  const app = await launchWithVideos(5);
  await app.startBatch();
  app.services.device.setForeground(false);
  expect(app.services.backgroundTask.content).not.toBeNull();

  app.services.encoder.getJob("clip-1.mp4").fail("encoder_failed");
  await app.completeAllJobs();

  expect(app.services.notifications.sent).toEqual([
    { title: "Compression finished", message: "4 done, 1 failed" },
  ]);
});

it("advances the queue while JavaScript timers are stopped", async ({
  onTestFinished,
}) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const app = await launchWithVideos(3);
  await app.startBatch();
  await app.completeAllJobs();
  expect(app.getStates()).toEqual(["done", "done", "done"]);
});

describe("the background task", () => {
  it("stops when the run ends", async () => {
    const app = await launchWithVideos(1);
    await app.startBatch();
    await app.completeAllJobs();
    expect(app.services.backgroundTask.content).toBeNull();
  });

  it("stays active until the notification is sent", async () => {
    const app = await launchWithVideos(1);
    vi.spyOn(app.services.notifications, "send").mockReturnValue(
      new Promise(() => {}),
    );
    await app.startBatch();
    await app.completeAllJobs();
    expect(app.services.backgroundTask.content).not.toBeNull();
  });

  it("stays active until the results are stored", async () => {
    const app = await launchWithVideos(1);
    await app.startBatch();
    vi.spyOn(app.services.storage, "write").mockReturnValue(
      new Promise(() => {}),
    );
    await app.completeAllJobs();
    expect(app.services.backgroundTask.content).not.toBeNull();
  });

  it("shows the run's progress", async ({ onTestFinished }) => {
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    const app = await launchWithVideos(2);
    await app.startBatch();
    vi.advanceTimersByTime(1000);
    app.services.encoder.getJob("clip-1.mp4").reportProgress(0.5);
    expect(app.services.backgroundTask.content).toMatchObject({
      message: "0 of 2 done",
      fraction: 0.25,
    });
  });

  it("starts again when the app returns after it expired", async () => {
    const app = await launchWithVideos(1);
    await app.startBatch();
    app.services.device.setForeground(false);
    app.services.backgroundTask.expireTask();
    app.services.device.setForeground(true);
    await flushPromises();
    expect(app.services.backgroundTask.content).not.toBeNull();
  });

  it("is reported as unavailable once it has expired", async () => {
    const app = await launchWithVideos(1);
    await app.startBatch();
    app.services.backgroundTask.expireTask();
    expect(app.stores.device.getState().backgroundMode).toBe("foregroundOnly");
  });

  it("does not hold up the run when it fails to start", async () => {
    const app = await launchWithVideos(1);
    vi.spyOn(app.services.backgroundTask, "start").mockRejectedValue(
      new Error("refused"),
    );
    await app.startBatch();
    await app.completeAllJobs();
    expect(app.getStates()).toEqual(["done"]);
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

it("keeps the screen awake only during a run", async () => {
  const app = await launchWithVideos(1);
  await app.startBatch();
  expect(app.services.device.isKeptAwake).toBe(true);
  await app.completeAllJobs();
  expect(app.services.device.isKeptAwake).toBe(false);
});

describe("notifications", () => {
  it("are not requested before the first Compress", async () => {
    const app = await launchWithVideos(1);
    expect(app.services.notifications.promptCount).toBe(0);
  });

  it("are requested only once", async () => {
    const app = await launchWithVideos(1);
    app.services.notifications.promptAnswer = "denied";
    await app.startBatch();
    app.runtime.queue.cancelAll();
    await flushPromises();
    await app.startBatch();
    expect(app.services.notifications.promptCount).toBe(1);
  });

  it("are not sent when denied", async () => {
    const app = await launchWithVideos(1);
    app.services.notifications.promptAnswer = "denied";
    await app.startBatch();
    await app.completeAllJobs();
    expect(app.services.notifications.sent).toEqual([]);
  });

  it("are not sent after Cancel all", async () => {
    const app = await launchWithVideos(2);
    await app.startBatch();
    app.runtime.queue.cancelAll();
    await flushPromises();
    expect(app.services.notifications.sent).toEqual([]);
  });
});
