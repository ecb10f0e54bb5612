import { describe, expect, it, vi } from "vitest";
import {
  createTestApp,
  createVideoNames,
  flushPromises,
  launchTestApp,
} from "../../../dev/testing/createTestApp";
import { CodedError } from "../../types/errors";

const relaunchApp = (app) => launchTestApp(app.getRelaunchOptions());
const getNames = (app) =>
  app.stores.videos
    .getState()
    .getVideos()
    .map(({ name }) => name);

/** One video done, one compressing and one queued. */
async function startPartialRun() {
  const app = await launchTestApp();
  await app.importVideos(createVideoNames(3));
  await app.startBatch();
  app.services.encoder.getJob("clip-1.mp4").complete();
  await flushPromises();
  return app;
}

it("restores the list in its order", async () => {
  const app = await launchTestApp({ isPro: true });
  await app.importVideos(createVideoNames(25));
  const options = app.getRelaunchOptions();
  const records = new Map([...options.records].reverse());
  expect(getNames(await launchTestApp({ ...options, records }))).toEqual(
    createVideoNames(25),
  );
});

it("does not restore a removed video", async () => {
  const app = await launchTestApp();
  await app.importVideos(["a.mp4", "b.mp4"]);
  await app.runtime.list.removeVideo(app.getVideo("a.mp4").id);
  await flushPromises();
  expect(getNames(await relaunchApp(app))).toEqual(["b.mp4"]);
});

it("restores presets as last renamed and deleted", async () => {
  const app = await launchTestApp({ isPro: true });
  const { addPreset, renamePreset, deletePreset } =
    app.stores.presets.getState();
  const { settings } = app.stores.batch.getState().batch;
  for (const id of ["kept", "deleted"]) {
    addPreset({
      id,
      name: id,
      settings,
      createdAt: "2027-01-01T00:00:00.000Z",
    });
  }
  renamePreset("kept", "Renamed");
  deletePreset("deleted");
  await flushPromises();
  expect(
    (await relaunchApp(app)).stores.presets.getState().presets,
  ).toMatchObject([{ name: "Renamed" }]);
});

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

  it("does not keep the pickers' leftover copies", async () => {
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

  it("deletes the pickers' leftover copies", async () => {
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

describe("a corrupt record", () => {
  it.each(["{not json", "null", '{"version":1,"data":{"id":7}}'])(
    "(%s) loses only its own video",
    async (json) => {
      const app = await launchTestApp();
      await app.importVideos(["a.mp4", "b.mp4"]);
      app.services.storage.records.set(
        `slimreel/video/${app.getVideo("a.mp4").id}`,
        json,
      );
      expect(getNames(await relaunchApp(app))).toEqual(["b.mp4"]);
    },
  );

  it.each(["batch", "stats", "entitlement", "preferences"])(
    "of %s leaves an app that compresses",
    async (name) => {
      const app = await launchTestApp({
        records: new Map([[`slimreel/${name}`, "{"]]),
      });
      await app.importVideos(["a.mp4"]);
      await app.startBatch();
      await app.completeAllJobs();
      expect(app.getStates()).toEqual(["done"]);
    },
  );
});

describe("a rejected write", () => {
  async function compressWhileWritesFail() {
    const app = await launchTestApp();
    app.services.storage.isRejectingWrites = true;
    await app.importVideos(["a.mp4"]);
    await app.startBatch();
    await app.completeAllJobs();
    return app;
  }

  it("does not stop the run", async () => {
    expect((await compressWhileWritesFail()).getStates()).toEqual(["done"]);
  });

  it("is reported to the user", async () => {
    const app = await compressWhileWritesFail();
    expect(app.stores.notices.getState().notices).toEqual([
      { kind: "storageWriteFailed" },
    ]);
  });

  it("is repeated when the app leaves the foreground", async () => {
    const app = await compressWhileWritesFail();
    app.services.storage.isRejectingWrites = false;
    app.services.device.setForeground(false);
    await flushPromises();
    expect((await relaunchApp(app)).getStates()).toEqual(["done"]);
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

it("writes as much for a change in a long list as in a short one", async () => {
  async function measureWrite(videoCount) {
    const app = await launchTestApp({ isPro: true });
    await app.importVideos(createVideoNames(videoCount));
    app.services.storage.writtenCharacterCount = 0;
    await app.runtime.queue.retryVideo(app.getVideo("clip-1.mp4").id);
    await flushPromises();
    return app.services.storage.writtenCharacterCount;
  }
  expect(await measureWrite(100)).toBe(await measureWrite(1));
});
