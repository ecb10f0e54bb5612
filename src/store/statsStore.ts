import { createStore } from "zustand/vanilla";
import { addCompletionToStats, EMPTY_STATS } from "../domain/savings";
import type { Stats } from "../types/stats";
import type { VideoItem } from "../types/video";

export interface StatsState {
  stats: Stats;
  countCompletion(previousVideo: VideoItem, completedVideo: VideoItem): void;
  resetStats(): void;
}

export function createStatsStore() {
  return createStore<StatsState>()((set, get) => ({
    stats: EMPTY_STATS,
    countCompletion: (previousVideo, completedVideo) =>
      set({
        stats: addCompletionToStats(get().stats, previousVideo, completedVideo),
      }),
    resetStats: () =>
      set({ stats: { ...EMPTY_STATS, period: get().stats.period + 1 } }),
  }));
}
