import { StyleSheet, View } from "react-native";
import { AppText } from "../../src/components/AppText";
import { Badge } from "../../src/components/Badge";
import { OutlinedCard } from "../../src/components/OutlinedCard";
import { SPACING } from "../../src/theme/tokens";
import type { ContractResult } from "../contract/transcoderContract";

const STATUS_BADGES = {
  waiting: { label: "Not run", tone: "neutral" },
  running: { label: "Running", tone: "primary" },
  passed: { label: "Passed", tone: "success" },
  failed: { label: "Failed", tone: "error" },
  skipped: { label: "Skipped", tone: "neutral" },
} as const;

interface ContractCaseRowProps {
  title: string;
  result: ContractResult | undefined;
  isRunning: boolean;
}

function formatTiming({ elapsedMs, speedRatio }: ContractResult): string {
  const elapsed = `${(elapsedMs / 1000).toFixed(2)} s`;
  return speedRatio === null
    ? elapsed
    : `${elapsed} · ${speedRatio.toFixed(1)}× real time`;
}

export function ContractCaseRow({
  title,
  result,
  isRunning,
}: ContractCaseRowProps) {
  const status = result?.status ?? (isRunning ? "running" : "waiting");

  return (
    <OutlinedCard style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong">{title}</AppText>
        <Badge {...STATUS_BADGES[status]} />
      </View>
      {result && status !== "skipped" && (
        <AppText variant="caption" color="textSecondary" isTabular>
          {formatTiming(result)}
        </AppText>
      )}
      {result?.message && (
        <AppText
          selectable
          variant="caption"
          color={status === "failed" ? "error" : "textSecondary"}
        >
          {result.message}
        </AppText>
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
});
