import type { TestVideo } from "../../dev/testing/createTestApp";

function createVideo(
  name: string,
  [width, height]: [number, number],
  durationSec: number,
  sizeMB: number,
) {
  const metadata = {
    width,
    height,
    durationSec,
    sizeBytes: sizeMB * 1_000_000,
    videoBitrateKbps: Math.round((sizeMB * 8000) / durationSec),
  };
  return { name, metadata } satisfies TestVideo;
}

/** A full free batch of typical phone videos. The third and the fifth are portrait. */
export const PHONE_VIDEOS = [
  createVideo("IMG_4021.MOV", [3840, 2160], 84, 512),
  createVideo("Mountain trail.mp4", [1920, 1080], 131, 268),
  createVideo("IMG_4107.MOV", [1080, 1920], 47, 96),
  createVideo("First snow.mp4", [3840, 2160], 38, 224),
  createVideo("Night sky.mp4", [1080, 1920], 65, 141),
];
