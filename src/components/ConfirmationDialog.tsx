import { useTranslator } from "../hooks/useTranslator";
import { ActionButton } from "./ActionButton";
import { AppDialog } from "./AppDialog";
import { ButtonRow } from "./ButtonRow";

interface ConfirmationDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** "Cancel" by default. */
  dismissLabel?: string;
  isDestructive?: boolean;
  /** Also responsible for hiding the dialog. */
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmationDialog({
  confirmLabel,
  dismissLabel,
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmationDialogProps) {
  const { translate } = useTranslator();

  return (
    <AppDialog {...dialogProps}>
      <ButtonRow>
        <ActionButton
          variant="secondary"
          label={dismissLabel ?? translate("common.cancel")}
          onPress={dialogProps.onDismiss}
        />
        <ActionButton
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ButtonRow>
    </AppDialog>
  );
}
