import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, StyleSheet, View } from "react-native";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { OutlinedCard } from "../../components/OutlinedCard";
import { SectionLabel } from "../../components/SectionLabel";
import { hasBatchResults } from "../../domain/batchAction";
import { getBatchSizes } from "../../domain/batchSizes";
import { getOutputCodec } from "../../domain/encodingPlan";
import { getVideoLimit } from "../../domain/tierLimits";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useSettingsDescription } from "../../hooks/useSettingsDescription";
import { useBatch, useIsPro, useSummary } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { PRESSED_OPACITY } from "../../theme/tokens";
import { SizeComparison } from "./SizeComparison";
import { SummaryLine } from "./SummaryLine";

/** A smaller saving rounds to 0%. */
const MIN_SHOWN_FRACTION = 0.005;

export function SizeSummary() {
  const navigation = useAppNavigation();
  const { translate, formatPercent } = useTranslator();
  const { state: batchState, settings } = useBatch((state) => state.batch);
  const { summary, capabilities } = useSummary((state) => state);
  const settingsDescription = useSettingsDescription(settings);
  const limit = getVideoLimit(useIsPro());

  const { videoCount, loadingCount } = summary;
  const sizes = getBatchSizes(summary);
  const hasResults = hasBatchResults(batchState, summary);

  const card = (
    <OutlinedCard testID="batch-summary">
      <SummaryLine>
        <SectionLabel>
          {limit === Infinity || videoCount > limit
            ? translate("home.summary.videoCount", { count: videoCount })
            : translate("home.summary.videoCountOfLimit", {
                videoCount,
                limit,
              })}
        </SectionLabel>
        {sizes && sizes.savedFraction >= MIN_SHOWN_FRACTION && (
          <Badge
            tone="success"
            label={translate(
              sizes.isEstimate
                ? "home.summary.approximatelySmaller"
                : "home.summary.smaller",
              { percent: formatPercent(sizes.savedFraction) },
            )}
          />
        )}
      </SummaryLine>
      {sizes ? (
        <SizeComparison sizes={sizes} />
      ) : (
        <AppText variant="title" color="textSecondary" style={styles.noSizes}>
          {translate(
            loadingCount > 0
              ? "home.summary.estimating"
              : "home.summary.noEstimate",
          )}
        </AppText>
      )}
      <SummaryLine>
        <AppText variant="caption" color="textSecondary">
          {settingsDescription}
        </AppText>
        {hasResults && (
          <View style={styles.link}>
            <AppText variant="captionStrong" color="primary">
              {translate("home.summary.seeResults")}
            </AppText>
            <AppIcon icon={ChevronRight} color="primary" size={14} />
          </View>
        )}
      </SummaryLine>
      {getOutputCodec(settings, capabilities) !== settings.codec && (
        <AppText variant="caption" color="warning">
          {translate("home.summary.hevcUnavailable")}
        </AppText>
      )}
    </OutlinedCard>
  );

  return hasResults ? (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Results")}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {card}
    </Pressable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  // As high as the sizes and their bar, so the list does not move when they arrive.
  noSizes: { paddingVertical: 10 },
  link: { flexDirection: "row", alignItems: "center" },
  pressed: { opacity: PRESSED_OPACITY },
});
