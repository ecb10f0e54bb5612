import { EventEmitter } from "node:events";
import { expect, it, vi } from "vitest";
import { createStoreBilling } from "../createStoreBilling";
import { createNativeError } from "./createNativeError";

const STORE_ERROR = createNativeError("store_unavailable");

function setUpBilling(
  record,
  { isOffline = false, store = "googlePlay" } = {},
) {
  const getRecord = async () => record ?? Promise.reject(STORE_ERROR);
  const nativeModule = Object.assign(new EventEmitter(), {
    getProduct: async () =>
      isOffline ? Promise.reject(STORE_ERROR) : { displayPrice: "4,99 €" },
    purchase: vi.fn(getRecord),
    queryPurchase: getRecord,
    restorePurchase: vi.fn(getRecord),
  });
  return {
    nativeModule,
    billing: createStoreBilling(nativeModule, vi.fn(), store),
  };
}

it("returns the store's price", async () => {
  expect(await setUpBilling(null).billing.getProduct()).toEqual({
    displayPrice: "4,99 €",
  });
});

it("returns no product when the store is unreachable", async () => {
  const { billing } = setUpBilling(null, { isOffline: true });

  expect(await billing.getProduct()).toBeNull();
});

it("buys the product slimreel_pro", async () => {
  const { billing, nativeModule } = setUpBilling({
    state: "purchased",
    purchaseId: "42",
  });

  expect(await billing.buy()).toEqual({ status: "owned", purchaseId: "42" });
  expect(nativeModule.purchase).toHaveBeenCalledWith("slimreel_pro");
});

it.each(["pending", "cancelled"])("reports a %s purchase", async (state) => {
  expect(await setUpBilling({ state }).billing.buy()).toEqual({
    status: state,
  });
});

it.each([
  ["purchased", "offline", "owned"],
  ["revoked", "offline", "notOwned"],
  ["absent", "online", "notOwned"],
  ["absent", "offline", "unreachable"],
])(
  "reads a record that is %s while %s as %s",
  async (state, connection, status) => {
    const { billing } = setUpBilling(
      { state },
      { isOffline: connection === "offline" },
    );

    expect(await billing.currentEntitlement()).toMatchObject({ status });
  },
);

it.each([
  ["currentEntitlement", "unreachable"],
  ["restore", "notOwned"],
])("reads an absent App Store record in %s as %s", async (method, status) => {
  const { billing } = setUpBilling({ state: "absent" }, { store: "appStore" });

  expect(await billing[method]()).toEqual({ status });
});

it.each(["buy", "restore", "currentEntitlement"])(
  "resolves %s as unreachable when the store fails",
  async (method) => {
    expect(await setUpBilling(null).billing[method]()).toEqual({
      status: "unreachable",
    });
  },
);

it("syncs with the store, which can prompt for a sign-in, only on restore", async () => {
  const { billing, nativeModule } = setUpBilling({ state: "absent" });

  await billing.currentEntitlement();
  await billing.restore();

  expect(nativeModule.restorePurchase).toHaveBeenCalledOnce();
});

it("reports a refund that happened outside the app", async () => {
  const { billing, nativeModule } = setUpBilling({ state: "revoked" });
  const ownership = new Promise(billing.addOwnershipListener);

  nativeModule.emit("onPurchasesChanged");

  expect(await ownership).toEqual({ status: "notOwned" });
});
