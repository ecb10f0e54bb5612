import { createStores } from "../store/createStores";
import { persistStores } from "../store/persistence/persistStores";
import { createRecordWriter } from "../store/persistence/recordWriter";
import { restoreStores } from "../store/persistence/restoreStores";
import type { AppServices } from "../types/services";
import { createVideoImporter } from "./import/videoImporter";
import { createVideoLoader } from "./import/videoLoader";
import {
  reconcileFiles,
  recoverInterruptedRun,
  recoverPickerFiles,
  reloadLoadingVideos,
} from "./launchRecovery";
import { createListWorkflow } from "./listWorkflow";
import { createNotificationWorkflow } from "./notificationWorkflow";
import { createOutputWorkflow } from "./outputWorkflow";
import { createPresetWorkflow } from "./presetWorkflow";
import { createPurchaseWorkflow } from "./purchaseWorkflow";
import { createCompressionQueue } from "./queue/compressionQueue";
import { createRunEffects } from "./queue/runEffects";
import { watchSystem } from "./watchSystem";

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Created outside React, so that a run outlives an unmounted Android activity. */
export function createAppRuntime(services: AppServices) {
  const { logError } = services;
  const stores = createStores(services.device.getLocales());
  const recordWriter = createRecordWriter(services.storage, (error) => {
    logError(error);
    stores.notices.getState().showNotice({ kind: "storageWriteFailed" });
  });
  const context = { services, stores, recordWriter };

  const loader = createVideoLoader(context);
  const importer = createVideoImporter(context, loader);
  const notifications = createNotificationWorkflow(context);
  const purchases = createPurchaseWorkflow(context);
  const effects = createRunEffects(context, notifications);
  const queue = createCompressionQueue(context, loader, effects);

  async function runLaunch() {
    // Nothing is changed until both have answered, so a failed launch can be repeated.
    const [records, capabilities] = await Promise.all([
      services.storage.readAll(),
      services.mediaProbe.getCapabilities(),
    ]);
    stores.device.setState({ capabilities });
    restoreStores(stores, records, logError);
    persistStores(stores, recordWriter);
    recoverInterruptedRun(context);
    watchSystem(context, purchases, notifications);
    await reconcileFiles(context, loader).catch(logError);
    reloadLoadingVideos(context, loader);
    recoverPickerFiles(context, importer, loader).catch(logError);
  }

  let launchPromise: Promise<void> | null = null;

  return {
    services,
    stores,
    importer,
    queue,
    purchases,
    notifications,
    list: createListWorkflow(context, queue),
    outputs: createOutputWorkflow(context),
    presets: createPresetWorkflow(context),

    /** Restores the stored state. It runs once, however often the interface mounts. */
    launch(): Promise<void> {
      launchPromise ??= runLaunch().catch((error) => {
        launchPromise = null;
        throw error;
      });
      return launchPromise;
    },
  };
}
