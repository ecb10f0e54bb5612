import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { OutlinedCard } from "../../components/OutlinedCard";
import { SectionLabel } from "../../components/SectionLabel";
import { SPACING } from "../../theme/tokens";

interface SettingsGroupProps {
  label?: string;
  /** One row per child. */
  children: ReactNode;
}

export function SettingsGroup({ label, children }: SettingsGroupProps) {
  return (
    <View style={styles.group}>
      {label !== undefined && (
        <SectionLabel style={styles.label}>{label}</SectionLabel>
      )}
      <OutlinedCard style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider bold style={styles.divider} />}
            {row}
          </>
        ))}
      </OutlinedCard>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  label: { marginTop: SPACING.sm },
  card: { gap: 0, padding: 0 },
  divider: { marginHorizontal: SPACING.lg },
});
