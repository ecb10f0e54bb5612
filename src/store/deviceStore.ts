import { createStore } from "zustand/vanilla";
import type { EncoderCapabilities } from "../types/media";
import type { DeviceLocale } from "../types/preferences";
import type { BackgroundMode, NotificationPermission } from "../types/services";

export interface DeviceState {
  capabilities: EncoderCapabilities;
  locales: DeviceLocale[];
  isLowPowerMode: boolean;
  notificationPermission: NotificationPermission;
  /** What the system granted to the current run; null until it answers. */
  backgroundMode: BackgroundMode | null;
}

export function createDeviceStore(locales: DeviceLocale[]) {
  return createStore<DeviceState>()(() => ({
    capabilities: { canEncodeHevc: false, canEncodeHdr: false },
    locales,
    isLowPowerMode: false,
    notificationPermission: "undetermined",
    backgroundMode: null,
  }));
}
