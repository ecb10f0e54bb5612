import { describe, expect, it, vi } from "vitest";
import {
  createVideoNames,
  flushPromises,
  launchTestApp,
} from "../../../dev/testing/createTestApp";
import { CodedError } from "../../types/errors";

const getNotices = (app) => app.stores.notices.getState().notices;

it("lists a video as loading before its metadata arrives", async () => {
  const app = await launchTestApp();
  app.services.mediaProbe.holdProbes();
  await app.importVideos(["a.mp4"]);
  expect(app.getStates()).toEqual(["loading"]);
});

it("gives a loaded video its metadata and a thumbnail", async () => {
  const app = await launchTestApp();
  await app.importVideos([{ name: "a.mp4", metadata: { durationSec: 7 } }]);
  const video = app.getVideo("a.mp4");
  expect(video).toMatchObject({ state: "ready", metadata: { durationSec: 7 } });
  expect(await app.services.fileStore.hasFile(video.thumbnailPath)).toBe(true);
});

it("keeps the picked order across a large selection", async () => {
  const app = await launchTestApp({ isPro: true });
  await app.importVideos(createVideoNames(45));
  expect(
    app.stores.videos
      .getState()
      .getVideos()
      .map(({ name }) => name),
  ).toEqual(createVideoNames(45));
});

it("probes at most 4 videos at a time", async () => {
  const app = await launchTestApp({ isPro: true });
  app.services.mediaProbe.holdProbes();
  await app.importVideos(createVideoNames(30));
  expect(app.services.mediaProbe.getHeldProbeCount()).toBe(4);
});

it("fails only the unreadable video", async () => {
  const app = await launchTestApp();
  await app.importVideos([{ name: "text.mp4", metadata: null }, "a.mp4"]);
  expect(app.getStates()).toEqual(["failed", "ready"]);
  expect(app.getVideo("text.mp4").errorCode).toBe("unreadable_file");
});

it("fails a video whose probe never answers", async ({ onTestFinished }) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const app = await launchTestApp();
  app.services.mediaProbe.holdProbes();
  await app.importVideos(["a.mp4"]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(app.getStates()).toEqual(["failed"]);
});

it("keeps a video ready when its thumbnail fails", async () => {
  const app = await launchTestApp();
  vi.spyOn(app.services, "createThumbnail").mockRejectedValue(
    new Error("no frame"),
  );
  await app.importVideos(["a.mp4"]);
  expect(app.getVideo("a.mp4")).toMatchObject({
    state: "ready",
    thumbnailPath: null,
  });
});

it("creates one thumbnail at a time", async ({ onTestFinished }) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const app = await launchTestApp();
  vi.spyOn(app.services, "createThumbnail").mockReturnValue(
    new Promise(() => {}),
  );
  await app.importVideos(["a.mp4", "b.mp4"]);
  expect(app.services.createThumbnail).toHaveBeenCalledOnce();
});

it("creates later thumbnails after one that never answers", async ({
  onTestFinished,
}) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const app = await launchTestApp();
  vi.spyOn(app.services, "createThumbnail").mockReturnValueOnce(
    new Promise(() => {}),
  );
  await app.importVideos(["a.mp4", "b.mp4"]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(app.getVideo("b.mp4").thumbnailPath).not.toBeNull();
});

it("names a full disk as the cause of a failed copy", async () => {
  const app = await launchTestApp();
  vi.spyOn(app.services.fileStore, "importFile").mockRejectedValue(
    new CodedError("not_enough_storage", "ENOSPC"),
  );
  await app.importVideos(["a.mp4"]);
  expect(app.getVideo("a.mp4").errorCode).toBe("not_enough_storage");
});

it("imports a file that can be copied but not read for its fingerprint", async () => {
  const app = await launchTestApp();
  vi.spyOn(app.services.fileStore, "readFileStart").mockRejectedValue(
    new Error("ESPIPE"),
  );
  await app.importVideos(["a.mp4"]);
  expect(app.getStates()).toEqual(["ready"]);
});

