import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { IconButton } from "../../components/IconButton";
import { OutlinedCard } from "../../components/OutlinedCard";
import { ProBadge } from "../../components/ProBadge";
import { useSettingsDetails } from "../../hooks/useSettingsDescription";
import { useTranslator } from "../../hooks/useTranslator";
import { PRESSED_OPACITY, SPACING } from "../../theme/tokens";
import type { CustomPreset } from "../../types/settings";

interface PresetRowProps {
  preset: CustomPreset;
  isApplied: boolean;
  isLocked: boolean;
  onPress: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function PresetRow({
  preset: { name, settings },
  isApplied,
  isLocked,
  onPress,
  onRename,
  onDelete,
}: PresetRowProps) {
  const { translate } = useTranslator();
  const details = useSettingsDetails(settings);

  return (
    <OutlinedCard style={styles.card}>
      <Pressable
        role="button"
        aria-label={
          isLocked ? translate("configure.lockedControl", { name }) : name
        }
        aria-selected={isApplied}
        accessibilityHint={details}
        onPress={onPress}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
          {isApplied && (
            <Badge
              tone="success"
              icon={Check}
              label={translate("presets.inUse")}
              style={styles.badge}
            />
          )}
        </View>
        {isLocked && <ProBadge />}
      </Pressable>
      {!isLocked && (
        <View style={styles.actions}>
          <IconButton
            variant="tonal"
            icon={Pencil}
            accessibilityLabel={translate("presets.renameLabel", { name })}
            onPress={onRename}
          />
          <IconButton
            variant="tonal"
            icon={Trash}
            accessibilityLabel={translate("presets.deleteLabel", { name })}
            onPress={onDelete}
          />
        </View>
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0 },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { flex: 1 },
  badge: { alignSelf: "flex-start", marginTop: SPACING.xs },
  actions: {
    flexDirection: "row",
    marginStart: -SPACING.sm,
    paddingEnd: SPACING.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
