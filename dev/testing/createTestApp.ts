import type { PickedVideo } from "../../src/types/files";
import type { VideoMetadata } from "../../src/types/media";
import type { CompressionSettings } from "../../src/types/settings";
import type { VideoItem } from "../../src/types/video";
import { createAppRuntime } from "../../src/workflows/createAppRuntime";
import {
  createFakeServices,
  type FakeServicesOptions,
} from "../fakes/createFakeServices";
import { createMetadata, createSettings } from "../fixtures";

/** A file name, or a name with changes to the default metadata. Null metadata is an unreadable file. */
export type TestVideo =
  | string
  | {
      name: string;
      metadata?: Partial<VideoMetadata> | null;
      assetId?: string;
    };

// Captured at load, so that it also works under fake timers. Browsers lack setImmediate.
const scheduleTask: (task: () => void) => unknown =
  globalThis.setImmediate ?? setTimeout;

/** Resolves once the fakes' promises, and the work that follows them, have settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => scheduleTask(resolve));
}

/** "clip-1.mp4", "clip-2.mp4" and so on. */
export function createVideoNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `clip-${index + 1}.mp4`);
}

export type TestApp = ReturnType<typeof createTestApp>;

/** The real runtime over fakes, not launched yet. Each action resolves after its effects. */
export function createTestApp(options: FakeServicesOptions = {}) {
  const services = createFakeServices(options);
  const runtime = createAppRuntime(services);
  const { stores } = runtime;

  function createPick(video: TestVideo): PickedVideo {
    const {
      name,
      metadata: overrides = {},
      assetId = null,
    } = typeof video === "string" ? { name: video } : video;
    const metadata = overrides && createMetadata(overrides);
    return {
      uri: services.fileStore.addTemporaryFile({ content: name, metadata }),
      name,
      sizeBytes: metadata?.sizeBytes ?? 0,
      sourceKind: "photos",
      assetId,
    };
  }

  return {
    services,
    runtime,
    stores,
    createPick,

    async launch() {
      await runtime.launch();
      await flushPromises();
    },

    async importVideos(videos: TestVideo[]) {
      await runtime.importer.importVideos(videos.map(createPick));
      await flushPromises();
    },

    applySettings(overrides: Partial<CompressionSettings>) {
      stores.batch.getState().applySettings(createSettings(overrides));
    },

    async startBatch() {
      void runtime.queue.startBatch();
      await flushPromises();
    },

    /** Completes jobs until none is active. */
    async completeAllJobs(overrides?: Partial<VideoMetadata>) {
      await flushPromises();
      while (services.encoder.getActiveJobs().length > 0) {
        services.encoder
          .getActiveJobs()
          .forEach((job) => job.complete(overrides));
        await flushPromises();
      }
    },

    getVideo(name: string): VideoItem {
      const video = stores.videos
        .getState()
        .getVideos()
        .find((candidate) => candidate.name === name);
      if (!video) {
        throw new Error(`No video in the list has the name "${name}"`);
      }
      return video;
    },

    getStates: () =>
      stores.videos
        .getState()
        .getVideos()
        .map(({ state }) => state),

    /** The options for the next process after a kill. This app must not be used afterwards. */
    getRelaunchOptions: (): FakeServicesOptions => ({
      ...options,
      isPro: services.billing.ownership.status === "owned",
      records: new Map(services.storage.records),
      fileStore: services.fileStore,
    }),
  };
}

export async function launchTestApp(options?: FakeServicesOptions) {
  const app = createTestApp(options);
  await app.launch();
  return app;
}
