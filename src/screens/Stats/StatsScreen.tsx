import Film from "lucide-react-native/icons/film";
import TrendingDown from "lucide-react-native/icons/trending-down";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { ConfirmationDialog } from "../../components/ConfirmationDialog";
import { HeaderBar } from "../../components/HeaderBar";
import { ScreenFrame } from "../../components/ScreenFrame";
import { useStats } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import { SavingsHero } from "./SavingsHero";
import { StatTile } from "./StatTile";
import { StorageCard } from "./StorageCard";
import { useStorageCapacity } from "./useStorageCapacity";

export function StatsScreen() {
  const { translate, formatBytes, formatNumber } = useTranslator();
  const { totalVideos, totalBytesSaved } = useStats((state) => state.stats);
  const resetStats = useStats((state) => state.resetStats);
  const capacity = useStorageCapacity();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const isEmpty = totalVideos === 0;

  function handleConfirmReset() {
    setIsConfirmingReset(false);
    resetStats();
  }

  return (
    <ScreenFrame
      header={<HeaderBar title={translate("stats.title")} />}
      isFooterPlain
      footer={
        <ActionButton
          variant="danger"
          label={translate("stats.reset")}
          isDisabled={isEmpty}
          onPress={() => setIsConfirmingReset(true)}
        />
      }
    >
      <SavingsHero
        savedBytes={totalBytesSaved}
        caption={translate(
          isEmpty ? "stats.emptyCaption" : "stats.savedCaption",
        )}
      />
      <View style={styles.tiles}>
        <StatTile
          icon={Film}
          value={formatNumber(totalVideos)}
          label={translate("stats.videoCountLabel", { count: totalVideos })}
        />
        <StatTile
          icon={TrendingDown}
          value={formatBytes(isEmpty ? 0 : totalBytesSaved / totalVideos)}
          label={translate("stats.averageLabel")}
        />
      </View>
      {capacity && <StorageCard capacity={capacity} />}
      <ConfirmationDialog
        isVisible={isConfirmingReset}
        title={translate("stats.resetTitle")}
        message={translate("stats.resetMessage")}
        confirmLabel={translate("stats.reset")}
        isDestructive
        onConfirm={handleConfirmReset}
        onDismiss={() => setIsConfirmingReset(false)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
