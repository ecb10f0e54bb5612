import type { VideoSample } from "mediabunny";

import type { ColorMatrix, FrameSize } from "../../../src/types/media";

const MAX_CHANNEL_VALUE = 255;
const BYTES_PER_PIXEL = 4;

/** Returns a function that draws a frame with the matrix applied. */
export function createColorFilter(
  matrix: ColorMatrix,
  { width, height }: FrameSize,
) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) {
    throw new Error("OffscreenCanvas has no 2d context");
  }

  return (sample: VideoSample) => {
    sample.draw(context, 0, 0, width, height);
    const image = context.getImageData(0, 0, width, height);
    const { data } = image;
    for (let index = 0; index < data.length; index += BYTES_PER_PIXEL) {
      const red = data[index] ?? 0;
      const green = data[index + 1] ?? 0;
      const blue = data[index + 2] ?? 0;
      matrix.forEach((row, channel) => {
        data[index + channel] =
          row[0] * red +
          row[1] * green +
          row[2] * blue +
          row[3] * MAX_CHANNEL_VALUE;
      });
    }
    context.putImageData(image, 0, 0);
    return canvas;
  };
}
