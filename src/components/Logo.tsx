import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { GRADIENTS } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";
import { GradientFill } from "./GradientFill";

// In a 64 by 64 view box.
const BARS = [
  { x: 16, height: 36 },
  { x: 26, height: 27 },
  { x: 36, height: 17 },
  { x: 45, height: 6.5 },
];

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  const { palette } = useAppTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28 },
      ]}
    >
      <GradientFill gradient={GRADIENTS.brand} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 64 64">
          {BARS.map(({ x, height }) => (
            <Rect
              key={x}
              x={x}
              y={32 - height / 2}
              width={6}
              height={height}
              rx={3}
              fill={palette.onFill}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: "hidden" },
});
