import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/tokens";
import { AppText } from "./AppText";

interface EmptyStateProps {
  /** A drawing, or an `IconTile` of size 72. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons, stacked at full width. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <View style={styles.group}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.xl,
    padding: 20,
  },
  illustration: { alignItems: "center" },
  group: { gap: SPACING.sm },
});
