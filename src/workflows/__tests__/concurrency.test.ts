import { describe, expect, it } from "vitest";
import { failJob, startRun } from "./appActions";

const getActiveCount = (app) => app.services.encoder.getActiveJobs().length;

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
