import { HeaderBar } from "../../components/HeaderBar";
import { ScreenFrame } from "../../components/ScreenFrame";
import { useTranslator } from "../../hooks/useTranslator";

export function ConfigureScreen() {
  const { translate } = useTranslator();

  return (
    <ScreenFrame
      header={
        <HeaderBar leading="close" title={translate("configure.title")} />
      }
    />
  );
}
