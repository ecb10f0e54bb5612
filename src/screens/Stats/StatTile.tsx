import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { OutlinedCard } from "../../components/OutlinedCard";
import { SPACING } from "../../theme/tokens";

const MIN_WIDTH = 136;

interface StatTileProps {
  icon: LucideIcon;
  value: string;
  label: string;
}

/** With large text, each tile takes a whole line of its wrapping row. */
export function StatTile({ icon, value, label }: StatTileProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <OutlinedCard
      accessible
      style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <IconTile icon={icon} />
      <View>
        <AppText variant="figure">{value}</AppText>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: SPACING.md },
});
