import { StyleSheet, View } from "react-native";
import { ActionButton } from "../../src/components/ActionButton";
import { AppText } from "../../src/components/AppText";
import { ButtonRow } from "../../src/components/ButtonRow";
import { ProgressBar } from "../../src/components/ProgressBar";
import { ScreenFrame } from "../../src/components/ScreenFrame";
import { SPACING } from "../../src/theme/tokens";
import type { ContractEnvironment } from "../contract/contractContext";
import {
  CONTRACT_CASES,
  type ContractResult,
} from "../contract/transcoderContract";
import { ContractCaseRow } from "./ContractCaseRow";
import { useContractRun } from "./useContractRun";

export interface ContractScreenProps {
  environment: ContractEnvironment;
  onOpenApp: () => void;
}

function formatSummary(results: ContractResult[]): string {
  if (results.length === 0) {
    return `${CONTRACT_CASES.length} cases. Keep the app open while they run.`;
  }
  return (["passed", "failed", "skipped"] as const)
    .map((status) => {
      const matches = results.filter((result) => result.status === status);
      return `${matches.length} ${status}`;
    })
    .join(" · ");
}

export function ContractScreen({
  environment,
  onOpenApp,
}: ContractScreenProps) {
  const { results, isRunning, runCases } = useContractRun(environment);

  return (
    <ScreenFrame
      header={
        <View style={styles.header}>
          <AppText role="heading" variant="title">
            Transcoder contract
          </AppText>
          <AppText color="textSecondary" isTabular>
            {formatSummary(results)}
          </AppText>
          <ProgressBar
            accessibilityLabel="Cases run"
            fraction={results.length / CONTRACT_CASES.length}
          />
        </View>
      }
      footer={
        <ButtonRow>
          <ActionButton
            variant="secondary"
            label="Open the app"
            isDisabled={isRunning}
            onPress={onOpenApp}
          />
          <ActionButton
            label="Run all cases"
            isLoading={isRunning}
            onPress={runCases}
          />
        </ButtonRow>
      }
    >
      {CONTRACT_CASES.map(({ title }, index) => (
        <ContractCaseRow
          key={title}
          title={title}
          result={results[index]}
          isRunning={isRunning && index === results.length}
        />
      ))}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, padding: SPACING.lg },
});
