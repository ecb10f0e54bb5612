import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import type { PaletteColor } from "../theme/palettes";
import { SPACING } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

interface FieldMessageProps {
  message: string;
  color?: PaletteColor;
  icon?: LucideIcon;
}

/** A line of help below a control. */
export function FieldMessage({
  message,
  color = "textSecondary",
  icon,
}: FieldMessageProps) {
  return (
    <View style={styles.row}>
      {icon && <AppIcon icon={icon} color={color} size={14} />}
      <AppText variant="caption" color={color}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
});
