import { describe, expect, it, vi } from "vitest";
import {
  createVideoNames,
  flushPromises,
  launchTestApp,
} from "../../../dev/testing/createTestApp";
import { relaunchApp } from "./appActions";

const getNames = (app) =>
  app.stores.videos
    .getState()
    .getVideos()
    .map(({ name }) => name);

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

  it("does not overwrite a change made while it was pending", async () => {
    const app = await launchTestApp();
    const { updatePreferences } = app.stores.preferences.getState();
    vi.spyOn(app.services.storage, "write").mockImplementationOnce(async () => {
      updatePreferences({ language: "ja" });
      throw new Error("ENOSPC");
    });
    updatePreferences({ language: "fr" });
    await flushPromises();
    const { stores } = await relaunchApp(app);
    expect(stores.preferences.getState().preferences.language).toBe("ja");
  });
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
