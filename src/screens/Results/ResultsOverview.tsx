import { StyleSheet, View } from "react-native";

import { ToneBanner } from "../../components/ToneBanner";
import { useSave, useSummary } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import { OriginalsNote } from "./OriginalsNote";
import { OutcomeCounts } from "./OutcomeCounts";
import { SaveReportBanner } from "./SaveReportBanner";
import { SavingsFigure } from "./SavingsFigure";

export function ResultsOverview() {
  const { translate } = useTranslator();
  const report = useSave((state) => state.saveAllReport);
  const skippedCount = useSummary((state) => state.summary.skippedCount);

  return (
    <View style={styles.overview}>
      <SavingsFigure />
      <OutcomeCounts />
      {report?.isFinished && <SaveReportBanner report={report} />}
      {skippedCount > 0 && (
        <ToneBanner
          tone="neutral"
          title={translate("results.skipped.title", { count: skippedCount })}
          message={translate("results.skipped.message", {
            count: skippedCount,
          })}
        />
      )}
      <OriginalsNote />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.md },
});
