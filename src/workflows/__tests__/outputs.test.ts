import { describe, expect, it } from "vitest";
import {
  createVideoNames,
  launchTestApp,
} from "../../../dev/testing/createTestApp";

async function finishBatch(videoCount, { settings = {}, output = {} } = {}) {
  const app = await launchTestApp({ isPro: true });
  await app.importVideos(createVideoNames(videoCount));
  app.applySettings(settings);
  await app.startBatch();
  await app.completeAllJobs(output);
  return {
    app,
    video: app.getVideo("clip-1.mp4"),
    ...app.runtime.outputs,
    ...app.services,
  };
}

it("adds no duplicate when two saves overlap", async () => {
  const { video, saveVideo, saveAllVideos, photoLibrary } =
    await finishBatch(1);
  await Promise.all([saveVideo(video.id), saveAllVideos()]);
  expect(photoLibrary.savedUris).toHaveLength(1);
});

it("names a full disk as the cause of a failed save", async () => {
  const { video, saveVideo, photoLibrary } = await finishBatch(1);
  photoLibrary.failureCode = "not_enough_storage";
  expect(await saveVideo(video.id)).toBe("not_enough_storage");
});

describe("Save all", () => {
  it("saves the rest and reports an output that is missing", async () => {
    const { app, video, saveAllVideos, fileStore } = await finishBatch(3);
    await fileStore.deletePath(video.output.path);
    await saveAllVideos();
    expect(app.stores.save.getState().saveAllReport).toEqual({
      totalCount: 3,
      savedCount: 2,
      failures: [
        { videoId: video.id, name: "clip-1.mp4", errorCode: "output_missing" },
      ],
      isFinished: true,
    });
  });

  it("skips an unedited output that is not smaller", async () => {
    const { saveAllVideos, photoLibrary } = await finishBatch(1, {
      output: { sizeBytes: 120e6 },
    });
    await saveAllVideos();
    expect(photoLibrary.savedUris).toEqual([]);
  });

  it.each([
    { rotation: 90 },
    { trimEnd: 5 },
    { removeAudio: true },
    { saturation: 0 },
  ])(
    "includes an output edited with %j that is not smaller",
    async (settings) => {
      const { saveAllVideos, photoLibrary } = await finishBatch(1, {
        settings,
        output: { sizeBytes: 120e6 },
      });
      await saveAllVideos();
      expect(photoLibrary.savedUris).toHaveLength(1);
    },
  );

  it("leaves a video that is removed meanwhile out of the report", async () => {
    const { app, saveAllVideos } = await finishBatch(3);
    const saving = saveAllVideos();
    await app.runtime.list.removeVideo(app.getVideo("clip-3.mp4").id);
    await saving;
    expect(app.stores.save.getState().saveAllReport).toEqual({
      totalCount: 2,
      savedCount: 2,
      failures: [],
      isFinished: true,
    });
  });

  it("leaves no report for a batch that is cleared meanwhile", async () => {
    const { app, saveAllVideos } = await finishBatch(3);
    await Promise.all([saveAllVideos(), app.runtime.list.clearBatch()]);
    expect(app.stores.save.getState().saveAllReport).toBeNull();
  });

  it("saves two videos with one name from distinct files", async () => {
    const app = await launchTestApp();
    await app.importVideos([
      { name: "a.mp4", assetId: "asset-1" },
      { name: "a.mp4", assetId: "asset-2" },
    ]);
    await app.startBatch();
    await app.completeAllJobs();
    await app.runtime.outputs.saveAllVideos();
    expect(new Set(app.services.photoLibrary.savedUris).size).toBe(2);
  });

  it("stops at a denial", async () => {
    const { saveAllVideos, photoLibrary } = await finishBatch(2);
    photoLibrary.failureCode = "access_denied";
    expect(await saveAllVideos()).toEqual({ isAccessDenied: true });
  });
});

describe("an output's file after a save", () => {
  it.each([
    ["stays by default", false, null, true],
    ["is deleted when the preference is on", true, null, false],
    ["stays when the save failed", true, "save_failed", true],
  ])("%s", async (_title, deleteOutputAfterSave, failureCode, isKept) => {
    const { app, video, saveVideo, fileStore, photoLibrary } =
      await finishBatch(1);
    app.stores.preferences
      .getState()
      .updatePreferences({ deleteOutputAfterSave });
    photoLibrary.failureCode = failureCode;
    await saveVideo(video.id);
    expect(await fileStore.hasFile(video.output.path)).toBe(isKept);
  });
});

it("keeps the source's copy when it deletes a saved output", async () => {
  const { app, video, saveVideo, fileStore } = await finishBatch(1);
  app.stores.preferences
    .getState()
    .updatePreferences({ deleteOutputAfterSave: true });
  await saveVideo(video.id);
  expect(await fileStore.hasFile(video.sourcePath)).toBe(true);
});

describe("Share", () => {
  it("hands over the output", async () => {
    const { video, app, sharedUris, fileStore } = await finishBatch(1);
    await app.runtime.outputs.shareVideo(video.id);
    expect(sharedUris).toEqual([fileStore.getUri(video.output.path)]);
  });

  it("reports an output that is missing", async () => {
    const { video, app, fileStore } = await finishBatch(1);
    fileStore.clearCache();
    await app.runtime.outputs.shareVideo(video.id);
    expect(app.stores.notices.getState().notices).toEqual([
      { kind: "shareFailed", errorCode: "output_missing" },
    ]);
  });
});
