import { useId } from "react";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { useAppTheme } from "../../theme/themes";

const HEIGHT = 380;

export function UpgradeGlow() {
  const { palette, dark } = useAppTheme();
  const gradientId = useId();

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
    >
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={50}
          cy={30}
          fx={50}
          fy={30}
          r={70}
        >
          <Stop
            offset={0}
            stopColor={palette.primaryFill}
            stopOpacity={dark ? 0.4 : 0.2}
          />
          <Stop offset={1} stopColor={palette.primaryFill} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
