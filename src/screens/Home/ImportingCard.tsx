import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { OutlinedCard } from "../../components/OutlinedCard";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppTheme } from "../../theme/themes";
import { SPACING } from "../../theme/tokens";

export function ImportingCard() {
  const { palette } = useAppTheme();
  const { translate } = useTranslator();
  const title = translate("home.importing.title");
  useAnnouncement(title);

  return (
    <OutlinedCard accessible aria-live="polite" style={styles.card}>
      <ActivityIndicator aria-hidden color={palette.primary} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {translate("home.importing.message")}
        </AppText>
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  text: { flex: 1 },
});
