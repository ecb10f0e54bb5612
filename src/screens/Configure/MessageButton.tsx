import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, StyleSheet } from "react-native";

import { AppIcon } from "../../components/AppIcon";
import { FieldMessage } from "../../components/FieldMessage";
import type { PaletteColor } from "../../theme/palettes";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, SPACING } from "../../theme/tokens";

interface MessageButtonProps {
  message: string;
  color: PaletteColor;
  icon: LucideIcon;
  onPress: () => void;
}

/** A `FieldMessage` that opens what resolves it. */
export function MessageButton({
  onPress,
  ...messageProps
}: MessageButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={messageProps.message}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <FieldMessage {...messageProps} />
      <AppIcon icon={ChevronRight} color={messageProps.color} size={16} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    // The touch target overlaps the gaps around it.
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
