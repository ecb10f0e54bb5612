import { shareAsync } from "expo-sharing";
import { getNativeErrorCode } from "../nativeErrors";

/** Resolves alike for a share and a cancel, and possibly before the receiver has read `uri`. */
export async function shareVideo(uri: string): Promise<void> {
  try {
    await shareAsync(uri, { mimeType: "video/mp4", UTI: "public.mpeg-4" });
  } catch (error) {
    // A double tap on Android: the first call's sheet is already open.
    if (getNativeErrorCode(error) !== "ERR_SHARING_IN_PROGRESS") throw error;
  }
}
