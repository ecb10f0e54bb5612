import { StyleSheet, Text, type TextProps } from "react-native";

import type { PaletteColor } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";
import { TEXT_VARIANTS, type TextVariant } from "../theme/typography";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: PaletteColor;
  isCentered?: boolean;
  /** Gives digits one width, for a value that changes. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const { palette } = useAppTheme();

  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without it, text in a row overflows instead of wrapping.
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
