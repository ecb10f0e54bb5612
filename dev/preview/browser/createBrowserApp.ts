import { createEncoder } from "../../../src/services/createEncoder";
import { computeSha256 } from "../../../src/services/crypto";
import type { PickedVideo } from "../../../src/types/files";
import { createAppRuntime } from "../../../src/workflows/createAppRuntime";
import { createFakeEncoder } from "../../fakeEncoder";
import { createFakeServices } from "../../fakes/createFakeServices";
import { SAMPLE_VIDEOS, type SampleVideo } from "../../samples/sampleVideos";
import { getSampleUrl } from "../mediaUrls";
import { toDeviceLocale } from "../toDeviceLocale";
import { createBrowserFileStore } from "./createBrowserFileStore";
import { createLocalStorage } from "./createLocalStorage";
import { createWebCodecsTranscoder } from "./createWebCodecsTranscoder";
import { downloadFile, selectVideoFiles } from "./fileDialogs";
import { captureFrame } from "./readMedia";

const FAKE_TICK_INTERVAL_MS = 400;
/** The fake store's account, which outlives the page as a real one does. */
const OWNERSHIP_KEY = "slimreel-preview-ownership";

async function fetchSample({ fileName, name }: SampleVideo): Promise<File> {
  const blob = await (await fetch(getSampleUrl(fileName))).blob();
  return new File([blob], name, { type: blob.type });
}

export type BrowserApp = ReturnType<typeof createBrowserApp>;

/** The real runtime with real files and encoding. What only a phone has is a fake. */
export function createBrowserApp() {
  const fakes = createFakeServices({
    isPro: localStorage.getItem(OWNERSHIP_KEY) === "owned",
    locales: navigator.languages.map(toDeviceLocale),
  });
  addEventListener("pagehide", () =>
    localStorage.setItem(OWNERSHIP_KEY, fakes.billing.ownership.status),
  );

  // console.error would open Expo's error overlay for each expected failure.
  const logError = (error: unknown) => console.info(error);
  const fileStore = createBrowserFileStore();
  const transcoder = createWebCodecsTranscoder(fileStore);
  const realEncoder = createEncoder({ transcoder, fileStore, logError });
  const fakeEncoder = createFakeEncoder({
    getCapabilities: transcoder.getCapabilities,
    writeOutput: (path, sourcePath) =>
      fileStore.writeFile(
        fileStore.getUri(path),
        fileStore.readFile(fileStore.getUri(sourcePath)),
      ),
  });
  fakeEncoder.tickIntervalMs = FAKE_TICK_INTERVAL_MS;
  let selectedEncoder = realEncoder;

  const createPick = (file: File): PickedVideo => ({
    uri: fileStore.addTemporaryFile(file),
    name: file.name,
    sizeBytes: file.size,
    sourceKind: "files",
    assetId: null,
  });

  const runtime = createAppRuntime({
    ...fakes,
    fileStore,
    logError,
    computeSha256,
    mediaProbe: transcoder,
    storage: createLocalStorage(),
    encoder: {
      start: (...args) => selectedEncoder.start(...args),
      // The selection can change while a job is active.
      cancel(id) {
        realEncoder.cancel(id);
        fakeEncoder.cancel(id);
      },
    },
    // The fakes stay in the call path, for the failures that the dev panel selects.
    picker: {
      ...fakes.picker,
      async pickVideos(sourceKind) {
        await fakes.picker.pickVideos(sourceKind);
        const files = await selectVideoFiles();
        return files.map((file) => ({ ...createPick(file), sourceKind }));
      },
    },
    photoLibrary: {
      async saveVideo(uri) {
        await fakes.photoLibrary.saveVideo(uri);
        downloadFile(uri);
      },
    },
    shareVideo: async (uri) => downloadFile(uri),
    async createThumbnail(videoUri, timeSec) {
      const jpeg = await captureFrame(fileStore.readFile(videoUri), timeSec);
      return jpeg && fileStore.addTemporaryFile(jpeg);
    },
  });

  return {
    runtime,
    fakes: { ...fakes, encoder: fakeEncoder },

    selectFakeEncoder(isFake: boolean) {
      selectedEncoder = isFake ? fakeEncoder : realEncoder;
    },

    async importSamples() {
      const files = await Promise.all(SAMPLE_VIDEOS.map(fetchSample));
      await runtime.importer.importVideos(files.map(createPick));
    },
  };
}
