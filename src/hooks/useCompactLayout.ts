import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Divides by the font scale, since large text leaves as little room as a small screen. */
export function useCompactLayout() {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
