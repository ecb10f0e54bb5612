import type { Billing, Ownership, PurchaseOutcome } from "../src/types/billing";

/** How the store answers. "hang" holds each request until `releaseRequests`. */
export const BILLING_MODES = [
  "succeed",
  "fail",
  "hang",
  "pending",
  "cancel",
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

const OWNED: Ownership = { status: "owned", purchaseId: "fake-purchase" };

export function createFakeBilling({ isOwned = false } = {}) {
  const listeners: ((ownership: Ownership) => void)[] = [];
  const heldRequests: (() => void)[] = [];

  const controls = {
    mode: "succeed" as BillingMode,
    /** The account's purchase. Assigning it tells the app nothing until it asks. */
    ownership: isOwned ? OWNED : ({ status: "notOwned" } as Ownership),
    /** Completes a purchase outside the app, such as an approved pending one. */
    grant: () => emitOwnership(OWNED),
    revoke: () => emitOwnership({ status: "notOwned" }),
    /** Answers the requests that "hang" is holding, as `mode` would. */
    releaseRequests(mode: BillingMode = "succeed") {
      controls.mode = mode;
      heldRequests.splice(0).forEach((release) => release());
    },
  };

  function emitOwnership(ownership: Ownership): void {
    controls.ownership = ownership;
    listeners.forEach((listener) => listener(ownership));
  }

  async function isStoreReachable(): Promise<boolean> {
    if (controls.mode === "hang") {
      await new Promise<void>((release) => heldRequests.push(release));
    }
    return controls.mode !== "fail";
  }

  async function getOwnership(): Promise<Ownership> {
    return (await isStoreReachable())
      ? controls.ownership
      : { status: "unreachable" };
  }

  const billing: Billing = {
    getProduct: async () =>
      (await isStoreReachable()) ? { displayPrice: "$4.99" } : null,
    async buy(): Promise<PurchaseOutcome> {
      if (!(await isStoreReachable())) {
        return { status: "unreachable" };
      }
      if (controls.mode === "cancel") {
        return { status: "cancelled" };
      }
      controls.ownership =
        controls.mode === "pending" ? { status: "pending" } : OWNED;
      return controls.ownership;
    },
    restore: getOwnership,
    currentEntitlement: getOwnership,
    addOwnershipListener: (listener) => listeners.push(listener),
  };

  return Object.assign(controls, billing);
}
