import Download from "lucide-react-native/icons/download";
import RotateCw from "lucide-react-native/icons/rotate-cw";

import { ActionButton } from "../../components/ActionButton";
import { ProgressBar } from "../../components/ProgressBar";
import { useSave, useSummary } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";

interface ResultsActionsProps {
  onSaveAll: () => void;
  onRetryFailed: () => void;
  onClose: () => void;
}

export function ResultsActions({
  onSaveAll,
  onRetryFailed,
  onClose,
}: ResultsActionsProps) {
  const { translate } = useTranslator();
  const report = useSave((state) => state.saveAllReport);
  const canSave = useSummary((state) => state.summary.savableCount > 0);
  const canRetry = useSummary((state) => state.summary.retryableCount > 0);

  if (report?.isFinished === false) {
    const { savedCount, failures, totalCount } = report;
    const finishedCount = savedCount + failures.length;

    return (
      <>
        <ProgressBar
          fraction={finishedCount / totalCount}
          accessibilityLabel={translate("results.savingProgressLabel")}
        />
        <ActionButton
          label={translate("results.saving", {
            position: finishedCount + 1,
            totalCount,
          })}
          isLoading
          onPress={onSaveAll}
        />
      </>
    );
  }

  return (
    <>
      {canSave && (
        <ActionButton
          icon={Download}
          label={translate("results.saveAll")}
          onPress={onSaveAll}
        />
      )}
      {canRetry && (
        <ActionButton
          variant={canSave ? "secondary" : "primary"}
          icon={RotateCw}
          label={translate("results.retryFailed")}
          onPress={onRetryFailed}
        />
      )}
      {!canSave && !canRetry && (
        <ActionButton
          label={translate("results.backToList")}
          onPress={onClose}
        />
      )}
    </>
  );
}
