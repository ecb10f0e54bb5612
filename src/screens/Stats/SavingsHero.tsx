import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { GradientFill } from "../../components/GradientFill";
import { SectionLabel } from "../../components/SectionLabel";
import { useTranslator } from "../../hooks/useTranslator";
import { GRADIENTS } from "../../theme/palettes";
import { useAppTheme } from "../../theme/themes";
import { RADIUS, SPACING } from "../../theme/tokens";

/** The logo's motif, as fractions of the drawing's height. */
const BAR_HEIGHTS = [1, 0.75, 0.47, 0.18];

interface SavingsHeroProps {
  savedBytes: number;
  caption: string;
}

/** Takes the screen's spare height, which its drawing fills. */
export function SavingsHero({ savedBytes, caption }: SavingsHeroProps) {
  const { palette } = useAppTheme();
  const { translate, formatBytes } = useTranslator();

  return (
    <View accessible style={styles.hero}>
      <GradientFill gradient={GRADIENTS.hero} />
      <View style={styles.drawing}>
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((fraction) => (
            <View
              key={fraction}
              style={[
                styles.bar,
                {
                  height: `${fraction * 100}%`,
                  backgroundColor: palette.onFill,
                },
              ]}
            />
          ))}
        </View>
      </View>
      <SectionLabel color="onFill">
        {translate("stats.savedLabel")}
      </SectionLabel>
      <AppText
        testID="total-saved"
        variant="figureHero"
        color="onFill"
        maxFontSizeMultiplier={1.1}
      >
        {formatBytes(savedBytes)}
      </AppText>
      <AppText color="onFill">{caption}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    gap: 6,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  drawing: { flexGrow: 1 },
  bars: {
    position: "absolute",
    top: 0,
    bottom: SPACING.lg,
    end: 0,
    aspectRatio: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    opacity: 0.2,
  },
  bar: { width: "17%", borderRadius: 999 },
});
