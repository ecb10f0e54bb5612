import type { DeviceLocale } from "../../src/types/preferences";
import type { Device, HapticFeedback } from "../../src/types/services";

const ENGLISH_LOCALE: DeviceLocale = {
  languageCode: "en",
  languageScriptCode: null,
  regionCode: "US",
};

export function createFakeDevice(locales = [ENGLISH_LOCALE]) {
  const foregroundListeners: ((isForeground: boolean) => void)[] = [];
  const lowPowerListeners: ((isLowPowerMode: boolean) => void)[] = [];
  let isForeground = true;
  let isLowPowerMode = false;

  const controls = {
    locales,
    isKeptAwake: false,
    isSplashVisible: true,
    openedSettingsCount: 0,
    playedHaptics: [] as HapticFeedback[],
    setForeground(value: boolean) {
      isForeground = value;
      foregroundListeners.forEach((listener) => listener(value));
    },
    setLowPowerMode(value: boolean) {
      isLowPowerMode = value;
      lowPowerListeners.forEach((listener) => listener(value));
    },
  };

  const device: Device = {
    appVersion: "1.0.0",
    getLocales: () => controls.locales,
    isForeground: () => isForeground,
    addForegroundListener: (listener) => foregroundListeners.push(listener),
    isLowPowerMode: async () => isLowPowerMode,
    addLowPowerListener: (listener) => lowPowerListeners.push(listener),
    async setKeepAwake(isKeptAwake) {
      controls.isKeptAwake = isKeptAwake;
    },
    playHaptic: (feedback) => controls.playedHaptics.push(feedback),
    async openSystemSettings() {
      controls.openedSettingsCount += 1;
    },
    hideSplashScreen() {
      controls.isSplashVisible = false;
    },
  };

  return Object.assign(controls, device);
}
