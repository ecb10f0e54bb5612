import { useId } from "react";
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";

import { useAppTheme } from "../../theme/themes";

const VIEW_BOX = { width: 260, height: 170 };

/** A picture's own colors, the same in both themes. */
const SCENE_COLORS = {
  skyTop: "#7c3aed",
  skyBottom: "#fb9a62",
  sun: "#ffe29a",
  farRidge: "#2e1a66",
  nearRidge: "#190d3f",
};

interface SceneProps {
  skyGradientId: string;
  transform: string;
}

/** A video frame of 120 by 104 with corners of radius 12. */
function Scene({ skyGradientId, transform }: SceneProps) {
  return (
    <G transform={transform}>
      <Rect width={120} height={104} rx={12} fill={`url(#${skyGradientId})`} />
      <Circle cx={76} cy={46} r={12} fill={SCENE_COLORS.sun} />
      <Path
        d="M0 72 32 42 55 68 76 51 120 84V92H0Z"
        fill={SCENE_COLORS.farRidge}
      />
      <Path
        d="M0 88Q30 76 60 85T120 86V92A12 12 0 0 1 108 104H12A12 12 0 0 1 0 92Z"
        fill={SCENE_COLORS.nearRidge}
      />
    </G>
  );
}

interface EmptyIllustrationProps {
  height: number;
}

export function EmptyIllustration({ height }: EmptyIllustrationProps) {
  const { palette } = useAppTheme();
  const skyGradientId = useId();

  return (
    <Svg
      width={(height * VIEW_BOX.width) / VIEW_BOX.height}
      height={height}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Defs>
        <LinearGradient id={skyGradientId} x1={0} y1={0} x2={0} y2={0.75}>
          <Stop offset={0} stopColor={SCENE_COLORS.skyTop} />
          <Stop offset={1} stopColor={SCENE_COLORS.skyBottom} />
        </LinearGradient>
      </Defs>
      <Circle
        cx={130}
        cy={85}
        r={82}
        fill={palette.primaryFill}
        fillOpacity={0.16}
      />
      <Scene
        skyGradientId={skyGradientId}
        transform="translate(8 40) rotate(-7)"
      />
      <Scene
        skyGradientId={skyGradientId}
        transform="translate(190 60) rotate(7) scale(0.46)"
      />
      <G
        fill="none"
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="m146 73 11 12-11 12m14-24 11 12-11 12"
          stroke={palette.primary}
        />
        <Circle cx={240} cy={63} r={12} fill={palette.success} />
        <Path
          d="m235 63 3.5 3.5 6.5-7"
          stroke={palette.background}
          strokeWidth={2.5}
        />
      </G>
    </Svg>
  );
}
