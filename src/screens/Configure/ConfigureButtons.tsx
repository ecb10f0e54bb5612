import { ActionButton } from "../../components/ActionButton";
import { ButtonRow } from "../../components/ButtonRow";
import { ProBadge } from "../../components/ProBadge";
import { useIsPro } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";

interface ConfigureButtonsProps {
  canSavePreset: boolean;
  canApply: boolean;
  onSavePreset: () => void;
  onApply: () => void;
}

export function ConfigureButtons({
  canSavePreset,
  canApply,
  onSavePreset,
  onApply,
}: ConfigureButtonsProps) {
  const { translate } = useTranslator();
  const isPro = useIsPro();
  const saveLabel = translate("configure.saveAsPreset");

  return (
    <ButtonRow>
      <ActionButton
        variant="secondary"
        label={saveLabel}
        accessibilityHint={isPro ? undefined : translate("common.requiresPro")}
        badge={!isPro && <ProBadge />}
        isDisabled={!canSavePreset}
        onPress={onSavePreset}
      />
      <ActionButton
        label={translate("configure.apply")}
        isDisabled={!canApply}
        onPress={onApply}
      />
    </ButtonRow>
  );
}
