import {
  addLowPowerModeListener,
  isLowPowerModeEnabledAsync,
} from "expo-battery";
import Constants from "expo-constants";
import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { AppState, Linking } from "react-native";
import type { Device, HapticFeedback } from "../types/services";

const KEEP_AWAKE_TAG = "compression";

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Also holds the splash screen until `hideSplashScreen`, so call it before the first render. */
export function createDevice(logError: (error: unknown) => void): Device {
  preventAutoHideAsync().catch(logError);

  return {
    appVersion: Constants.expoConfig?.version ?? "",
    getLocales,
    isForeground,
    isLowPowerMode: isLowPowerModeEnabledAsync,
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: hide,

    addForegroundListener(listener) {
      let wasForeground = isForeground();
      AppState.addEventListener("change", () => {
        if (isForeground() === wasForeground) return;
        wasForeground = isForeground();
        listener(wasForeground);
      });
    },

    addLowPowerListener(listener) {
      addLowPowerModeListener(({ lowPowerMode }) => listener(lowPowerMode));
    },

    async setKeepAwake(isKeptAwake) {
      // On Android both calls reject once the activity is destroyed. The tag then
      // stays, and makes the next activation do nothing, so always release it first.
      await Promise.all([
        deactivateKeepAwake(KEEP_AWAKE_TAG),
        isKeptAwake && activateKeepAwakeAsync(KEEP_AWAKE_TAG),
      ]).catch(logError);
    },

    playHaptic(feedback) {
      HAPTIC_PLAYERS[feedback]().catch(logError);
    },
  };
}

/** iOS is "inactive" behind a system prompt, and encoding continues there. */
function isForeground(): boolean {
  return AppState.currentState !== "background";
}
