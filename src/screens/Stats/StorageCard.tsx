import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { OutlinedCard } from "../../components/OutlinedCard";
import { ProgressBar } from "../../components/ProgressBar";
import { SectionLabel } from "../../components/SectionLabel";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type { StorageCapacity } from "../../types/files";

interface StorageCardProps {
  capacity: StorageCapacity;
}

export function StorageCard({
  capacity: { freeBytes, totalBytes },
}: StorageCardProps) {
  const { translate, formatBytes } = useTranslator();

  return (
    <OutlinedCard accessible>
      <View style={styles.titleRow}>
        <SectionLabel>{translate("stats.storageLabel")}</SectionLabel>
        <AppText variant="captionStrong">
          {translate("stats.storageFree", {
            free: formatBytes(freeBytes),
            total: formatBytes(totalBytes),
          })}
        </AppText>
      </View>
      <ProgressBar fraction={1 - freeBytes / totalBytes} />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
