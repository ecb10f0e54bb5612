import { expect, it, vi } from "vitest";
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
