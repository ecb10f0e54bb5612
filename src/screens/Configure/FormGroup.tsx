import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { ProBadge } from "../../components/ProBadge";
import { SectionLabel } from "../../components/SectionLabel";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useTranslator } from "../../hooks/useTranslator";
import { PRESSED_OPACITY, SPACING } from "../../theme/tokens";

interface FormGroupProps {
  label: string;
  /** Turns the whole group into one button that opens Upgrade. */
  isLocked?: boolean;
  /** Shown at the end of the label's row, unless the group is locked. */
  action?: ReactNode;
  children: ReactNode;
}

export function FormGroup({
  label,
  isLocked = false,
  action,
  children,
}: FormGroupProps) {
  const navigation = useAppNavigation();
  const { translate } = useTranslator();
  const header = (
    <View style={styles.header}>
      <SectionLabel>{label}</SectionLabel>
      {isLocked ? <ProBadge /> : action}
    </View>
  );

  return isLocked ? (
    <Pressable
      role="button"
      aria-label={translate("configure.lockedControl", { name: label })}
      onPress={() => navigation.navigate("Upgrade")}
      style={({ pressed }) => [styles.group, pressed && styles.pressed]}
    >
      {header}
      <View aria-hidden style={[styles.group, styles.lockedContent]}>
        {children}
      </View>
    </Pressable>
  ) : (
    <View style={styles.group}>
      {header}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  lockedContent: { opacity: 0.55, pointerEvents: "none" },
  pressed: { opacity: PRESSED_OPACITY },
});
