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

export const LONG_NAME_VIDEOS = [
  "Screen_Recording_20250614_183022_Video_Player_final_export_v2.mp4",
  "Grandparents' golden anniversary, speeches and first dance (part 2).mov",
  "家族旅行の思い出・北海道の富良野でラベンダー畑を歩いた日の記録.mp4",
] as const;
