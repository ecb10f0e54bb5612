import Film from "lucide-react-native/icons/film";
import TrendingDown from "lucide-react-native/icons/trending-down";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { ConfirmationDialog } from "../../components/ConfirmationDialog";
import { GradientFill } from "../../components/GradientFill";
import { HeaderBar } from "../../components/HeaderBar";
import { ScreenFrame } from "../../components/ScreenFrame";
import { SectionLabel } from "../../components/SectionLabel";
import { useStats } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { GRADIENTS } from "../../theme/palettes";
import { RADIUS, SPACING } from "../../theme/tokens";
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
      <View accessible style={styles.hero}>
        <GradientFill gradient={GRADIENTS.hero} />
        <SectionLabel color="onFill">
          {translate("stats.savedLabel")}
        </SectionLabel>
        <AppText
          testID="total-saved"
          variant="figureHero"
          color="onFill"
          maxFontSizeMultiplier={1.1}
        >
          {formatBytes(totalBytesSaved)}
        </AppText>
        <AppText color="onFill">
          {translate(isEmpty ? "stats.emptyCaption" : "stats.savedCaption")}
        </AppText>
      </View>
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
  hero: {
    gap: 6,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
