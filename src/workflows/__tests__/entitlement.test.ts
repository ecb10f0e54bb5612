import { describe, expect, it, vi } from "vitest";
import {
  createTestApp,
  flushPromises,
  launchTestApp,
} from "../../../dev/testing/createTestApp";

const isPro = (app) => app.stores.purchase.getState().entitlement.isPro;

it("keeps Pro across a relaunch without the store", async () => {
  const firstApp = await launchTestApp({ isPro: true });
  const app = createTestApp(firstApp.getRelaunchOptions());
  app.services.billing.mode = "fail";
  await app.launch();
  expect(isPro(app)).toBe(true);
});

it("launches without waiting for the store", async () => {
  const app = createTestApp();
  app.services.billing.mode = "hang";
  await expect(app.runtime.launch()).resolves.toBeUndefined();
});

it("learns of a refund when the app returns to the foreground", async () => {
  const app = await launchTestApp({ isPro: true });
  app.services.billing.ownership = { status: "notOwned" };
  app.services.device.setForeground(true);
  await flushPromises();
  expect(isPro(app)).toBe(false);
});

it("resets the stored Pro fields on a revocation", async () => {
  const app = await launchTestApp({ isPro: true });
  app.applySettings({ rotation: 90, codec: "hevc" });
  app.services.billing.revoke();
  expect(app.stores.batch.getState().batch.settings).toMatchObject({
    rotation: 0,
    codec: "hevc",
  });
});

it("ignores a refresh whose answer predates a purchase", async () => {
  const app = await launchTestApp();
  let answerRefresh;
  vi.spyOn(app.services.billing, "currentEntitlement").mockReturnValue(
    new Promise((resolve) => (answerRefresh = resolve)),
  );
  app.services.device.setForeground(true);
  await app.runtime.purchases.buyPro();
  answerRefresh({ status: "notOwned" });
  await flushPromises();
  expect(isPro(app)).toBe(true);
});

it("applies a refresh that overlaps an earlier one", async () => {
  const app = await launchTestApp();
  const { billing } = app.services;
  const { refreshEntitlement } = app.runtime.purchases;
  const earlierRefresh = refreshEntitlement();
  vi.spyOn(billing, "currentEntitlement").mockImplementation(async () => {
    await earlierRefresh;
    return { status: "owned", purchaseId: "promo-code" };
  });
  await refreshEntitlement();
  expect(isPro(app)).toBe(true);
});

it("ignores a restore whose answer predates a purchase", async () => {
  const app = await launchTestApp();
  let answerRestore;
  vi.spyOn(app.services.billing, "restore").mockReturnValue(
    new Promise((resolve) => (answerRestore = resolve)),
  );
  const restoring = app.runtime.purchases.restorePro();
  app.services.billing.grant();
  app.runtime.purchases.dismissPurchaseStatus();
  answerRestore({ status: "notOwned" });
  await restoring;
  expect(isPro(app)).toBe(true);
});

it("unlocks Pro when a purchase succeeds after the timeout", async ({
  onTestFinished,
}) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const app = await launchTestApp();
  app.services.billing.mode = "hang";
  const purchase = app.runtime.purchases.buyPro();
  await vi.advanceTimersByTimeAsync(30_000);
  app.services.billing.releaseRequests();
  await purchase;
  expect(isPro(app)).toBe(true);
});

describe("Compress again once Pro is bought", () => {
  async function compressBeforeAndAfterPurchase(metadata) {
    const app = await launchTestApp();
    await app.importVideos([{ name: "a.mp4", metadata }]);
    app.applySettings({ resolutionMode: "original" });
    await app.startBatch();
    await app.completeAllJobs();
    app.services.billing.grant();
    await app.startBatch();
    await app.completeAllJobs();
    return app;
  }

  it("gives a 4K video its full size", async () => {
    const app = await compressBeforeAndAfterPurchase({
      width: 3840,
      height: 2160,
    });
    expect(app.getVideo("a.mp4").output.metadata.width).toBe(3840);
  });

  it("is not offered for that video afterwards", async () => {
    const app = await compressBeforeAndAfterPurchase({
      width: 3840,
      height: 2160,
    });
    expect(app.stores.summary.getState().summary.outdatedCount).toBe(0);
  });

  it("skips a video within the free limit", async () => {
    const app = await compressBeforeAndAfterPurchase({
      width: 1920,
      height: 1080,
    });
    expect(app.getVideo("a.mp4").attempts).toBe(1);
  });
});
