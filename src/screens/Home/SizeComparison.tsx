import ArrowRight from "lucide-react-native/icons/arrow-right";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/ProgressBar";
import type { BatchSizes } from "../../domain/batchSizes";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";

interface SizeComparisonProps {
  sizes: BatchSizes;
}

export function SizeComparison({
  sizes: { beforeBytes, afterBytes, savedFraction, isEstimate },
}: SizeComparisonProps) {
  const { translate, formatBytes } = useTranslator();
  const before = formatBytes(beforeBytes);
  const after = formatBytes(afterBytes);

  return (
    <>
      <View
        accessible
        aria-label={translate(
          isEstimate
            ? "home.summary.approximateSizesLabel"
            : "home.summary.sizesLabel",
          { before, after },
        )}
        style={styles.sizes}
      >
        <AppText variant="figure">{before}</AppText>
        <AppIcon icon={ArrowRight} color="textSecondary" />
        <AppText variant="figure" color="primary">
          {isEstimate
            ? translate("home.summary.approximateSize", { size: after })
            : after}
        </AppText>
      </View>
      <ProgressBar fraction={1 - savedFraction} />
    </>
  );
}

const styles = StyleSheet.create({
  sizes: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
});
