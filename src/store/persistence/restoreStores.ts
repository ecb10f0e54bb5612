import { z } from "zod";
import type { AppStores } from "../createStores";
import {
  batchSchema,
  entitlementSchema,
  PERSISTENCE_KEYS,
  preferencesSchema,
  presetSchema,
  RECORD_VERSION,
  statsSchema,
  videoSchema,
} from "./recordSchemas";

const envelopeSchema = z.object({
  version: z.literal(RECORD_VERSION),
  data: z.unknown(),
});

/** Fills the stores from stored records. An invalid record is reported and skipped alone. */
export function restoreStores(
  stores: AppStores,
  records: ReadonlyMap<string, string>,
  logError: (error: unknown) => void,
): void {
  function readRecord<Data>(key: string, schema: z.ZodType<Data>): Data | null {
    const json = records.get(key);
    if (json === undefined) {
      return null;
    }
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
    } catch (cause) {
      logError(new Error(`Stored record "${key}" is invalid`, { cause }));
      return null;
    }
  }

  function readRecords<Data>(prefix: string, schema: z.ZodType<Data>): Data[] {
    return [...records.keys()]
      .filter((key) => key.startsWith(prefix))
      .map((key) => readRecord(key, schema))
      .filter((data) => data !== null);
  }

  stores.batch.setState(({ batch }) => ({
    batch: readRecord(PERSISTENCE_KEYS.batch, batchSchema) ?? batch,
  }));
  stores.purchase.setState(({ entitlement }) => ({
    entitlement:
      readRecord(PERSISTENCE_KEYS.entitlement, entitlementSchema) ??
      entitlement,
  }));
  stores.preferences.setState(({ preferences }) => ({
    preferences:
      readRecord(PERSISTENCE_KEYS.preferences, preferencesSchema) ??
      preferences,
  }));
  stores.stats.setState(({ stats }) => ({
    stats: readRecord(PERSISTENCE_KEYS.stats, statsSchema) ?? stats,
  }));
  stores.presets.setState({
    presets: readRecords(PERSISTENCE_KEYS.presetPrefix, presetSchema).sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    ),
  });
  stores.videos
    .getState()
    .addVideos(
      readRecords(PERSISTENCE_KEYS.videoPrefix, videoSchema).sort(
        (first, second) => first.sortIndex - second.sortIndex,
      ),
    );
}
