import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { useAppTheme } from "../../theme/themes";
import {
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
} from "../../theme/tokens";
import type { CompressionSettings } from "../../types/settings";

interface PresetTileProps {
  icon: LucideIcon;
  name: string;
  description?: string;
  isSelected: boolean;
  settings: CompressionSettings;
  /** With it, the tile grows from this width to fill its row. */
  baseWidth?: number;
  onSelect: (settings: CompressionSettings) => void;
}

export const PresetTile = memo(function PresetTile({
  icon,
  name,
  description,
  isSelected,
  settings,
  baseWidth,
  onSelect,
}: PresetTileProps) {
  const { palette } = useAppTheme();

  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onSelect(settings)}
      style={({ pressed }) => [
        styles.tile,
        {
          backgroundColor: isSelected
            ? palette.primaryContainer
            : palette.surface,
          borderColor: isSelected ? palette.primary : palette.outline,
        },
        pressed && styles.pressed,
        baseWidth !== undefined && { flexGrow: 1, flexBasis: baseWidth },
      ]}
    >
      <AppIcon
        icon={isSelected ? Check : icon}
        color={isSelected ? "primary" : "textSecondary"}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  tile: {
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  text: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
