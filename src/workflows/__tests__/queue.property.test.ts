import fc from "fast-check";
import { expect, it } from "vitest";
import { createMetadata } from "../../../dev/fixtures";
import {
  flushPromises,
  launchTestApp,
} from "../../../dev/testing/createTestApp";
import { createSummaryStore } from "../../store/summaryStore";

const ORIGINAL_URIS = Array.from(
  { length: 12 },
  (_, index) => `content://originals/${index}`,
);
const FAILURE_CODES = ["encoder_failed", "interrupted", "codec_unavailable"];

const getVideos = (app) => app.stores.videos.getState().getVideos();
const selectItem = (items, index) => items[index % items.length];
const selectId = (app, index) =>
  selectItem(getVideos(app), index)?.id ?? "unknown";
const selectJob = (app, index) =>
  selectItem(app.services.encoder.getActiveJobs(), index);

function createPicks(app, index) {
  return ORIGINAL_URIS.slice(index, index + 6).map((uri, offset) =>
    offset % 2 === 0
      ? { uri, name: uri, sizeBytes: 1, sourceKind: "files", assetId: null }
      : app.createPick({ name: uri, metadata: offset === 5 ? null : {} }),
  );
}

const ACTIONS = {
  add: (app, index) =>
    app.runtime.importer.importVideos(createPicks(app, index)),
  remove: (app, index) => app.runtime.list.removeVideo(selectId(app, index)),
  clear: (app) => app.runtime.list.clearBatch(),
  compress: (app) => app.runtime.queue.startBatch(),
  resume: (app) => app.runtime.queue.resumeBatch(),
  cancel: (app, index) => app.runtime.queue.cancelVideo(selectId(app, index)),
  cancelAll: (app) => app.runtime.queue.cancelAll(),
  retry: (app, index) => app.runtime.queue.retryVideo(selectId(app, index)),
  complete: (app, index) => selectJob(app, index)?.complete(),
  fail: (app, index) =>
    selectJob(app, index)?.fail(selectItem(FAILURE_CODES, index)),
  revoke: (app) => app.services.billing.revoke(),
  grant: (app) => app.services.billing.grant(),
  setLowPowerMode: (app, index) =>
    app.services.device.setLowPowerMode(index % 2 === 0),
  setForeground: (app, index) =>
    app.services.device.setForeground(index % 2 === 0),
};

const stepsArbitrary = fc.array(
  fc.record({
    // Repeats make the actions that build up a run more likely.
    action: fc.constantFrom(
      ...Object.keys(ACTIONS),
      "kill",
      "add",
      "compress",
      "complete",
      "complete",
      "complete",
    ),
    index: fc.nat(11),
    // Without a flush, the next action races this one's promises.
    isFlushed: fc.boolean(),
  }),
  { minLength: 20, maxLength: 60 },
);

/** Records what the properties need from each process of a sequence. */
function observeApp(app, history) {
  app.stores.videos.subscribe(({ changes }) => {
    for (const { previous, next } of changes) {
      if (next?.output) {
        history.completedIds.add(next.id);
      }
      if (previous?.output && next && next.output !== previous.output) {
        history.outputChanges.push(`${previous.state} to ${next.state}`);
      }
      if (previous?.state === "queued" && next?.state === "compressing") {
        const { isPro } = app.stores.purchase.getState().entitlement;
        const proLimit = app.stores.device.getState().isLowPowerMode ? 3 : 4;
        history.freeSlotCounts.push(
          (isPro ? proLimit : 1) - app.services.encoder.getActiveJobs().length,
        );
      }
    }
  });
}

async function runSteps(steps) {
  const history = {
    completedIds: new Set(),
    outputChanges: [],
    freeSlotCounts: [],
  };
  let app = await launchTestApp({ isPro: true });
  observeApp(app, history);
  for (const uri of ORIGINAL_URIS) {
    app.services.fileStore.externalFiles.set(uri, {
      content: uri,
      metadata: createMetadata(),
    });
  }

  for (const { action, index, isFlushed } of steps) {
    if (action === "kill") {
      await flushPromises();
      app = await launchTestApp(app.getRelaunchOptions());
      observeApp(app, history);
    } else {
      ACTIONS[action](app, index);
      await (isFlushed ? flushPromises() : Promise.resolve());
    }
  }
  await flushPromises();
  app.services.device.setForeground(true);
  await app.completeAllJobs();
  return { app, history };
}

function assertAfterAnySequence(check) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await check(await runSteps(steps));
    }),
    { seed: 20_270_110, numRuns: 150 },
  );
}

it("starts a video only when a slot is free", () =>
  assertAfterAnySequence(({ history }) => {
    expect(history.freeSlotCounts.filter((count) => count < 1)).toEqual([]);
  }));

it("leaves no video and no run stuck", () =>
  assertAfterAnySequence(({ app }) => {
    const states = [
      ...app.getStates(),
      app.stores.batch.getState().batch.state,
    ];
    expect(
      states.filter((state) =>
        /loading|queued|compressing|running/.test(state),
      ),
    ).toEqual([]);
  }));

it("changes a finished output only by completing a re-encode", () =>
  assertAfterAnySequence(({ history }) => {
    expect(
      history.outputChanges.filter(
        (change) => change !== "compressing to done",
      ),
    ).toEqual([]);
  }));

it("counts each completed video once in Stats", () =>
  assertAfterAnySequence(({ app, history }) => {
    expect(app.stores.stats.getState().stats.totalVideos).toBe(
      history.completedIds.size,
    );
  }));

it("keeps exactly the files that the list refers to", () =>
  assertAfterAnySequence(async ({ app }) => {
    const { fileStore } = app.services;
    const expectedPaths = getVideos(app).flatMap((video) =>
      [
        video.sourcePath,
        video.thumbnailPath ?? [],
        video.output?.path ?? [],
      ].flat(),
    );
    expect(
      new Set([
        ...(await fileStore.listFiles()),
        ...fileStore.getTemporaryUris(),
      ]),
    ).toEqual(new Set(expectedPaths));
  }));

it("never touches an original", () =>
  assertAfterAnySequence(({ app }) => {
    expect(
      ORIGINAL_URIS.map((uri) => app.services.fileStore.readFile(uri).content),
    ).toEqual(ORIGINAL_URIS);
  }));

it("keeps the running summary equal to a fresh one", () =>
  assertAfterAnySequence(({ app }) => {
    expect(app.stores.summary.getState()).toEqual(
      createSummaryStore(app.stores).getState(),
    );
  }));
