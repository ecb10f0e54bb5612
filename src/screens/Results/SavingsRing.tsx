import { useEffect, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";

import { GRADIENTS } from "../../theme/palettes";
import { useAppTheme } from "../../theme/themes";
import { SPACING } from "../../theme/tokens";

// In a 100 by 100 view box.
const RING_RADIUS = 46.5;
const STROKE_WIDTH = 6.5;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
/** Two half circles, clockwise from the top. */
const RING_PATH = `M50 ${50 - RING_RADIUS}a${RING_RADIUS} ${RING_RADIUS} 0 0 1 0 ${2 * RING_RADIUS}a${RING_RADIUS} ${RING_RADIUS} 0 0 1 0 ${-2 * RING_RADIUS}`;
const FILL_TIMING = { duration: 800 };

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SavingsRingProps {
  /** 0 to 1. */
  fraction: number;
  size: number;
  children: ReactNode;
}

export function SavingsRing({ fraction, size, children }: SavingsRingProps) {
  const { palette } = useAppTheme();
  const gradientId = useId();
  const [startColor, endColor] = GRADIENTS.brand;
  const shownFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - shownFraction.get()),
  }));

  useEffect(() => {
    shownFraction.set(withTiming(fraction, FILL_TIMING));
  }, [fraction, shownFraction]);

  return (
    <View accessible style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={startColor} />
              <Stop offset={1} stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Circle
            cx={50}
            cy={50}
            r={RING_RADIUS}
            fill="none"
            stroke={palette.outline}
            strokeWidth={STROKE_WIDTH}
          />
          {/* A round cap would draw a dot at zero length. */}
          {fraction > 0 && (
            <AnimatedPath
              d={RING_PATH}
              fill="none"
              stroke={`url(#${gradientId})`}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    marginVertical: SPACING.sm,
    padding: SPACING.lg,
  },
});
