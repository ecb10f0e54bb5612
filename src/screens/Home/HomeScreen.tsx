import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Logo } from "../../components/Logo";
import { ScreenFrame } from "../../components/ScreenFrame";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";

export function HomeScreen() {
  const { translate } = useTranslator();

  return (
    <ScreenFrame
      header={
        <View style={styles.header}>
          <Logo size={28} />
          <AppText role="heading" variant="title">
            {translate("common.appName")}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
