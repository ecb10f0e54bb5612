import Lock from "lucide-react-native/icons/lock";

import { useTranslator } from "../hooks/useTranslator";
import { Badge } from "./Badge";

/** Marks a control that is locked on the free plan. */
export function ProBadge() {
  const { translate } = useTranslator();

  return (
    <Badge
      tone="warning"
      icon={Lock}
      label={translate("common.pro")}
      accessibilityLabel={translate("common.requiresPro")}
    />
  );
}
