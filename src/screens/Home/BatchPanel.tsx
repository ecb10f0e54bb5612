import { StyleSheet, View } from "react-native";

import { useBatch } from "../../hooks/useStores";
import { SPACING } from "../../theme/tokens";
import { BatchActions } from "./BatchActions";
import { RunSummary } from "./RunSummary";
import { SizeSummary } from "./SizeSummary";

interface BatchPanelProps {
  onAdd: () => void;
}

export function BatchPanel({ onAdd }: BatchPanelProps) {
  const isRunning = useBatch((state) => state.batch.state === "running");

  return (
    <View style={styles.panel}>
      {isRunning ? <RunSummary /> : <SizeSummary />}
      <BatchActions onAdd={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
