import VideoOff from "lucide-react-native/icons/video-off";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { SectionLabel } from "../../components/SectionLabel";
import { getDoneSizes } from "../../domain/batchSizes";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useSummary } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import { SavingsRing } from "./SavingsRing";

const RING_SIZE = { regular: 216, compact: 168 };
/** The ring grows with its text up to this scale, at which it still fits 320 points. */
const MAX_FONT_SCALE = 1.5;

export function SavingsFigure() {
  const { translate, formatBytes, formatPercent } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const { isShort } = useCompactLayout();
  const summary = useSummary((state) => state.summary);
  const sizes = getDoneSizes(summary);
  const size =
    RING_SIZE[isShort ? "compact" : "regular"] *
    Math.min(fontScale, MAX_FONT_SCALE);
  const textProps = { isCentered: true, maxFontSizeMultiplier: MAX_FONT_SCALE };

  if (sizes === null) {
    return (
      <SavingsRing fraction={0} size={size}>
        <AppIcon icon={VideoOff} color="textSecondary" size={32} />
        <AppText {...textProps} variant="bodyStrong" style={styles.emptyText}>
          {translate("results.ring.nothingCompressed")}
        </AppText>
      </SavingsRing>
    );
  }

  const hasSaving = summary.savedBytes > 0;
  return (
    <SavingsRing fraction={sizes.savedFraction} size={size}>
      <SectionLabel {...textProps}>
        {translate("results.ring.label")}
      </SectionLabel>
      <AppText {...textProps} variant={isShort ? "figure" : "figureLarge"}>
        {formatBytes(summary.savedBytes)}
      </AppText>
      <AppText
        {...textProps}
        variant="captionStrong"
        color={hasSaving ? "success" : "textSecondary"}
      >
        {hasSaving
          ? translate("results.ring.smaller", {
              percent: formatPercent(sizes.savedFraction),
            })
          : translate("results.ring.noSaving")}
      </AppText>
    </SavingsRing>
  );
}

const styles = StyleSheet.create({
  emptyText: { maxWidth: "80%", marginTop: SPACING.xs },
});
