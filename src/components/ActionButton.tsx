import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";

import { TONES, type ColorPair } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";
import {
  BUTTON_HEIGHT,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

const VARIANT_COLORS = {
  primary: { content: "onFill", container: "primaryFill" },
  secondary: { content: "text", container: "surfaceVariant" },
  danger: TONES.error,
  text: { content: "primary" },
} satisfies Record<string, Partial<ColorPair>>;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Follows the label, such as a `ProBadge`. */
  badge?: ReactNode;
  /** Smaller text and padding, for headers and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Replaces the icon with an indicator and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Replaces Paper's Button, which truncates its label. */
export function ActionButton({
  label,
  onPress,
  variant = "primary",
  icon,
  badge,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ActionButtonProps) {
  const { palette } = useAppTheme();
  const colors =
    VARIANT_COLORS[isDisabled && variant === "primary" ? "secondary" : variant];

  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      borderless
      style={[
        styles.button,
        isCompact && styles.compact,
        "container" in colors && { backgroundColor: palette[colors.container] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={palette[colors.content]} />
        ) : (
          icon && <AppIcon icon={icon} color={colors.content} size={18} />
        )}
        <AppText
          variant={isCompact ? "captionStrong" : "bodyStrong"}
          color={colors.content}
          isCentered
        >
          {label}
        </AppText>
        {badge}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
});
