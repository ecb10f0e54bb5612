import { AccessDeniedDialog } from "../../components/AccessDeniedDialog";
import { ClearListDialog } from "../../components/ClearListDialog";
import { HeaderBar } from "../../components/HeaderBar";
import { ScreenFrame } from "../../components/ScreenFrame";
import { useCanClearList } from "../../hooks/useCanClearList";
import { useTranslator } from "../../hooks/useTranslator";
import { ResultsActions } from "./ResultsActions";
import { ResultsList } from "./ResultsList";
import { useResults } from "./useResults";

export function ResultsScreen() {
  const { translate } = useTranslator();
  const canClearList = useCanClearList();
  const results = useResults();

  return (
    <ScreenFrame
      isScrollable={false}
      header={
        <HeaderBar
          leading="close"
          title={translate("results.title")}
          action={{
            label: translate("results.newBatch"),
            isDisabled: !canClearList,
            onPress: results.requestNewBatch,
          }}
        />
      }
      footer={
        <ResultsActions
          onSaveAll={results.saveAll}
          onRetryFailed={results.retryFailed}
          onClose={results.returnToHome}
        />
      }
    >
      <ResultsList onRetry={results.retryVideo} />
      <ClearListDialog
        isVisible={results.openDialog === "newBatch"}
        action="newBatch"
        onConfirm={results.startNewBatch}
        onDismiss={results.closeDialog}
      />
      <AccessDeniedDialog
        isVisible={results.openDialog === "accessDenied"}
        operation="save"
        onDismiss={results.closeDialog}
      />
    </ScreenFrame>
  );
}
