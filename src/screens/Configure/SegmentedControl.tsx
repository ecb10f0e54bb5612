import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { useAppTheme } from "../../theme/themes";
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
} from "../../theme/tokens";

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  isValueDisabled?: (value: Value) => boolean;
  /** Not called for the selected value. */
  onChange: (value: Value) => void;
}

/** Replaces Paper's SegmentedButtons, which truncates labels. These segments wrap. */
export function SegmentedControl<Value extends string | number | null>({
  accessibilityLabel,
  values,
  selectedValue,
  getLabel,
  isValueDisabled,
  onChange,
}: SegmentedControlProps<Value>) {
  const { palette } = useAppTheme();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: palette.surfaceVariant }]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const isDisabled = isValueDisabled?.(value) ?? false;
        return (
          <Pressable
            key={String(value)}
            role="radio"
            aria-label={getLabel(value)}
            aria-checked={isSelected}
            accessibilityHint={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => !isSelected && onChange(value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              isDisabled && styles.disabled,
            ]}
          >
            <View
              style={[
                styles.fill,
                isSelected && { backgroundColor: palette.primaryFill },
              ]}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? "onFill" : "textSecondary"}
                isCentered
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    padding: SEGMENT_INSET,
  },
  fill: {
    flexGrow: 1,
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADIUS.control - SEGMENT_INSET,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
