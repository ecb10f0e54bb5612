import { useFocusEffect } from "@react-navigation/native";
import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppTheme } from "../theme/themes";
import { SPACING } from "../theme/tokens";

/** Receives the focused screen's footer height, so that toasts appear above it. */
export const FooterHeightContext = createContext<
  ((height: number) => void) | null
>(null);

interface ScreenFooterProps {
  children: ReactNode;
  isPlain: boolean;
}

export function ScreenFooter({ children, isPlain }: ScreenFooterProps) {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const reportHeight = use(FooterHeightContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      reportHeight?.(height);
      return () => reportHeight?.(0);
    }, [height, reportHeight]),
  );

  return (
    <View
      testID="screen-footer"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        {
          // The gap keeps the buttons off the keyboard and Android's navigation bar.
          paddingBottom: Math.max(insets.bottom + SPACING.sm, SPACING.md),
          paddingLeft: insets.left + SPACING.lg,
          paddingRight: insets.right + SPACING.lg,
        },
        !isPlain && {
          backgroundColor: palette.surface,
          borderTopColor: palette.outline,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: "transparent",
  },
});
