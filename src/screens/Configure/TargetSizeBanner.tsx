import { ActionButton } from "../../components/ActionButton";
import { ToneBanner } from "../../components/ToneBanner";
import { isTargetUnreachable } from "../../domain/batchEstimate";
import { formatTypedNumber } from "../../domain/typedNumber";
import { useTranslator } from "../../hooks/useTranslator";
import { shortenFileName } from "../../utils/shortenFileName";
import { formatShortList } from "./formatShortList";
import type { FormController } from "./useSettingsDraft";

interface TargetSizeBannerProps {
  controller: FormController;
}

export function TargetSizeBanner({ controller }: TargetSizeBannerProps) {
  const { translate, language } = useTranslator();
  const { estimate, changeText } = controller;
  const { targetTooSmallNames: names, minimumTargetMB: minimum } = estimate;

  return (
    names.length > 0 && (
      <ToneBanner
        tone={isTargetUnreachable(estimate) ? "error" : "warning"}
        title={translate("configure.problems.targetTooSmall")}
        message={translate("configure.problems.targetTooSmallMessage", {
          count: names.length,
          names: formatShortList(names, shortenFileName, translate),
          minimum,
        })}
      >
        <ActionButton
          variant="secondary"
          isCompact
          label={translate("configure.problems.useMinimum", { minimum })}
          onPress={() =>
            changeText("targetSizeMB", formatTypedNumber(minimum, language))
          }
        />
      </ToneBanner>
    )
  );
}
