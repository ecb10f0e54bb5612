import { getThumbnailAsync } from "expo-video-thumbnails";

// The library has no size option, so a low quality keeps a 4K frame's file small.
const JPEG_QUALITY = 0.4;

export async function createThumbnail(
  videoUri: string,
  timeSec: number,
): Promise<string> {
  const thumbnail = await getThumbnailAsync(videoUri, {
    time: Math.round(timeSec * 1000),
    quality: JPEG_QUALITY,
  });
  return thumbnail.uri;
}
