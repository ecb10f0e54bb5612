import type { DeviceLocale } from "../../src/types/preferences";

export function toDeviceLocale(languageTag: string): DeviceLocale {
  const { language, script, region } = new Intl.Locale(languageTag);
  return {
    languageCode: language,
    languageScriptCode: script ?? null,
    regionCode: region ?? null,
  };
}
