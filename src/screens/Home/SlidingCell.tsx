import { useLayoutEffect, useRef, type Ref } from "react";
import type { View, ViewProps, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const SLIDE_TIMING = { duration: 250 };

interface SlidingCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
  style: ViewStyle & { top: number };
}

/**
 * A FlashList cell that slides up when a row above it is removed. A layout
 * transition would also animate every cell that scrolling recycles.
 */
export function SlidingCell({ index, style, ...viewProps }: SlidingCellProps) {
  const { top } = style;
  const previous = useRef({ index, top });
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useLayoutEffect(() => {
    // Recycling changes the index by at least the number of visible rows.
    if (index === previous.current.index - 1) {
      offset.set(previous.current.top - top);
      offset.set(withTiming(0, SLIDE_TIMING));
    }
    previous.current = { index, top };
  }, [index, offset, top]);

  return <Animated.View {...viewProps} style={[style, slideStyle]} />;
}
