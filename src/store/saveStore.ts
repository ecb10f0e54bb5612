import { createStore } from "zustand/vanilla";
import type { SaveErrorCode } from "../types/errors";

interface SaveFailure {
  videoId: string;
  name: string;
  errorCode: SaveErrorCode;
}

export interface SaveAllReport {
  totalCount: number;
  savedCount: number;
  failures: readonly SaveFailure[];
  isFinished: boolean;
}

export interface SaveState {
  /** The running or latest "Save all"; cleared when the batch changes. */
  saveAllReport: SaveAllReport | null;
}

export function createSaveStore() {
  return createStore<SaveState>()(() => ({ saveAllReport: null }));
}
