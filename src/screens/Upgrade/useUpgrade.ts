import { useEffect } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useRuntime } from "../../hooks/useRuntime";
import { useIsPro, usePurchase } from "../../hooks/useStores";

/** Loads the price for each visit, and clears the visit's message when it ends. */
export function useUpgrade() {
  const navigation = useAppNavigation();
  const { purchases, services, stores } = useRuntime();
  const isPro = useIsPro();
  const isJustUnlocked = usePurchase(
    (state) => state.purchaseStatus === "success",
  );

  useEffect(() => {
    purchases.loadProduct().catch(services.logError);
    return () => purchases.dismissPurchaseStatus();
  }, [purchases, services]);

  useEffect(
    () =>
      stores.purchase.subscribe(({ purchaseStatus }, previousState) => {
        if (
          purchaseStatus !== previousState.purchaseStatus &&
          (purchaseStatus === "success" || purchaseStatus === "error")
        ) {
          services.device.playHaptic(purchaseStatus);
        }
      }),
    [services, stores],
  );

  return { isPro, isJustUnlocked, closeScreen: () => navigation.goBack() };
}
