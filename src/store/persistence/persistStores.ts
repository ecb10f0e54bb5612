import type { StoreApi } from "zustand/vanilla";
import type { AppStores } from "../createStores";
import { subscribeToValue } from "../subscribeToValue";
import { PERSISTENCE_KEYS } from "./recordSchemas";
import type { RecordWriter } from "./recordWriter";

/** Writes each later change. Every video and preset has its own record, so a write's cost is constant. */
export function persistStores(stores: AppStores, writer: RecordWriter): void {
  function persistValue<State>(
    key: string,
    store: StoreApi<State>,
    select: (state: State) => object,
  ) {
    subscribeToValue(store, select, (value) => writer.putRecord(key, value));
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
    const outdatedPresets = previousPresets.filter(
      (preset) => !presets.includes(preset),
    );
    const changedPresets = presets.filter(
      (preset) => !previousPresets.includes(preset),
    );
    for (const { id } of outdatedPresets) {
      writer.putRecord(keys.presetPrefix + id, null);
    }
    for (const preset of changedPresets) {
      writer.putRecord(keys.presetPrefix + preset.id, preset);
    }
  });
}
