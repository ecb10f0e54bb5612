import { useStore } from "zustand";

import type { BatchState } from "../store/batchStore";
import type { DeviceState } from "../store/deviceStore";
import type { NoticesState } from "../store/noticeStore";
import type { PreferencesState } from "../store/preferencesStore";
import type { PresetsState } from "../store/presetStore";
import type { ProgressState } from "../store/progressStore";
import type { PurchaseState } from "../store/purchaseStore";
import type { SaveState } from "../store/saveStore";
import type { StatsState } from "../store/statsStore";
import type { SummaryState } from "../store/summaryStore";
import type { VideosState } from "../store/videoStore";
import type { VideoItem } from "../types/video";
import { useRuntime } from "./useRuntime";

/** Its result must keep its identity between calls; wrap a new object or array in `useShallow`. */
type Selector<State, Value> = (state: State) => Value;

export function useBatch<Value>(select: Selector<BatchState, Value>): Value {
  return useStore(useRuntime().stores.batch, select);
}

export function useDevice<Value>(select: Selector<DeviceState, Value>): Value {
  return useStore(useRuntime().stores.device, select);
}

export function useNotices<Value>(
  select: Selector<NoticesState, Value>,
): Value {
  return useStore(useRuntime().stores.notices, select);
}

export function usePreferences<Value>(
  select: Selector<PreferencesState, Value>,
): Value {
  return useStore(useRuntime().stores.preferences, select);
}

export function usePresets<Value>(
  select: Selector<PresetsState, Value>,
): Value {
  return useStore(useRuntime().stores.presets, select);
}

export function useProgress<Value>(
  select: Selector<ProgressState, Value>,
): Value {
  return useStore(useRuntime().stores.progress, select);
}

export function usePurchase<Value>(
  select: Selector<PurchaseState, Value>,
): Value {
  return useStore(useRuntime().stores.purchase, select);
}

export function useSave<Value>(select: Selector<SaveState, Value>): Value {
  return useStore(useRuntime().stores.save, select);
}

export function useStats<Value>(select: Selector<StatsState, Value>): Value {
  return useStore(useRuntime().stores.stats, select);
}

export function useSummary<Value>(
  select: Selector<SummaryState, Value>,
): Value {
  return useStore(useRuntime().stores.summary, select);
}

export function useVideos<Value>(select: Selector<VideosState, Value>): Value {
  return useStore(useRuntime().stores.videos, select);
}

/** Undefined once the video is removed. */
export function useVideo(videoId: string): VideoItem | undefined {
  return useVideos((state) => state.getVideo(videoId));
}

export function useIsPro(): boolean {
  return usePurchase((state) => state.entitlement.isPro);
}
