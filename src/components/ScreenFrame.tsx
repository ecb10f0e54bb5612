import type { ReactNode, Ref } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppTheme } from "../theme/themes";
import { SPACING } from "../theme/tokens";
import { ScreenFooter } from "./ScreenFooter";

interface ScreenFrameProps {
  children?: ReactNode;
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Omits the footer's surface and border. */
  isFooterPlain?: boolean;
  /** Drawn behind everything, including the status bar. */
  background?: ReactNode;
  /** False for a screen with its own list, which then applies the padding and the bottom inset. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

export function ScreenFrame({
  children,
  header,
  footer,
  isFooterPlain = false,
  background,
  isScrollable = true,
  contentStyle,
  scrollRef,
}: ScreenFrameProps) {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      // Edge-to-edge Android does not resize the window either.
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already includes.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      {background && <View style={styles.background}>{background}</View>}
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            // The iOS numeric keypad has no key that dismisses it.
            keyboardDismissMode={Platform.OS === "ios" ? "on-drag" : "none"}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
      </View>
      {footer && <ScreenFooter isPlain={isFooterPlain}>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { position: "absolute", inset: 0, pointerEvents: "none" },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
