import { StyleSheet, View, type ViewProps } from "react-native";

import { useAppTheme } from "../theme/themes";
import { RADIUS, SPACING } from "../theme/tokens";

export function OutlinedCard({ style, ...viewProps }: ViewProps) {
  const { palette } = useAppTheme();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: palette.surface, borderColor: palette.outline },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
});
