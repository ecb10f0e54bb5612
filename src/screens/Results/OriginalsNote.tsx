import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { useSummary } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";

export function OriginalsNote() {
  const { translate } = useTranslator();
  const replaceableCount = useSummary(
    (state) => state.summary.replaceableCount,
  );
  const hasTrimmedCopy = useSummary(
    (state) => state.summary.savedTrimmedCount > 0,
  );

  return (
    <View style={styles.note}>
      <View style={styles.line}>
        <AppIcon icon={ShieldCheck} color="success" size={16} />
        <AppText variant="caption" color="textSecondary">
          {translate("results.originalsUntouched")}
        </AppText>
      </View>
      {replaceableCount > 0 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {translate("results.deleteOriginals", { count: replaceableCount })}
        </AppText>
      )}
      {hasTrimmedCopy && (
        <AppText variant="caption" color="warning" isCentered>
          {translate("results.keepTrimmedOriginals")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
});
