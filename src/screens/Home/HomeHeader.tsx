import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Crown from "lucide-react-native/icons/crown";
import Settings from "lucide-react-native/icons/settings";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { IconButton } from "../../components/IconButton";
import { Logo } from "../../components/Logo";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useIsPro } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, SPACING } from "../../theme/tokens";

export function HomeHeader() {
  const navigation = useAppNavigation();
  const { translate } = useTranslator();
  const { isNarrow } = useCompactLayout();
  const isPro = useIsPro();

  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Logo size={28} />
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.1}>
          {translate("common.appName")}
        </AppText>
      </View>
      <View style={styles.links}>
        {!isPro && (
          <Pressable
            role="button"
            aria-label={translate("common.goPro")}
            onPress={() => navigation.navigate("Upgrade")}
            style={({ pressed }) => [styles.upgrade, pressed && styles.pressed]}
          >
            <Badge
              tone="warning"
              icon={Crown}
              label={translate(isNarrow ? "common.pro" : "common.goPro")}
              style={styles.upgradeBadge}
            />
          </Pressable>
        )}
        <IconButton
          icon={ChartNoAxesColumn}
          accessibilityLabel={translate("home.openStats")}
          onPress={() => navigation.navigate("Stats")}
        />
        <IconButton
          icon={Settings}
          accessibilityLabel={translate("home.openSettings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingVertical: SPACING.xs,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  links: { flexDirection: "row", marginStart: "auto" },
  upgrade: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
  },
  upgradeBadge: { paddingHorizontal: 10, paddingVertical: 7 },
  pressed: { opacity: PRESSED_OPACITY },
});
