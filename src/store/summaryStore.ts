import { createStore, type StoreApi } from "zustand/vanilla";
import {
  addSummaries,
  EMPTY_BATCH_SUMMARY,
  summarizeVideo,
  type BatchSummary,
} from "../domain/batchSummary";
import { applyTierLimits } from "../domain/tierLimits";
import type { EncoderCapabilities } from "../types/media";
import type { EffectiveSettings } from "../types/settings";
import type { VideoItem } from "../types/video";
import type { BatchState } from "./batchStore";
import type { DeviceState } from "./deviceStore";
import type { PurchaseState } from "./purchaseStore";
import { subscribeToValue } from "./subscribeToValue";
import type { VideosState } from "./videoStore";

export interface SummaryState {
  /** The batch's settings after tier limits. */
  effectiveSettings: EffectiveSettings;
  capabilities: EncoderCapabilities;
  summary: BatchSummary;
}

interface SourceStores {
  videos: StoreApi<VideosState>;
  batch: StoreApi<BatchState>;
  purchase: StoreApi<PurchaseState>;
  device: StoreApi<DeviceState>;
}

function addVideo(
  state: SummaryState,
  video: VideoItem | null,
  sign: 1 | -1,
): SummaryState {
  if (video === null) {
    return state;
  }
  const addend = summarizeVideo(
    video,
    state.effectiveSettings,
    state.capabilities,
  );
  return { ...state, summary: addSummaries(state.summary, addend, sign) };
}

/** Derived from the other stores; nothing else writes to it. */
export function createSummaryStore({
  videos,
  batch,
  purchase,
  device,
}: SourceStores) {
  function computeState(): SummaryState {
    const emptyState = {
      effectiveSettings: applyTierLimits(
        batch.getState().batch.settings,
        purchase.getState().entitlement.isPro,
      ),
      capabilities: device.getState().capabilities,
      summary: EMPTY_BATCH_SUMMARY,
    };
    return videos
      .getState()
      .getVideos()
      .reduce((state, video) => addVideo(state, video, 1), emptyState);
  }

  const store = createStore<SummaryState>()(computeState);
  const recomputeState = () => store.setState(computeState());

  subscribeToValue(batch, (state) => state.batch.settings, recomputeState);
  subscribeToValue(
    purchase,
    (state) => state.entitlement.isPro,
    recomputeState,
  );
  subscribeToValue(device, (state) => state.capabilities, recomputeState);
  videos.subscribe(({ changes }) =>
    store.setState(
      changes.reduce(
        (state, { previous, next }) =>
          addVideo(addVideo(state, previous, -1), next, 1),
        store.getState(),
      ),
    ),
  );
  return store;
}
