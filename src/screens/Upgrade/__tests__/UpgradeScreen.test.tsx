import { screen } from "@testing-library/react-native";
import { afterEach, describe, expect, it, vi } from "vitest";

import { actAndFlush, renderApp } from "../../../../dev/testing/renderApp";
import { pressButton } from "../../../../dev/testing/screenQueries";

const BUY_LABEL = "Buy · $4.99";
const ERROR_TITLE = "Store unreachable, try later";

async function renderUpgrade({ mode = "succeed", isPro = false } = {}) {
  const app = await renderApp({ isPro });
  app.services.billing.mode = mode;
  await app.navigate("Settings");
  await app.navigate("Upgrade");
  return {
    ...app,
    billing: app.services.billing,
    getIsPro: () => app.stores.purchase.getState().entitlement.isPro,
  };
}

async function renderPurchase(mode) {
  const app = await renderUpgrade();
  app.billing.mode = mode;
  await pressButton(BUY_LABEL);
  return app;
}

async function renderTimedOutPurchase() {
  vi.useFakeTimers({ shouldAdvanceTime: true });
  const app = await renderPurchase("hang");
  await actAndFlush(() => vi.advanceTimersByTime(30_000));
  return app;
}

afterEach(() => {
  vi.useRealTimers();
});

describe("the price", () => {
  it("disables the main button while it loads", async () => {
    await renderUpgrade({ mode: "hang" });

    expect(
      screen.getByRole("button", { name: "Getting the price…" }),
    ).toBeDisabled();
  });

  it("loads on another try after the store was unreachable", async () => {
    const { billing } = await renderUpgrade({ mode: "fail" });
    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    billing.mode = "succeed";

    await pressButton("Try again");

    expect(screen.getByText(BUY_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  });
});

describe("Buy", () => {
  it("unlocks Pro when the store succeeds", async () => {
    const app = await renderPurchase("succeed");

    expect(screen.getByText("Pro is unlocked")).toBeOnTheScreen();
    expect(app.getIsPro()).toBe(true);
  });

  it("leads back to the previous screen after a success", async () => {
    const app = await renderPurchase("succeed");

    await pressButton("Continue");

    expect(app.getRouteName()).toBe("Settings");
  });

  it("shows an error and stays available when the store fails", async () => {
    const app = await renderPurchase("fail");

    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: BUY_LABEL })).toBeEnabled();
    expect(app.getIsPro()).toBe(false);
  });

  it("disables both buttons while the store is processing", async () => {
    await renderPurchase("hang");

    for (const name of ["Waiting for the store…", "Restore"]) {
      expect(screen.getByRole("button", { name })).toBeDisabled();
    }
  });

  it("shows an error when the store hangs for 30 s", async () => {
    await renderTimedOutPurchase();

    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
  });

  it("replaces the timeout's error with a late success", async () => {
    const { billing } = await renderTimedOutPurchase();

    await actAndFlush(() => billing.releaseRequests("succeed"));

    expect(screen.getByText("Pro is unlocked")).toBeOnTheScreen();
    expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  });

  it("stays available while a purchase is pending", async () => {
    await renderPurchase("pending");

    expect(screen.getByText("Purchase pending")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: BUY_LABEL })).toBeEnabled();
  });

  it("unlocks Pro when a pending purchase is approved", async () => {
    const { billing } = await renderPurchase("pending");

    await actAndFlush(billing.grant);

    expect(screen.getByText("Pro is unlocked")).toBeOnTheScreen();
  });

  it("returns to idle without an error when cancelled", async () => {
    await renderPurchase("cancel");

    expect(screen.getByRole("button", { name: BUY_LABEL })).toBeEnabled();
    expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  });

  it("does not show an earlier visit's error", async () => {
    const app = await renderPurchase("fail");
    app.billing.mode = "succeed";

    await app.goBack();
    await app.navigate("Upgrade");

    expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  });
});

describe("Restore", () => {
  it("unlocks Pro for an account that owns it", async () => {
    const app = await renderUpgrade();
    app.billing.ownership = { status: "owned", purchaseId: "earlier-purchase" };

    await pressButton("Restore");

    expect(screen.getByText("Pro is unlocked")).toBeOnTheScreen();
    expect(app.getIsPro()).toBe(true);
  });

  it("says when there is nothing to restore", async () => {
    await renderUpgrade();

    await pressButton("Restore");

    expect(screen.getByText("Nothing to restore")).toBeOnTheScreen();
  });
});

describe("with Pro", () => {
  it("offers no purchase", async () => {
    await renderUpgrade({ isPro: true });

    expect(screen.getByText("You have Slimreel Pro")).toBeOnTheScreen();
    expect(screen.queryByText(BUY_LABEL)).toBeNull();
  });

  it("offers the purchase again after a revoke", async () => {
    const { billing } = await renderUpgrade({ isPro: true });

    await actAndFlush(billing.revoke);

    expect(screen.getByRole("button", { name: BUY_LABEL })).toBeEnabled();
  });
});
