import { HeaderBar } from "../../components/HeaderBar";
import { ScreenFrame } from "../../components/ScreenFrame";
import { useTranslator } from "../../hooks/useTranslator";

export function SettingsScreen() {
  const { translate } = useTranslator();

  return (
    <ScreenFrame header={<HeaderBar title={translate("settings.title")} />} />
  );
}
