import Plus from "lucide-react-native/icons/plus";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";

import { ActionButton } from "../../components/ActionButton";
import { ButtonRow } from "../../components/ButtonRow";
import { getBatchAction, type BatchAction } from "../../domain/batchAction";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useRuntime } from "../../hooks/useRuntime";
import { useBatch, useSummary } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";

interface BatchActionsProps {
  onAdd: () => void;
}

export function BatchActions({ onAdd }: BatchActionsProps) {
  const navigation = useAppNavigation();
  const { queue, services } = useRuntime();
  const { translate } = useTranslator();
  // Compact and without their icons, the three buttons share a line at 320 points.
  const { isNarrow } = useCompactLayout();
  const batchState = useBatch((state) => state.batch.state);
  const isImporting = useBatch((state) => state.isImporting);
  const action = useSummary(({ summary }) =>
    getBatchAction(batchState, summary),
  );

  function startRun(queueVideos: () => Promise<void>) {
    services.device.playHaptic("impact");
    queueVideos().catch(services.logError);
  }

  const handlers: Record<BatchAction, () => void> = {
    compress: () => startRun(queue.startBatch),
    compressAgain: () => startRun(queue.startBatch),
    resume: () => startRun(queue.resumeBatch),
    results: () => navigation.navigate("Results"),
    cancelAll: queue.cancelAll,
  };
  const shownAction = action ?? "compress";

  return (
    <ButtonRow>
      <ActionButton
        variant="secondary"
        isCompact={isNarrow}
        icon={isNarrow ? undefined : Plus}
        label={translate("home.actions.add")}
        isDisabled={isImporting}
        onPress={onAdd}
      />
      <ActionButton
        variant="secondary"
        isCompact={isNarrow}
        icon={isNarrow ? undefined : SlidersHorizontal}
        label={translate("home.actions.configure")}
        isDisabled={batchState === "running"}
        onPress={() => navigation.navigate("Configure")}
      />
      <ActionButton
        variant={action === "cancelAll" ? "danger" : "primary"}
        isCompact={isNarrow}
        label={translate(`home.actions.${shownAction}`)}
        isDisabled={action === null}
        onPress={handlers[shownAction]}
      />
    </ButtonRow>
  );
}
