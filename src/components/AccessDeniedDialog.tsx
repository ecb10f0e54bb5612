import { useRuntime } from "../hooks/useRuntime";
import { useTranslator } from "../hooks/useTranslator";
import { ConfirmationDialog } from "./ConfirmationDialog";

interface AccessDeniedDialogProps {
  isVisible: boolean;
  /** The operation that the system refused. */
  operation: "picker" | "save";
  onDismiss: () => void;
}

export function AccessDeniedDialog({
  isVisible,
  operation,
  onDismiss,
}: AccessDeniedDialogProps) {
  const { services } = useRuntime();
  const { translate } = useTranslator();

  function handleOpenSettings() {
    onDismiss();
    services.device.openSystemSettings().catch(services.logError);
  }

  return (
    <ConfirmationDialog
      isVisible={isVisible}
      title={translate("errors.accessDeniedTitle")}
      message={translate(`errors.${operation}.access_denied`)}
      confirmLabel={translate("common.openSettings")}
      dismissLabel={translate("common.notNow")}
      onConfirm={handleOpenSettings}
      onDismiss={onDismiss}
    />
  );
}
