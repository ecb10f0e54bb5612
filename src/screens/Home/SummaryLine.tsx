import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";

interface SummaryLineProps {
  children: ReactNode;
}

/** Puts its two children at opposite ends, or on two lines when they do not fit. */
export function SummaryLine({ children }: SummaryLineProps) {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    minHeight: 21,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