describe("duplicates", () => {
  it("are recognized by asset id", async () => {
    const app = await launchTestApp();
    await app.importVideos([{ name: "a.mp4", assetId: "asset-1" }]);
    await app.importVideos([{ name: "renamed.mp4", assetId: "asset-1" }]);
    expect(app.getStates()).toHaveLength(1);
  });

  it("are recognized within one selection", async () => {
    const app = await launchTestApp();
    await app.importVideos(["a.mp4", "a.mp4"]);
    expect(getNotices(app)).toEqual([{ kind: "duplicatesSkipped", count: 1 }]);
  });

  it("do not include different content under one name and size", async () => {
    const app = await launchTestApp();
    const picks = [
      app.createPick("a.mp4"),
      { ...app.createPick("b.mp4"), name: "a.mp4" },
    ];
    await app.runtime.importer.importVideos(picks);
    expect(app.getStates()).toHaveLength(2);
  });

  it("can be added again after removal", async () => {
    const app = await launchTestApp();
    await app.importVideos(["a.mp4"]);
    await app.runtime.list.removeVideo(app.getVideo("a.mp4").id);
    await app.importVideos(["a.mp4"]);
    expect(app.getStates()).toEqual(["ready"]);
  });

  it("replace the app's copy when the system cleared it", async () => {
    const app = await launchTestApp();
    await app.importVideos(["a.mp4"]);
    app.services.fileStore.clearCache();
    await app.importVideos(["a.mp4"]);
    expect(
      await app.services.fileStore.hasFile(app.getVideo("a.mp4").sourcePath),
    ).toBe(true);
  });

  it("report a replaced copy as restored, not as skipped", async () => {
    const app = await launchTestApp();
    await app.importVideos(["a.mp4"]);
    app.services.fileStore.clearCache();
    await app.importVideos(["a.mp4"]);
    expect(getNotices(app)).toEqual([{ kind: "sourcesRestored", count: 1 }]);
  });

  it("report a failure to replace the app's copy", async () => {
    const app = await launchTestApp();
    await app.importVideos(["a.mp4"]);
    app.services.fileStore.clearCache();
    vi.spyOn(app.services.fileStore, "importFile").mockRejectedValue(
      new CodedError("not_enough_storage", "ENOSPC"),
    );
    await app.importVideos(["a.mp4"]);
    expect(getNotices(app)).toEqual([
      { kind: "importFailed", errorCode: "not_enough_storage" },
    ]);
  });
});

describe("the free limit", () => {
  it("applies after duplicates are skipped", async () => {
    const app = await launchTestApp();
    await app.importVideos(createVideoNames(3));
    await app.importVideos(createVideoNames(7));
    expect(getNotices(app)).toEqual([
      { kind: "duplicatesSkipped", count: 3 },
      { kind: "batchLimitReached", count: 2 },
    ]);
  });

  it("holds across overlapping imports", async () => {
    const app = await launchTestApp();
    await Promise.all([
      app.importVideos(createVideoNames(4)),
      app.importVideos(["a.mp4", "b.mp4"]),
    ]);
    expect(app.getStates()).toHaveLength(5);
  });
});

it("deletes the picker's copies of rejected videos", async () => {
  const app = await launchTestApp();
  await app.importVideos(["clip-1.mp4", ...createVideoNames(7)]);
  expect(app.services.fileStore.getTemporaryUris()).toEqual([]);
});

it("leaves a picked original in place", async () => {
  const app = await launchTestApp();
  const uri = "content://documents/1";
  app.services.fileStore.externalFiles.set(uri, {
    content: "original",
    metadata: null,
  });
  await app.runtime.importer.importVideos([
    { ...app.createPick("a.mp4"), uri },
  ]);
  await flushPromises();
  await app.runtime.list.clearBatch();
  expect(app.services.fileStore.externalFiles.has(uri)).toBe(true);
});

describe("a picker failure", () => {
  it("is returned when access is denied", async () => {
    const app = await launchTestApp();
    app.services.picker.failureCode = "access_denied";
    expect(await app.runtime.importer.pickAndImportVideos("photos")).toEqual({
      isAccessDenied: true,
    });
  });

  it("names a failed iCloud download", async () => {
    const app = await launchTestApp();
    app.services.picker.failureCode = "download_failed";
    await app.runtime.importer.pickAndImportVideos("photos");
    expect(getNotices(app)).toEqual([
      { kind: "importFailed", errorCode: "download_failed" },
    ]);
  });
});
