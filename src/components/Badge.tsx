import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { TONES, type ColorPair } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";
import { RADIUS, SPACING } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

const BADGE_TONES = {
  ...TONES,
  // These two are opaque enough to overlap a video frame.
  filled: { content: "onFill", container: "primaryFill" },
  overlay: { content: "onFill", container: "mediaScrim" },
} satisfies Record<string, ColorPair>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof BADGE_TONES;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = "neutral",
  icon,
  accessibilityLabel,
  style,
}: BadgeProps) {
  const { palette } = useAppTheme();
  const { content, container } = BADGE_TONES[tone];

  return (
    <View
      style={[styles.badge, { backgroundColor: palette[container] }, style]}
    >
      {icon && <AppIcon icon={icon} color={content} size={12} />}
      <AppText variant="label" color={content} aria-label={accessibilityLabel}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
});
