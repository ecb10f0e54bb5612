import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText";
import { OutlinedCard } from "../../components/OutlinedCard";
import { useSummary } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";

const OUTCOMES = [
  { state: "done", color: "success" },
  { state: "failed", color: "error" },
  { state: "cancelled", color: "text" },
] as const;

/** At a font scale of 1. A wider basis wraps the cards instead of their labels. */
const MIN_CARD_WIDTH = 84;

export function OutcomeCounts() {
  const { translate, formatNumber } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const summary = useSummary((state) => state.summary);

  return (
    <View style={styles.row}>
      {OUTCOMES.map(({ state, color }) => {
        const total = summary[`${state}Count`];
        const label = translate(`results.counts.${state}`);

        return (
          <OutlinedCard
            key={state}
            accessible
            aria-label={translate("results.counts.label", {
              state: label,
              total,
            })}
            style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
          >
            <AppText
              variant="figure"
              color={total > 0 ? color : "textSecondary"}
            >
              {formatNumber(total)}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {label}
            </AppText>
          </OutlinedCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  card: {
    flexGrow: 1,
    alignItems: "center",
    gap: 0,
    padding: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
