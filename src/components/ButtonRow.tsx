import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/tokens";

interface ButtonRowProps {
  /** One button per child, without fragments. The last is the main action. */
  children: ReactNode;
}

/** Buttons that do not fit move to the next line, and every line is filled. */
export function ButtonRow({ children }: ButtonRowProps) {
  const buttons = Children.toArray(children);

  return (
    <View style={styles.row}>
      {Children.map(buttons, (button, index) => (
        <View
          style={[styles.cell, index === buttons.length - 1 && styles.mainCell]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
  // It takes nearly all the spare width of the line that it is on.
  mainCell: { flexGrow: 100 },
});
