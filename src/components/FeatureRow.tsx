import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/tokens";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function FeatureRow({ icon, title, description }: FeatureRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  text: { flex: 1 },
});
