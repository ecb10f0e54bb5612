import { describe, expect, it } from "vitest";
import { startRun } from "./appActions";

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
    expect(app.services.encoder.startedJobs).toMatchObject([
      { name: "clip-1.mp4" },
    ]);
  });

  it("of the whole batch leaves no file", async () => {
    const app = await startRun(3);
    await app.completeAllJobs();
    await app.runtime.list.clearBatch();
    expect(await app.services.fileStore.listFiles()).toEqual([]);
  });

  it("of the whole batch is refused during a run", async () => {
    const app = await startRun(1);
    await app.runtime.list.clearBatch();
    expect(app.getStates()).toEqual(["compressing"]);
  });
});
