import { getThumbnailAsync } from "expo-video-thumbnails";
import pLimit from "p-limit";

// The library has no size option, so a low quality keeps a 4K frame's file small.
const JPEG_QUALITY = 0.4;

// A decoded 4K frame takes 33 MB, and Android runs every call in parallel.
const runSerially = pLimit(1);

export async function createThumbnail(
  videoUri: string,
  timeSec: number,
): Promise<string> {
  const thumbnail = await runSerially(() =>
    getThumbnailAsync(videoUri, {
      time: Math.round(timeSec * 1000),
      quality: JPEG_QUALITY,
    }),
  );
  return thumbnail.uri;
}
