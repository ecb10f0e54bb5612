import { StyleSheet, View } from "react-native";

import { AppSlider } from "../../components/AppSlider";
import { AppText } from "../../components/AppText";
import { SPACING } from "../../theme/tokens";

interface SliderRowProps {
  label: string;
  value: number;
  valueText: string;
  range: { min: number; max: number };
  step: number;
  isDisabled?: boolean;
  onChange: (value: number) => void;
}

/** The native slider counts whole steps, since its 32-bit floats would miss the neutral value. */
export function SliderRow({
  label,
  value,
  valueText,
  range: { min, max },
  step,
  isDisabled = false,
  onChange,
}: SliderRowProps) {
  const getStepIndex = (stepValue: number) =>
    Math.round((stepValue - min) / step);

  function handleValueChange(stepIndex: number) {
    if (Math.round(stepIndex) !== getStepIndex(value)) {
      onChange(Number((min + Math.round(stepIndex) * step).toFixed(2)));
    }
  }

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText>{label}</AppText>
        <AppText color="textSecondary" isTabular>
          {valueText}
        </AppText>
      </View>
      <AppSlider
        accessibilityLabel={label}
        valueText={valueText}
        maximumValue={getStepIndex(max)}
        step={1}
        value={getStepIndex(value)}
        disabled={isDisabled}
        onValueChange={handleValueChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});
