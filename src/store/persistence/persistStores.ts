import type { StoreApi } from "zustand/vanilla";
import type { AppStores } from "../createStores";
import { PERSISTENCE_KEYS } from "./recordSchemas";
import type { RecordWriter } from "./recordWriter";

/** Writes each later change. Every video and preset has its own record, so a write's cost is constant. */
export function persistStores(stores: AppStores, writer: RecordWriter): void {
  function persistValue<State>(
    key: string,
    store: StoreApi<State>,
    select: (state: State) => object,
  ) {
    store.subscribe((state, previousState) => {
      if (select(state) !== select(previousState)) {
        writer.putRecord(key, select(state));
      }
    });
  }

  const keys = PERSISTENCE_KEYS;
  persistValue(keys.batch, stores.batch, (state) => state.batch);
  persistValue(keys.entitlement, stores.purchase, (state) => state.entitlement);
  persistValue(keys.stats, stores.stats, (state) => state.stats);
  persistValue(
    keys.preferences,
    stores.preferences,
    (state) => state.preferences,
  );

  stores.videos.subscribe(({ changes }) => {
    for (const { id, next } of changes) {
      writer.putRecord(keys.videoPrefix + id, next);
    }
  });

  stores.presets.subscribe(({ presets }, { presets: previousPresets }) => {
    for (const { id } of previousPresets.filter(
      (old) => !presets.includes(old),
    )) {
      writer.putRecord(keys.presetPrefix + id, null);
    }
    for (const preset of presets.filter(
      (next) => !previousPresets.includes(next),
    )) {
      writer.putRecord(keys.presetPrefix + preset.id, preset);
    }
  });
}
