import { StyleSheet } from "react-native";

import { AppText, type AppTextProps } from "./AppText";

export function SectionLabel({ style, ...textProps }: AppTextProps) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      {...textProps}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 1, textTransform: "uppercase" },
});
