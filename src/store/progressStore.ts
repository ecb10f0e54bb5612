import { createStore } from "zustand/vanilla";
import type { VideoProgress } from "../types/video";

export interface RunProgress {
  totalCount: number;
  doneCount: number;
  savedBytes: number;
  /** 0 to 1, weighted by each video's length and frame size. */
  fraction: number;
  etaSec: number | null;
}

/** Apart from the list, so a progress event writes nothing and renders only its row and the summary. */
export interface ProgressState {
  /** Only the videos that are compressing. */
  progressByVideoId: Readonly<Record<string, VideoProgress>>;
  runProgress: RunProgress;
}

export const INITIAL_PROGRESS_STATE: ProgressState = {
  progressByVideoId: {},
  runProgress: {
    totalCount: 0,
    doneCount: 0,
    savedBytes: 0,
    fraction: 0,
    etaSec: null,
  },
};

export function createProgressStore() {
  return createStore<ProgressState>()(() => INITIAL_PROGRESS_STATE);
}
