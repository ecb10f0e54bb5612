import { resolveLanguage } from "../i18n/resolveLanguage";
import { createTranslator, type Translator } from "../i18n/translator";
import type { AppStores } from "../store/createStores";
import type { RecordWriter } from "../store/persistence/recordWriter";
import type { AppServices } from "../types/services";

export interface WorkflowContext {
  services: AppServices;
  stores: AppStores;
  recordWriter: RecordWriter;
}

/** For text that the system shows, such as notifications. */
export function getTranslator({ stores }: WorkflowContext): Translator {
  return createTranslator(
    resolveLanguage(
      stores.preferences.getState().preferences.language,
      stores.device.getState().locales,
    ),
  );
}

/** A failed deletion is only logged: the next launch deletes unreferenced files. */
export function deleteFiles(
  { services }: WorkflowContext,
  path: string,
): Promise<void> {
  return services.fileStore.deletePath(path).catch(services.logError);
}

/** For work that ends after its video was removed, and may have written files since. */
export async function deleteFilesIfRemoved(
  context: WorkflowContext,
  videoId: string,
): Promise<void> {
  if (!context.stores.videos.getState().getVideo(videoId)) {
    await deleteFiles(context, videoId);
  }
}
