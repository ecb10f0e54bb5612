export interface Entitlement {
  isPro: boolean;
  purchaseId: string | null;
  /** Null until the store has given a definite answer. */
  verifiedAt: string | null;
}

export interface Product {
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
}

/** "notOwned" is a definite answer. When there is none, the status is "unreachable". */
export type Ownership =
  | { status: "owned"; purchaseId: string }
  | { status: "pending" | "notOwned" | "unreachable" };

export type PurchaseOutcome = Ownership | { status: "cancelled" };

export interface Billing {
  /** Resolves with null when the store is unreachable. No method rejects. */
  getProduct(): Promise<Product | null>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  currentEntitlement(): Promise<Ownership>;
  /** Reports changes made outside the app, such as an approval or a refund. */
  addOwnershipListener(listener: (ownership: Ownership) => void): void;
}
