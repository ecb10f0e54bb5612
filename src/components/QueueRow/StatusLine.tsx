import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import type { PaletteColor } from "../../theme/palettes";
import { SPACING } from "../../theme/tokens";
import { AppIcon } from "../AppIcon";
import { AppText } from "../AppText";

interface StatusLineProps {
  text: string;
  color: PaletteColor;
  icon?: LucideIcon;
}

export function StatusLine({ text, color, icon }: StatusLineProps) {
  return (
    <View style={styles.line}>
      {icon && <AppIcon icon={icon} color={color} size={14} />}
      <AppText variant="captionStrong" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
