import type { ColorMatrix, ColorMatrixRow } from "../types/media";
import type { CompressionSettings } from "../types/settings";

const BT709_LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722] as const;

type Channel = 0 | 1 | 2;

/** Returns null when the color is unchanged. */
export function createColorMatrix({
  brightness,
  contrast,
  saturation,
}: Pick<
  CompressionSettings,
  "brightness" | "contrast" | "saturation"
>): ColorMatrix | null {
  if (brightness === 0 && contrast === 1 && saturation === 1) {
    return null;
  }
  const offset = 0.5 * (1 - contrast) + brightness;
  const getGain = (row: Channel, column: Channel) =>
    contrast *
    ((1 - saturation) * BT709_LUMA_WEIGHTS[column] +
      (row === column ? saturation : 0));
  const createRow = (row: Channel): ColorMatrixRow => [
    getGain(row, 0),
    getGain(row, 1),
    getGain(row, 2),
    offset,
  ];
  return [createRow(0), createRow(1), createRow(2)];
}
