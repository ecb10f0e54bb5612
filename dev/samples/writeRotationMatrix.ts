import { readFile, writeFile } from "node:fs/promises";
import type { Rotation } from "../../src/types/settings";

/** From the box type of a version 0 track header (ISO/IEC 14496-12). */
const MATRIX_OFFSET = 44;
const FIXED_POINT_ONE = 0x10000;

/**
 * Marks the first track of a fast-start MP4 as rotated, as a phone camera does.
 * ffmpeg has no option for this that both 5.x and 7.x accept.
 */
export async function writeRotationMatrix(path: string, rotation: Rotation) {
  const bytes = await readFile(path);
  const matrixOffset = bytes.indexOf("tkhd") + MATRIX_OFFSET;
  const radians = (rotation * Math.PI) / 180;
  const cosine = Math.round(Math.cos(radians));
  const sine = Math.round(Math.sin(radians));

  [cosine, sine, 0, -sine, cosine].forEach((value, index) => {
    bytes.writeInt32BE(value * FIXED_POINT_ONE, matrixOffset + index * 4);
  });
  await writeFile(path, bytes);
}
