import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { AppText } from "../../components/AppText";
import { OutlinedCard } from "../../components/OutlinedCard";
import { SectionLabel } from "../../components/SectionLabel";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type { VideoMetadata } from "../../types/media";
import { SizeRow, type FileSummary } from "./SizeRow";

interface ComparisonCardProps {
  source: VideoMetadata;
  result: FileSummary;
  /** `result` is a plan's estimate and not a file. */
  isEstimate?: boolean;
  children?: ReactNode;
}

export function ComparisonCard({
  source,
  result,
  isEstimate = false,
  children,
}: ComparisonCardProps) {
  const { translate, formatBytes, formatRatio } = useTranslator();
  const savedBytes = source.sizeBytes - result.sizeBytes;
  const largestBytes = Math.max(source.sizeBytes, result.sizeBytes);
  const section = isEstimate ? "detail.estimate" : "detail.result";
  const markEstimate = (value: string) =>
    isEstimate ? translate("detail.approximate", { value }) : value;

  return (
    <OutlinedCard style={styles.card}>
      {savedBytes > 0 ? (
        <View style={styles.figures}>
          <View accessible>
            <SectionLabel>{translate(`${section}.saving`)}</SectionLabel>
            <AppText
              variant="figure"
              color={isEstimate ? "primary" : "success"}
            >
              {markEstimate(formatBytes(savedBytes))}
            </AppText>
          </View>
          <View accessible style={styles.ratio}>
            <SectionLabel>{translate("detail.ratio")}</SectionLabel>
            <AppText variant="figure">
              {markEstimate(formatRatio(source.sizeBytes / result.sizeBytes))}
            </AppText>
          </View>
        </View>
      ) : (
        <View accessible style={styles.noSaving}>
          <AppText variant="heading" color="warning">
            {translate(`${section}.noSaving`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {translate(`${section}.noSavingMessage`)}
          </AppText>
        </View>
      )}
      <Divider bold />
      <SizeRow
        label={translate("detail.original")}
        file={source}
        sizeText={formatBytes(source.sizeBytes)}
        fraction={source.sizeBytes / largestBytes}
        isMuted
      />
      <SizeRow
        label={translate(isEstimate ? "detail.planned" : "detail.output")}
        file={result}
        sizeText={markEstimate(formatBytes(result.sizeBytes))}
        fraction={result.sizeBytes / largestBytes}
      />
      {children}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  ratio: { alignItems: "flex-end" },
  noSaving: { gap: 2 },
});
