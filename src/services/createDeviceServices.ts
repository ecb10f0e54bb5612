import { Platform } from "react-native";
import { backgroundTaskModule } from "../../modules/background-task";
import { storeBillingModule } from "../../modules/store-billing";
import { videoTranscoderModule } from "../../modules/video-transcoder";
import type { AppServices } from "../types/services";
import { createBackgroundTask } from "./createBackgroundTask";
import { createDevice } from "./createDevice";
import { createEncoder } from "./createEncoder";
import { createKeyValueStorage } from "./createKeyValueStorage";
import { createNotifications } from "./createNotifications";
import { createStoreBilling } from "./createStoreBilling";
import { computeSha256, createId } from "./crypto";
import { createFileStore } from "./files/createFileStore";
import { createPhotoLibrary } from "./files/createPhotoLibrary";
import { createThumbnail } from "./files/createThumbnail";
import { createVideoPicker } from "./files/createVideoPicker";
import { shareVideo } from "./files/shareVideo";
import { createDeviceTranscoder } from "./transcoder/createDeviceTranscoder";

/** Call it once, before the first render. */
export function createDeviceServices(): AppServices {
  const fileStore = createFileStore();
  const transcoder = createDeviceTranscoder(videoTranscoderModule, logError);

  return {
    backgroundTask: createBackgroundTask(backgroundTaskModule),
    billing: createStoreBilling(
      storeBillingModule,
      logError,
      Platform.OS === "ios" ? "appStore" : "googlePlay",
    ),
    device: createDevice(logError),
    encoder: createEncoder({ transcoder, fileStore, logError }),
    fileStore,
    mediaProbe: transcoder,
    notifications: createNotifications(),
    photoLibrary: createPhotoLibrary(),
    picker: createVideoPicker(createId),
    storage: createKeyValueStorage(),
    createId,
    computeSha256,
    createThumbnail,
    shareVideo,
    logError,
  };
}

function logError(error: unknown): void {
  console.warn(error);
}
