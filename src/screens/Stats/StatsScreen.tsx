import { HeaderBar } from "../../components/HeaderBar";
import { ScreenFrame } from "../../components/ScreenFrame";
import { useTranslator } from "../../hooks/useTranslator";

export function StatsScreen() {
  const { translate } = useTranslator();

  return (
    <ScreenFrame header={<HeaderBar title={translate("stats.title")} />} />
  );
}
