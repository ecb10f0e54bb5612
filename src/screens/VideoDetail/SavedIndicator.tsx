import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppTheme } from "../../theme/themes";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "../../theme/tokens";

/** Takes the place of the save button, so that no duplicate can be requested. */
export function SavedIndicator() {
  const { palette } = useAppTheme();
  const label = useTranslator().translate("detail.saved");
  useAnnouncement(label);

  return (
    <View
      aria-live="polite"
      style={[styles.indicator, { backgroundColor: palette.successContainer }]}
    >
      <AppIcon icon={Check} color="success" size={18} />
      <AppText variant="bodyStrong" color="success" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
