import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Logo } from "../../components/Logo";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppTheme } from "../../theme/themes";
import { SPACING } from "../../theme/tokens";

const MARK_SIZE = 28;

interface UpgradeHeroProps {
  title: string;
  message: string;
  isUnlocked: boolean;
}

export function UpgradeHero({ title, message, isUnlocked }: UpgradeHeroProps) {
  const { palette } = useAppTheme();
  useAnnouncement(title);

  return (
    <View aria-live="polite" style={styles.hero}>
      <View style={styles.logo}>
        <Logo size={72} />
        {isUnlocked && (
          <View style={[styles.mark, { backgroundColor: palette.success }]}>
            <AppIcon icon={Check} color="background" size={15} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="figure" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: 6, paddingBottom: SPACING.sm },
  logo: { marginBottom: SPACING.md },
  mark: {
    position: "absolute",
    end: -SPACING.sm,
    bottom: -SPACING.sm,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MARK_SIZE / 2,
  },
});
