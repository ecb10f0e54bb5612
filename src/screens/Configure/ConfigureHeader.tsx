import { memo } from "react";
import { Keyboard } from "react-native";

import { HeaderBar } from "../../components/HeaderBar";
import { ProBadge } from "../../components/ProBadge";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useIsPro } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";

export const ConfigureHeader = memo(function ConfigureHeader() {
  const navigation = useAppNavigation();
  const { translate } = useTranslator();
  const isPro = useIsPro();

  function handleOpenPresets() {
    Keyboard.dismiss();
    navigation.navigate(isPro ? "Presets" : "Upgrade");
  }

  return (
    <HeaderBar
      leading="close"
      title={translate("configure.title")}
      action={{
        label: translate("presets.title"),
        badge: !isPro && <ProBadge />,
        accessibilityHint: isPro ? undefined : translate("common.requiresPro"),
        onPress: handleOpenPresets,
      }}
    />
  );
});
