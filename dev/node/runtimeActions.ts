import { stat } from "node:fs/promises";
import { basename } from "node:path";
import { pathToFileURL } from "node:url";
import type { PickedVideo } from "../../src/types/files";
import type { AppServices } from "../../src/types/services";
import {
  createAppRuntime,
  type AppRuntime,
} from "../../src/workflows/createAppRuntime";

/** Resolves once the entitlement is known, since it decides how many videos an import takes. */
export async function launchRuntime(services: AppServices) {
  const runtime = createAppRuntime(services);
  await runtime.launch();
  await runtime.purchases.refreshEntitlement();
  return runtime;
}

async function createPickedVideo(path: string): Promise<PickedVideo> {
  return {
    uri: pathToFileURL(path).href,
    name: basename(path),
    sizeBytes: (await stat(path)).size,
    sourceKind: "files",
    assetId: null,
  };
}

export async function importPaths(runtime: AppRuntime, paths: string[]) {
  await runtime.importer.importVideos(
    await Promise.all(paths.map(createPickedVideo)),
  );
}

export function waitForRunEnd({ stores }: AppRuntime): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = stores.batch.subscribe(resolveIfEnded);
    resolveIfEnded();

    function resolveIfEnded() {
      if (stores.batch.getState().batch.state !== "running") {
        unsubscribe();
        resolve();
      }
    }
  });
}
