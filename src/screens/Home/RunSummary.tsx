import { AppText } from "../../components/AppText";
import { OutlinedCard } from "../../components/OutlinedCard";
import { ProgressBar } from "../../components/ProgressBar";
import { SectionLabel } from "../../components/SectionLabel";
import { useDevice, useProgress } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import type { DeviceState } from "../../store/deviceStore";
import { SummaryLine } from "./SummaryLine";

/** Promises no background time until the system has granted it. */
function selectHintKey({
  backgroundMode,
  notificationPermission,
}: DeviceState) {
  if (backgroundMode === "continuous" && notificationPermission === "granted") {
    return "continuousWithNotification";
  }
  return backgroundMode ?? "foregroundOnly";
}

export function RunSummary() {
  const { translate, formatBytes, formatPercent, formatRemainingTime } =
    useTranslator();
  const { doneCount, totalCount, savedBytes, fraction, etaSec } = useProgress(
    (state) => state.runProgress,
  );
  const hintKey = useDevice(selectHintKey);

  return (
    <OutlinedCard testID="batch-summary">
      <SummaryLine>
        <SectionLabel>
          {totalCount === 0
            ? translate("home.run.preparing")
            : translate("home.run.title", { doneCount, totalCount })}
        </SectionLabel>
        {etaSec !== null && (
          <AppText variant="caption" color="textSecondary" isTabular>
            {formatRemainingTime(etaSec)}
          </AppText>
        )}
      </SummaryLine>
      <SummaryLine>
        <AppText variant="figure" isTabular>
          {formatPercent(fraction)}
        </AppText>
        {savedBytes > 0 && (
          <AppText variant="bodyStrong" color="success">
            {translate("home.run.savedSoFar", {
              size: formatBytes(savedBytes),
            })}
          </AppText>
        )}
      </SummaryLine>
      <ProgressBar
        fraction={fraction}
        accessibilityLabel={translate("home.run.progressLabel")}
      />
      <AppText variant="caption" color="textSecondary">
        {translate(`home.run.hints.${hintKey}`)}
      </AppText>
    </OutlinedCard>
  );
}
