import { createStore } from "zustand/vanilla";
import type { Entitlement, Product } from "../types/billing";

export type PurchaseStatus =
  "idle" | "processing" | "pending" | "success" | "error" | "nothingToRestore";

export interface PurchaseState {
  entitlement: Entitlement;
  purchaseStatus: PurchaseStatus;
  /** Null until the store has answered. */
  product: Product | null;
  /** Also true before the first request, so that no failure shows before it. */
  isLoadingProduct: boolean;
}

export function createPurchaseStore() {
  return createStore<PurchaseState>()(() => ({
    entitlement: { isPro: false, purchaseId: null, verifiedAt: null },
    purchaseStatus: "idle",
    product: null,
    isLoadingProduct: true,
  }));
}
