import { useSummary } from "../hooks/useStores";
import { useTranslator } from "../hooks/useTranslator";
import { ConfirmationDialog } from "./ConfirmationDialog";

interface ClearListDialogProps {
  isVisible: boolean;
  /** The action that the user chose; it selects the wording. */
  action: "clear" | "newBatch";
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ClearListDialog({
  action,
  ...dialogProps
}: ClearListDialogProps) {
  const { translate } = useTranslator();
  const unsavedCount = useSummary((state) => state.summary.unsavedCount);

  return (
    <ConfirmationDialog
      {...dialogProps}
      title={translate(`home.clearDialog.${action}.title`)}
      message={
        unsavedCount > 0
          ? translate("home.clearDialog.unsavedMessage", {
              count: unsavedCount,
            })
          : translate("home.clearDialog.message")
      }
      confirmLabel={translate(`home.clearDialog.${action}.confirm`)}
      isDestructive
    />
  );
}
