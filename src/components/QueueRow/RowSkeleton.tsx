import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useAppTheme } from "../../theme/themes";
import { SPACING } from "../../theme/tokens";

const PULSE_TIMING = { duration: 800 };

export function RowSkeleton() {
  const { palette } = useAppTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const color = { backgroundColor: palette.outline };

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, PULSE_TIMING), -1, true));
  }, [opacity]);

  return (
    <Animated.View aria-hidden style={[styles.lines, pulseStyle]}>
      <View style={[styles.line, styles.longLine, color]} />
      <View style={[styles.line, styles.shortLine, color]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md, paddingVertical: SPACING.xs },
  line: { height: 10, borderRadius: 5 },
  longLine: { width: "70%" },
  shortLine: { width: "40%" },
});
