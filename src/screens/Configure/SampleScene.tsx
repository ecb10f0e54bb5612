import { Circle, G, Path, Rect } from "react-native-svg";

import type { FrameSize } from "../../types/media";

const SCENE_SIZE = { width: 160, height: 90 };

/** The drawing's own colors, the same in both themes. */
const SCENE_COLORS = {
  sky: "#5ab8e6",
  sun: "#ffd66b",
  farHills: "#3d7fb0",
  nearHills: "#2f8f68",
  field: "#8cc152",
  roof: "#d9483b",
  wall: "#f6ecd9",
};

/** A landscape for the preview of an empty list. It fills the given size. */
export function SampleScene({ width, height }: FrameSize) {
  return (
    <G
      transform={`scale(${width / SCENE_SIZE.width} ${height / SCENE_SIZE.height})`}
    >
      <Rect {...SCENE_SIZE} fill={SCENE_COLORS.sky} />
      <Circle cx={122} cy={24} r={13} fill={SCENE_COLORS.sun} />
      <Path
        d="M0 58 36 22 66 52 94 34 128 60 160 44V90H0Z"
        fill={SCENE_COLORS.farHills}
      />
      <Path d="M0 64Q40 48 84 64T160 62V90H0Z" fill={SCENE_COLORS.nearHills} />
      <Path d="M0 82Q70 62 160 78V90H0Z" fill={SCENE_COLORS.field} />
      <Rect x={102} y={66} width={18} height={12} fill={SCENE_COLORS.wall} />
      <Path d="M99 67 111 57 123 67Z" fill={SCENE_COLORS.roof} />
    </G>
  );
}
