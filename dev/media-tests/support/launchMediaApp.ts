import { fileURLToPath } from "node:url";
import type { Transcoder } from "../../../src/types/encoding";
import type { CompressionSettings } from "../../../src/types/settings";
import type { VideoItem } from "../../../src/types/video";
import { createSettings } from "../../fixtures";
import { createNodeServices } from "../../node/createNodeServices";
import {
  importPaths,
  launchRuntime,
  waitForRunEnd,
} from "../../node/runtimeActions";
import { inspectVideo } from "./inspectVideo";
import { createTemporaryDirectory } from "./temporaryDirectory";

interface MediaAppOptions {
  isPro?: boolean;
  transcoder?: Transcoder;
}

/** The app's runtime over real files and ffmpeg, with Pro unless `isPro` is false. */
export async function launchMediaApp({
  isPro = true,
  transcoder,
}: MediaAppOptions = {}) {
  const loggedErrors: unknown[] = [];
  const services = createNodeServices({
    rootDirectory: await createTemporaryDirectory(),
    isPro,
    transcoder,
    logError: (error) => loggedErrors.push(error),
  });
  const runtime = await launchRuntime(services);
  const { getVideos } = runtime.stores.videos.getState();

  return {
    runtime,
    services,
    getVideos,

    /** Resolves with the list once the run has ended. `settings` are changes to the default preset. */
    async compressFiles(
      paths: string[],
      settings?: Partial<CompressionSettings>,
    ) {
      runtime.stores.batch.getState().applySettings(createSettings(settings));
      await importPaths(runtime, paths);
      await runtime.queue.startBatch();
      await waitForRunEnd(runtime);
      return getVideos();
    },

    async inspectOutput(item: VideoItem | undefined) {
      if (!item?.output?.path) {
        throw new Error(`Video has no output: ${loggedErrors.join("\n")}`);
      }
      const uri = services.fileStore.getUri(item.output.path);
      return { item, ...(await inspectVideo(fileURLToPath(uri))) };
    },
  };
}

/** Compresses one file in an app of its own. It rejects unless there is an output. */
export async function compressVideo(
  path: string,
  settings?: Partial<CompressionSettings>,
  options?: MediaAppOptions,
) {
  const app = await launchMediaApp(options);
  const [item] = await app.compressFiles([path], settings);
  return app.inspectOutput(item);
}
