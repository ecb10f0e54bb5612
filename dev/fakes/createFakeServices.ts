import type { EncoderCapabilities } from "../../src/types/media";
import type { DeviceLocale } from "../../src/types/preferences";
import type { AppServices } from "../../src/types/services";
import { createFakeBilling } from "../fakeBilling";
import { createFakeEncoder } from "../fakeEncoder";
import { createFakeBackgroundTask } from "./fakeBackgroundTask";
import { createFakeDevice } from "./fakeDevice";
import { createFakeFileStore, type FakeFileStore } from "./fakeFileStore";
import { createFakeMediaProbe } from "./fakeMediaProbe";
import { createFakeNotifications } from "./fakeNotifications";
import { createFakePhotoLibrary } from "./fakePhotoLibrary";
import { createFakePicker } from "./fakePicker";
import { createFakeStorage } from "./fakeStorage";

export interface FakeServicesOptions {
  isPro?: boolean;
  capabilities?: EncoderCapabilities;
  locales?: DeviceLocale[];
  /** What an earlier process left. */
  records?: Map<string, string>;
  fileStore?: FakeFileStore;
}

/** Every service as a fake with its controls. All of them settle without timers or I/O. */
export function createFakeServices({
  isPro = false,
  capabilities,
  locales,
  records,
  fileStore = createFakeFileStore(),
}: FakeServicesOptions = {}) {
  const mediaProbe = createFakeMediaProbe(fileStore, capabilities);
  const loggedErrors: unknown[] = [];
  const sharedUris: string[] = [];

  const services = {
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling({ isOwned: isPro }),
    device: createFakeDevice(locales),
    encoder: createFakeEncoder({
      getCapabilities: mediaProbe.getCapabilities,
      writeOutput: (path, _sourcePath, metadata) =>
        fileStore.writeFile(path, { content: path, metadata }),
    }),
    fileStore,
    mediaProbe,
    notifications: createFakeNotifications(),
    photoLibrary: createFakePhotoLibrary(),
    picker: createFakePicker(),
    storage: createFakeStorage(records),
    createId: (): string => crypto.randomUUID(),
    // Not a hash: the fake files are short enough to identify themselves.
    computeSha256: async (bytes) => new TextDecoder().decode(bytes),
    createThumbnail: async (videoUri): Promise<string | null> =>
      fileStore.addTemporaryFile({ content: videoUri, metadata: null }),
    async shareVideo(uri) {
      sharedUris.push(uri);
    },
    logError(error) {
      loggedErrors.push(error);
    },
  } satisfies AppServices;

  return { ...services, loggedErrors, sharedUris };
}
