import type { DeviceLocale } from "../types/preferences";
import { createBatchStore } from "./batchStore";
import { createDeviceStore } from "./deviceStore";
import { createNoticeStore } from "./noticeStore";
import { createPreferencesStore } from "./preferencesStore";
import { createPresetStore } from "./presetStore";
import { createProgressStore } from "./progressStore";
import { createPurchaseStore } from "./purchaseStore";
import { createSaveStore } from "./saveStore";
import { createStatsStore } from "./statsStore";
import { createSummaryStore } from "./summaryStore";
import { createVideoStore } from "./videoStore";

export function createStores(locales: DeviceLocale[]) {
  const stores = {
    batch: createBatchStore(),
    device: createDeviceStore(locales),
    notices: createNoticeStore(),
    preferences: createPreferencesStore(),
    presets: createPresetStore(),
    progress: createProgressStore(),
    purchase: createPurchaseStore(),
    save: createSaveStore(),
    stats: createStatsStore(),
    videos: createVideoStore(),
  };
  return { ...stores, summary: createSummaryStore(stores) };
}

export type AppStores = ReturnType<typeof createStores>;
