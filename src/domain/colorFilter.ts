import type { ColorMatrix, ColorMatrixRow } from "../types/media";

const GAMMA = 2.2;
const DARK_GRAY = 0.3;
const LIGHT_GRAY = 0.7;
const ALPHA_ROW = [0, 0, 0, 1, 0];

function convertToLinear(value: number): number {
  return Math.sign(value) * Math.abs(value) ** GAMMA;
}

/** No exact equivalent exists; this row gives the same result for `DARK_GRAY` and `LIGHT_GRAY`. */
function fitRowToLinearLight(row: ColorMatrixRow): ColorMatrixRow {
  const [red, green, blue, offset] = row;
  const grayGain = red + green + blue;
  const darkResult = convertToLinear(grayGain * DARK_GRAY + offset);
  const lightResult = convertToLinear(grayGain * LIGHT_GRAY + offset);
  const linearGain =
    (lightResult - darkResult) /
    (convertToLinear(LIGHT_GRAY) - convertToLinear(DARK_GRAY));
  const scale = grayGain === 0 ? 0 : linearGain / grayGain;

  return [
    red * scale,
    green * scale,
    blue * scale,
    darkResult - linearGain * convertToLinear(DARK_GRAY),
  ];
}

/** The 20 values of an SVG feColorMatrix that is evaluated in `colorSpace`. */
export function getColorFilterValues(
  matrix: ColorMatrix,
  colorSpace: "gamma" | "linear",
): number[] {
  const rows =
    colorSpace === "linear" ? matrix.map(fitRowToLinearLight) : matrix;
  return rows
    .flatMap(([red, green, blue, offset]) => [red, green, blue, 0, offset])
    .concat(ALPHA_ROW);
}
