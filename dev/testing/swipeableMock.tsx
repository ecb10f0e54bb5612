import { useImperativeHandle, useState } from "react";
import { View } from "react-native";
import type {
  SwipeableProps,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useSharedValue } from "react-native-reanimated";

const DIRECTIONS = {
  LEFT: "left",
  RIGHT: "right",
} as unknown as typeof SwipeDirection;

/**
 * Simulates only a complete swipe to the left, which reveals the right actions:
 * `fireEvent(elementInRow, "swipeLeft")`. It is ignored while `enabled` is false.
 */
function Swipeable({
  ref,
  children,
  enabled = true,
  ...props
}: SwipeableProps) {
  const [isOpen, setIsOpen] = useState(false);
  const progress = useSharedValue(1);
  const translation = useSharedValue(0);

  const methods = {
    openLeft() {
      throw new Error("The Swipeable mock does not simulate left actions.");
    },
    openRight() {
      setIsOpen(true);
      props.onSwipeableWillOpen?.(DIRECTIONS.LEFT);
      props.onSwipeableOpen?.(DIRECTIONS.LEFT);
    },
    close() {
      setIsOpen(false);
      props.onSwipeableWillClose?.(DIRECTIONS.RIGHT);
      props.onSwipeableClose?.(DIRECTIONS.RIGHT);
    },
    reset: () => setIsOpen(false),
  };
  useImperativeHandle(ref, () => methods);

  const gestureProps = {
    onSwipeLeft() {
      if (enabled) {
        props.onSwipeableOpenStartDrag?.(DIRECTIONS.LEFT);
        methods.openRight();
      }
    },
  };

  return (
    <View testID={props.testID} {...gestureProps}>
      {children}
      {isOpen && props.renderRightActions?.(progress, translation, methods)}
    </View>
  );
}

export const swipeableMock = { default: Swipeable, SwipeDirection: DIRECTIONS };
