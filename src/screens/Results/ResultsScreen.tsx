import { HeaderBar } from "../../components/HeaderBar";
import { ScreenFrame } from "../../components/ScreenFrame";
import { useTranslator } from "../../hooks/useTranslator";

export function ResultsScreen() {
  const { translate } = useTranslator();

  return (
    <ScreenFrame
      header={<HeaderBar leading="close" title={translate("results.title")} />}
    />
  );
}
