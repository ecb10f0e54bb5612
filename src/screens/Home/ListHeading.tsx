import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { SectionLabel } from "../../components/SectionLabel";
import { ToneBanner } from "../../components/ToneBanner";
import { useCanClearList } from "../../hooks/useCanClearList";
import { useBatch, useSummary } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import { ImportingCard } from "./ImportingCard";

interface ListHeadingProps {
  onClear: () => void;
}

export function ListHeading({ onClear }: ListHeadingProps) {
  const { translate } = useTranslator();
  const canClearList = useCanClearList();
  const batchState = useBatch((state) => state.batch.state);
  const isImporting = useBatch((state) => state.isImporting);
  const interruptedCount = useSummary(({ summary }) =>
    batchState === "interrupted" ? summary.resumableCount : 0,
  );

  return (
    <View style={styles.heading}>
      {interruptedCount > 0 && (
        <View style={styles.notice}>
          <ToneBanner
            tone="warning"
            title={translate("home.interrupted.title")}
            message={translate("home.interrupted.message", {
              count: interruptedCount,
            })}
          />
        </View>
      )}
      {isImporting && (
        <View style={styles.notice}>
          <ImportingCard />
        </View>
      )}
      {batchState !== "running" && (
        <View style={styles.titleRow}>
          <SectionLabel>{translate("home.list.title")}</SectionLabel>
          <ActionButton
            variant="text"
            isCompact
            label={translate("home.list.clear")}
            isDisabled={!canClearList}
            onPress={onClear}
            style={styles.clearButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg },
  notice: { paddingVertical: SPACING.xs },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  // Aligns the label, and not the button's padding, with the screen's margin.
  clearButton: { marginEnd: -SPACING.md },
});
