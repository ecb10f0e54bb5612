import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { GRADIENTS } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";
import { GradientFill } from "./GradientFill";

const HEIGHT = 6;
const TIMING = {
  duration: 300,
  // Each progress event restarts the animation, so an ease-in would hold the bar back.
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

interface ProgressBarProps {
  /** 0 to 1. In a recycled list row, set `key` so that it does not ease from another video's value. */
  fraction: number;
  /** Without it the bar is decorative, and screen readers skip it. */
  accessibilityLabel?: string;
  /** A gray fill in place of the gradient. */
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  isMuted = false,
  style,
}: ProgressBarProps) {
  const { palette } = useAppTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, TIMING),
  }));

  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-hidden={accessibilityLabel === undefined}
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: palette.surfaceVariant }, style]}
    >
      <Animated.View
        style={[
          styles.bar,
          isMuted && { backgroundColor: palette.muted },
          fillStyle,
        ]}
      >
        {!isMuted && (
          <GradientFill gradient={GRADIENTS.progress} direction="horizontal" />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, borderRadius: HEIGHT / 2, overflow: "hidden" },
});
