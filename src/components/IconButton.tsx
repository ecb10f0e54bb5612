import type { LucideIcon } from "lucide-react-native";
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import type { ColorPair } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";
import {
  BUTTON_HEIGHT,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
} from "../theme/tokens";
import { AppIcon } from "./AppIcon";

interface Appearance extends Partial<ColorPair> {
  /** The visible shape; the touch target is at least `MIN_TOUCH_SIZE`. */
  size: number;
  borderRadius: number;
  iconSize: number;
}

const VARIANTS = {
  plain: { size: 44, borderRadius: 22, iconSize: 22 },
  tonal: {
    size: 36,
    borderRadius: 18,
    iconSize: 16,
    container: "surfaceVariant",
  },
  primary: {
    size: 40,
    borderRadius: 20,
    iconSize: 18,
    container: "primaryFill",
    content: "onFill",
  },
  overlay: {
    size: 28,
    borderRadius: RADIUS.chip,
    iconSize: 14,
    container: "mediaScrim",
    content: "onFill",
  },
  /** Matches a secondary `ActionButton` beside it. */
  square: {
    size: BUTTON_HEIGHT,
    borderRadius: RADIUS.control,
    iconSize: 18,
    container: "surfaceVariant",
  },
} satisfies Record<string, Appearance>;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "plain",
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { palette } = useAppTheme();
  const { size, borderRadius, iconSize, container, content }: Appearance =
    VARIANTS[variant];
  const touchSize = Math.max(size, MIN_TOUCH_SIZE);

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.centered,
        { width: touchSize, height: touchSize },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View
        style={[
          styles.centered,
          { width: size, height: size, borderRadius },
          container && { backgroundColor: palette[container] },
        ]}
      >
        <AppIcon icon={icon} color={content} size={iconSize} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  pressed: { opacity: PRESSED_OPACITY, transform: [{ scale: 0.94 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
