import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { ActionButton } from "../../components/ActionButton";
import { EmptyState } from "../../components/EmptyState";
import { IconTile } from "../../components/IconTile";
import { ScreenFrame } from "../../components/ScreenFrame";
import { useTranslator } from "../../hooks/useTranslator";

interface ErrorScreenProps {
  onRetry: () => void;
}

export function ErrorScreen({ onRetry }: ErrorScreenProps) {
  const { translate } = useTranslator();

  return (
    <ScreenFrame>
      <EmptyState
        illustration={
          <IconTile icon={TriangleAlert} tone="warning" size={72} />
        }
        title={translate("errors.unexpected.title")}
        message={translate("errors.unexpected.message")}
      >
        <ActionButton
          icon={RotateCw}
          label={translate("errors.unexpected.action")}
          onPress={onRetry}
        />
      </EmptyState>
    </ScreenFrame>
  );
}
