import Slider, { type SliderProps } from "@react-native-community/slider";
import { StyleSheet } from "react-native";

import { useAppTheme } from "../theme/themes";
import { MIN_TOUCH_SIZE } from "../theme/tokens";

interface AppSliderProps extends Omit<SliderProps, "ref"> {
  accessibilityLabel: string;
  /** The value as shown beside the slider, for screen readers. */
  valueText: string;
}

export function AppSlider({
  valueText,
  style,
  ...sliderProps
}: AppSliderProps) {
  const { palette } = useAppTheme();

  return (
    <Slider
      accessibilityValue={{ text: valueText }}
      thumbTintColor={palette.primary}
      minimumTrackTintColor={palette.primary}
      maximumTrackTintColor={palette.outline}
      tapToSeek
      {...sliderProps}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
