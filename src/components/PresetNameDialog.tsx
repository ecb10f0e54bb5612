import { useTranslator } from "../hooks/useTranslator";
import type { CustomPreset } from "../types/settings";
import { AppDialog } from "./AppDialog";
import { PresetNameForm } from "./PresetNameForm";

interface PresetNameDialogProps {
  isVisible: boolean;
  /** The preset to rename; absent for a new one. */
  preset?: CustomPreset;
  message?: string;
  /** Receives a valid, trimmed name. Also responsible for hiding the dialog. */
  onSubmit: (name: string) => void;
  onDismiss: () => void;
}

export function PresetNameDialog({
  preset,
  onSubmit,
  ...dialogProps
}: PresetNameDialogProps) {
  const { translate } = useTranslator();

  return (
    <AppDialog
      title={translate(
        `presets.nameDialog.${preset ? "renameTitle" : "saveTitle"}`,
      )}
      {...dialogProps}
    >
      <PresetNameForm
        key={preset?.id}
        preset={preset}
        onSubmit={onSubmit}
        onCancel={dialogProps.onDismiss}
      />
    </AppDialog>
  );
}
