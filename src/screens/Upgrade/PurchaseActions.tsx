import RotateCw from "lucide-react-native/icons/rotate-cw";

import { ActionButton } from "../../components/ActionButton";
import { ToneBanner } from "../../components/ToneBanner";
import { useRuntime } from "../../hooks/useRuntime";
import { usePurchase } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import type { PurchaseState } from "../../store/purchaseStore";
import type { Tone } from "../../theme/palettes";

const MESSAGE_TONES = {
  pending: "warning",
  error: "error",
  nothingToRestore: "primary",
} satisfies Record<string, Tone>;

function getMessageKind(
  state: PurchaseState,
): keyof typeof MESSAGE_TONES | null {
  switch (state.purchaseStatus) {
    case "processing":
    case "success":
      return null;
    case "idle":
      return state.product === null && !state.isLoadingProduct ? "error" : null;
    default:
      return state.purchaseStatus;
  }
}

export function PurchaseActions() {
  const { purchases, services } = useRuntime();
  const { translate } = useTranslator();
  const product = usePurchase((state) => state.product);
  const isLoadingProduct = usePurchase((state) => state.isLoadingProduct);
  const messageKind = usePurchase(getMessageKind);
  const isProcessing = usePurchase(
    (state) => state.purchaseStatus === "processing",
  );

  function handleReloadPrice() {
    purchases.dismissPurchaseStatus();
    purchases.loadProduct().catch(services.logError);
  }

  function getMainButtonProps() {
    const onPress = () => purchases.buyPro().catch(services.logError);
    if (isProcessing) {
      return {
        label: translate("upgrade.processing"),
        isLoading: true,
        onPress,
      };
    }
    // Also while a purchase is pending, since a declined Ask to Buy is never reported.
    if (product) {
      const price = product.displayPrice;
      return { label: translate("upgrade.buy", { price }), onPress };
    }
    return {
      icon: RotateCw,
      label: translate(
        isLoadingProduct ? "upgrade.loadingPrice" : "upgrade.tryAgain",
      ),
      isLoading: isLoadingProduct,
      onPress: handleReloadPrice,
    };
  }

  return (
    <>
      {messageKind && (
        <ToneBanner
          tone={MESSAGE_TONES[messageKind]}
          title={translate(`upgrade.${messageKind}.title`)}
          message={translate(`upgrade.${messageKind}.message`)}
        />
      )}
      <ActionButton {...getMainButtonProps()} />
      <ActionButton
        variant="text"
        label={translate("upgrade.restore")}
        accessibilityHint={translate("upgrade.restoreHint")}
        isDisabled={isProcessing}
        onPress={() => purchases.restorePro().catch(services.logError)}
      />
    </>
  );
}
