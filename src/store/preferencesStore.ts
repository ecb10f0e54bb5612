import { createStore } from "zustand/vanilla";
import type { AppPrefs } from "../types/preferences";

export interface PreferencesState {
  preferences: AppPrefs;
  updatePreferences(changes: Partial<AppPrefs>): void;
}

export function createPreferencesStore() {
  return createStore<PreferencesState>()((set, get) => ({
    preferences: { language: null, deleteOutputAfterSave: false },
    updatePreferences: (changes) =>
      set({ preferences: { ...get().preferences, ...changes } }),
  }));
}
