import { describe, expect, it, vi } from "vitest";
import {
  createTestApp,
  launchTestApp,
} from "../../../dev/testing/createTestApp";
import { CodedError } from "../../types/errors";
import { relaunchApp, startPartialRun, startRun } from "./appActions";

it("keeps an output whose name the file system lists in decomposed form", async () => {
  const app = await launchTestApp();
  await app.importVideos(["Vacan\u021b\u0103.mp4"]);
  await app.startBatch();
  await app.completeAllJobs();
  const { name, output } = app.getVideo("Vacan\u021b\u0103.mp4");
  await app.services.fileStore.moveFile(
    output.path,
    output.path.normalize("NFD"),
  );

  const nextApp = await relaunchApp(app);

  expect(nextApp.getVideo(name).output).toEqual(output);
  expect(
    await app.services.fileStore.hasFile(output.path.normalize("NFD")),
  ).toBe(true);
});

describe("a pending selection that failed", () => {
  async function launchWithFailedSelection() {
    const app = createTestApp();
    app.createPick("abandoned.mp4");
    vi.spyOn(app.services.picker, "getPendingVideos").mockRejectedValue(
      new CodedError("not_enough_storage", "ENOSPC"),
    );
    await app.launch();
    return app;
  }

  it("is reported to the user", async () => {
    const app = await launchWithFailedSelection();
    expect(app.stores.notices.getState().notices).toEqual([
      { kind: "importFailed", errorCode: "not_enough_storage" },
    ]);
  });

  it("does not keep the pickers' orphaned copies", async () => {
    const app = await launchWithFailedSelection();
    expect(app.services.fileStore.getTemporaryUris()).toEqual([]);
  });
});

it("does not repeat recovery when the interface mounts again", async () => {
  const app = await startPartialRun();
  await app.launch();
  expect(app.getStates()).toEqual(["done", "compressing", "queued"]);
});

describe("after a kill", () => {
  it("marks the compressing video interrupted and the queued one ready", async () => {
    const app = await relaunchApp(await startPartialRun());
    expect(app.getStates()).toEqual(["done", "failed", "ready"]);
    expect(app.getVideo("clip-2.mp4").errorCode).toBe("interrupted");
  });

  it("still offers Resume after a second relaunch", async () => {
    const app = await relaunchApp(await relaunchApp(await startPartialRun()));
    expect(app.stores.batch.getState().batch.state).toBe("interrupted");
  });

  it("resumes only what was unfinished", async () => {
    const app = await relaunchApp(await startPartialRun());
    await app.runtime.queue.resumeBatch();
    await app.completeAllJobs();
    expect(app.services.encoder.startedJobs.map(({ name }) => name)).toEqual([
      "clip-2.mp4",
      "clip-3.mp4",
    ]);
  });

  it("resumes a re-encode that was still queued", async () => {
    const app = await startRun(2, { isPro: false });
    await app.completeAllJobs();
    app.applySettings({ codec: "hevc" });
    await app.startBatch();
    const nextApp = await relaunchApp(app);
    await nextApp.runtime.queue.resumeBatch();
    await nextApp.completeAllJobs();
    expect(nextApp.getVideo("clip-2.mp4").output.settings.codec).toBe("hevc");
  });

  it("probes a loading video again", async () => {
    const app = await launchTestApp();
    app.services.mediaProbe.holdProbes();
    await app.importVideos(["a.mp4"]);
    expect((await relaunchApp(app)).getStates()).toEqual(["ready"]);
  });

  it("deletes partial outputs and unknown directories, and nothing else", async () => {
    const app = await startPartialRun();
    const { fileStore } = app.services;
    const expectedPaths = await fileStore.listFiles();
    const file = { content: "", metadata: null };
    fileStore.writeFile(`${app.getVideo("clip-2.mp4").id}/1/pass-1.mp4`, file);
    fileStore.writeFile("unknown/source.mp4", file);
    await relaunchApp(app);
    expect(await fileStore.listFiles()).toEqual(expectedPaths);
  });

  it("deletes the pickers' orphaned copies", async () => {
    const app = await launchTestApp();
    app.createPick("abandoned.mp4");
    await relaunchApp(app);
    expect(app.services.fileStore.getTemporaryUris()).toEqual([]);
  });

  it("imports a selection that outlived its activity", async () => {
    const app = createTestApp();
    app.services.picker.pendingVideos = [app.createPick("a.mp4")];
    await app.launch();
    expect(app.getStates()).toEqual(["ready"]);
  });
});

describe("after the system cleared the cache", () => {
  async function relaunchWithoutCache() {
    const app = await launchTestApp();
    await app.importVideos(["a.mp4"]);
    await app.startBatch();
    await app.completeAllJobs();
    app.services.fileStore.clearCache();
    return relaunchApp(app);
  }

  it("keeps the row and records that its output is gone", async () => {
    const app = await relaunchWithoutCache();
    expect(app.getVideo("a.mp4")).toMatchObject({
      state: "done",
      output: { path: null },
    });
  });

  it("compresses the video again once it is imported again", async () => {
    const app = await relaunchWithoutCache();
    await app.importVideos(["a.mp4"]);
    await app.startBatch();
    await app.completeAllJobs();
    expect(
      await app.services.fileStore.hasFile(app.getVideo("a.mp4").output.path),
    ).toBe(true);
  });
});

it("loses nothing when a launch cannot read storage and is repeated", async () => {
  const app = createTestApp((await startPartialRun()).getRelaunchOptions());
  app.services.storage.isRejectingReads = true;
  await expect(app.launch()).rejects.toThrow();
  app.services.storage.isRejectingReads = false;
  await app.launch();
  expect(
    await app.services.fileStore.hasFile(
      app.getVideo("clip-1.mp4").output.path,
    ),
  ).toBe(true);
});
