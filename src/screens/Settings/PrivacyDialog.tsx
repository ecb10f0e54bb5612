import EyeOff from "lucide-react-native/icons/eye-off";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";

import { ActionButton } from "../../components/ActionButton";
import { AppDialog } from "../../components/AppDialog";
import { FeatureRow } from "../../components/FeatureRow";
import { useTranslator } from "../../hooks/useTranslator";

const PRIVACY_FACTS = [
  { name: "onDevice", icon: Smartphone },
  { name: "noTracking", icon: EyeOff },
  { name: "originals", icon: ShieldCheck },
  { name: "location", icon: MapPin },
] as const;

interface PrivacyDialogProps {
  isVisible: boolean;
  onDismiss: () => void;
}

export function PrivacyDialog({ isVisible, onDismiss }: PrivacyDialogProps) {
  const { translate } = useTranslator();

  return (
    <AppDialog
      isVisible={isVisible}
      title={translate("settings.privacy")}
      onDismiss={onDismiss}
    >
      {PRIVACY_FACTS.map(({ name, icon }) => (
        <FeatureRow
          key={name}
          icon={icon}
          title={translate(`settings.privacyFacts.${name}.title`)}
          description={translate(`settings.privacyFacts.${name}.description`)}
        />
      ))}
      <ActionButton
        variant="secondary"
        label={translate("common.close")}
        onPress={onDismiss}
      />
    </AppDialog>
  );
}
