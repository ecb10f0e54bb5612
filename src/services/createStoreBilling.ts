import type { storeBillingModule } from "../../modules/store-billing";
import type { PurchaseRecord } from "../../modules/store-billing/types";
import type { Billing, Ownership, PurchaseOutcome } from "../types/billing";

const PRODUCT_ID = "slimreel_pro";

export function createStoreBilling(
  nativeModule: typeof storeBillingModule,
  logError: (error: unknown) => void,
  store: "appStore" | "googlePlay",
): Billing {
  async function getProduct() {
    try {
      return await nativeModule.getProduct(PRODUCT_ID);
    } catch (error) {
      logError(error);
      return null;
    }
  }

  async function getOutcome(
    pendingRecord: Promise<PurchaseRecord>,
    canTrustAbsence = true,
  ): Promise<PurchaseOutcome> {
    try {
      const { state, purchaseId } = await pendingRecord;
      switch (state) {
        case "purchased":
          return { status: "owned", purchaseId: purchaseId ?? PRODUCT_ID };
        case "pending":
        case "cancelled":
          return { status: state };
        case "revoked":
          return { status: "notOwned" };
        case "absent":
          // An offline store answers from a cache that can be empty, so absence
          // counts only if the store also answers a product query.
          return canTrustAbsence && (await getProduct())
            ? { status: "notOwned" }
            : { status: "unreachable" };
      }
    } catch (error) {
      logError(error);
      return { status: "unreachable" };
    }
  }

  async function currentEntitlement(): Promise<Ownership> {
    // StoreKit reports a refund as "revoked", and can omit a valid purchase
    // until a restore. Google Play reports a refund only as absence.
    const outcome = await getOutcome(
      nativeModule.queryPurchase(PRODUCT_ID),
      store === "googlePlay",
    );
    return outcome.status === "cancelled" ? { status: "unreachable" } : outcome;
  }

  return {
    getProduct,
    currentEntitlement,
    buy: () => getOutcome(nativeModule.purchase(PRODUCT_ID)),
    restore: () => getOutcome(nativeModule.restorePurchase(PRODUCT_ID)),
    addOwnershipListener(listener) {
      nativeModule.addListener("onPurchasesChanged", () => {
        currentEntitlement().then(listener).catch(logError);
      });
    },
  };
}
