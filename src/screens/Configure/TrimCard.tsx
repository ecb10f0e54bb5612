import { memo } from "react";

import { FieldMessage } from "../../components/FieldMessage";
import { ToneBanner } from "../../components/ToneBanner";
import { useIsPro } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { shortenFileName } from "../../utils/shortenFileName";
import { formatShortList } from "./formatShortList";
import { FormCard } from "./FormCard";
import { FormGroup } from "./FormGroup";
import { NumberFieldRow } from "./NumberFieldRow";
import type { FormController } from "./useSettingsDraft";

interface TrimCardProps {
  controller: FormController;
}

export const TrimCard = memo(function TrimCard({ controller }: TrimCardProps) {
  const { translate } = useTranslator();
  const isPro = useIsPro();
  const names = controller.estimate.outsideTrimNames;

  return (
    <FormCard>
      <FormGroup label={translate("configure.trim.label")} isLocked={!isPro}>
        <NumberFieldRow
          controller={controller}
          names={["trimStart", "trimEnd"]}
          isDisabled={!isPro}
        />
        {names.length > 0 ? (
          <ToneBanner
            tone="warning"
            title={translate("configure.problems.outsideTrim")}
            message={translate("configure.problems.outsideTrimMessage", {
              count: names.length,
              names: formatShortList(names, shortenFileName, translate),
            })}
          />
        ) : (
          <FieldMessage message={translate("configure.trim.hint")} />
        )}
      </FormGroup>
    </FormCard>
  );
});
