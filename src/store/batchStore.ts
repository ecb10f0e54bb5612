import { createStore } from "zustand/vanilla";
import { DEFAULT_COMPRESSION_SETTINGS } from "../domain/presets";
import type { CompressionSettings } from "../types/settings";
import type { Batch } from "../types/video";

export interface BatchState {
  batch: Batch;
  /** True from opening a picker until its videos are in the list. */
  isImporting: boolean;
  /** Why Results should open. The navigator clears it. */
  resultsRequest: "runEnded" | "notificationOpened" | null;
  /** Ignored while a run is active. */
  applySettings(settings: CompressionSettings): void;
  updateBatch(changes: Partial<Batch>): void;
  setResultsRequest(request: BatchState["resultsRequest"]): void;
}

export function createBatchStore() {
  return createStore<BatchState>()((set, get) => ({
    batch: {
      state: "idle",
      settings: DEFAULT_COMPRESSION_SETTINGS,
      startedAt: null,
      finishedAt: null,
    },
    isImporting: false,
    resultsRequest: null,
    applySettings(settings) {
      if (get().batch.state !== "running") {
        get().updateBatch({ settings });
      }
    },
    updateBatch: (changes) => set({ batch: { ...get().batch, ...changes } }),
    setResultsRequest: (resultsRequest) => set({ resultsRequest }),
  }));
}
