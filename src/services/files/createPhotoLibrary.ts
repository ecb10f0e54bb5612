import { File } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import { CodedError } from "../../types/errors";
import type { PhotoLibrary } from "../../types/files";
import { wrapNativeError } from "../nativeErrors";
import { isDiskFullError } from "./storageCapacity";

const ANDROID_11_API_LEVEL = 30;

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async saveVideo(uri) {
      // For a missing file, Android leaves an empty entry in the gallery.
      const file = new File(uri);
      if (!file.exists) {
        throw new CodedError("output_missing", `${uri} does not exist`);
      }
      if (!(await requestAddAccess())) {
        throw new CodedError("access_denied", "Add-only access was denied");
      }
      try {
        await Asset.create(uri);
      } catch (error) {
        const isDiskFull = await isDiskFullError(error, file.size);
        throw wrapNativeError(
          isDiskFull ? "not_enough_storage" : "save_failed",
          error,
        );
      }
    },
  };
}

async function requestAddAccess(): Promise<boolean> {
  // Android 11 and 12 would prompt for a permission that saving does not need.
  if (Platform.OS === "android" && Platform.Version >= ANDROID_11_API_LEVEL) {
    return true;
  }
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}
