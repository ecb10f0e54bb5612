import { createStore } from "zustand/vanilla";
import type { CustomPreset } from "../types/settings";

export interface PresetsState {
  /** Oldest first. */
  presets: readonly CustomPreset[];
  addPreset(preset: CustomPreset): void;
  renamePreset(id: string, name: string): void;
  deletePreset(id: string): void;
}

export function createPresetStore() {
  return createStore<PresetsState>()((set, get) => ({
    presets: [],
    addPreset: (preset) => set({ presets: [...get().presets, preset] }),
    renamePreset: (id, name) =>
      set({
        presets: get().presets.map((preset) =>
          preset.id === id ? { ...preset, name } : preset,
        ),
      }),
    deletePreset: (id) =>
      set({ presets: get().presets.filter((preset) => preset.id !== id) }),
  }));
}
