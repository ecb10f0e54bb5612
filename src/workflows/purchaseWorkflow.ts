import { applyTierLimits, omitTierFrameLimit } from "../domain/tierLimits";
import type { PurchaseStatus } from "../store/purchaseStore";
import type { Ownership, PurchaseOutcome } from "../types/billing";
import type { WorkflowContext } from "./workflowContext";

const STORE_TIMEOUT_MS = 30_000;

const STATUS_BY_OUTCOME: Record<PurchaseOutcome["status"], PurchaseStatus> = {
  owned: "success",
  pending: "pending",
  notOwned: "nothingToRestore",
  unreachable: "error",
  cancelled: "idle",
};

export type PurchaseWorkflow = ReturnType<typeof createPurchaseWorkflow>;

export function createPurchaseWorkflow({ services, stores }: WorkflowContext) {
  const { billing } = services;
  const { getState, setState } = stores.purchase;
  let latestRequestNumber = 0;

  /** Only "owned" and "notOwned" change the entitlement; being offline never does. */
  function applyEntitlement(outcome: PurchaseOutcome) {
    const verifiedAt = new Date().toISOString();
    if (outcome.status === "owned") {
      const { entitlement, purchaseStatus } = getState();
      const completesRequest = !entitlement.isPro && purchaseStatus !== "idle";
      setState({
        entitlement: {
          isPro: true,
          purchaseId: outcome.purchaseId,
          verifiedAt,
        },
        purchaseStatus: completesRequest ? "success" : purchaseStatus,
      });
    } else if (outcome.status === "notOwned") {
      if (getState().entitlement.isPro) {
        const { batch, updateBatch } = stores.batch.getState();
        updateBatch({
          settings: omitTierFrameLimit(applyTierLimits(batch.settings, false)),
        });
        stores.notices.getState().showNotice({ kind: "proRevoked" });
      }
      setState({ entitlement: { isPro: false, purchaseId: null, verifiedAt } });
    }
  }

  /** For answers that the user did not ask for. */
  function applyOwnership(ownership: Ownership) {
    applyEntitlement(ownership);
    const { purchaseStatus, entitlement } = getState();
    const isStatusOutdated =
      ownership.status === "notOwned" &&
      (purchaseStatus === "pending" || purchaseStatus === "success");
    if (isStatusOutdated) {
      setState({ purchaseStatus: "idle" });
    } else if (ownership.status === "pending" && !entitlement.isPro) {
      setState({ purchaseStatus: "pending" });
    }
  }

  /** The timeout only changes the status: a later answer still counts. */
  async function runStoreRequest(request: () => Promise<PurchaseOutcome>) {
    if (getState().purchaseStatus === "processing") {
      return;
    }
    const requestNumber = ++latestRequestNumber;
    const wasPro = getState().entitlement.isPro;
    setState({ purchaseStatus: "processing" });
    const timeout = setTimeout(() => {
      if (getState().purchaseStatus === "processing") {
        setState({ purchaseStatus: "error" });
      }
    }, STORE_TIMEOUT_MS);
    const outcome = await request();
    clearTimeout(timeout);
    const hasGainedPro = !wasPro && getState().entitlement.isPro;

    if (outcome.status === "owned") {
      applyEntitlement(outcome);
      setState({ purchaseStatus: "success" });
    } else if (requestNumber === latestRequestNumber && !hasGainedPro) {
      applyEntitlement(outcome);
      setState({ purchaseStatus: STATUS_BY_OUTCOME[outcome.status] });
    }
  }

  return {
    buyPro: () => runStoreRequest(() => billing.buy()),
    restorePro: () => runStoreRequest(() => billing.restore()),
    applyOwnership,

    async refreshEntitlement() {
      const wasPro = getState().entitlement.isPro;
      const ownership = await billing.currentEntitlement();
      // Closing the store's sheet starts a refresh, whose answer can predate the purchase.
      if (getState().entitlement.isPro === wasPro) {
        applyOwnership(ownership);
      }
    },

    async loadProduct() {
      setState({ isLoadingProduct: true });
      const timeout = setTimeout(
        () => setState({ isLoadingProduct: false }),
        STORE_TIMEOUT_MS,
      );
      const product = await billing.getProduct();
      clearTimeout(timeout);
      setState({
        product: product ?? getState().product,
        isLoadingProduct: false,
      });
    },

    /** Clears a finished request's message, for the next visit to Upgrade. */
    dismissPurchaseStatus() {
      if (!["processing", "pending"].includes(getState().purchaseStatus)) {
        setState({ purchaseStatus: "idle" });
      }
    },
  };
}
