import {
  LANGUAGES,
  type DeviceLocale,
  type Language,
} from "../types/preferences";

const TRADITIONAL_CHINESE_REGIONS = ["TW", "HK", "MO"];

function matchLanguage({
  languageCode,
  languageScriptCode,
  regionCode,
}: DeviceLocale): Language | undefined {
  if (languageCode !== "zh") {
    return LANGUAGES.find((language) => language === languageCode);
  }
  // Android can omit the script, which the region then implies.
  const isTraditional = languageScriptCode
    ? languageScriptCode === "Hant"
    : TRADITIONAL_CHINESE_REGIONS.some((region) => region === regionCode);
  return isTraditional ? "zh-Hant" : "zh-Hans";
}

/** Returns `preference`, or else the first supported device locale, or else English. */
export function resolveLanguage(
  preference: Language | null,
  deviceLocales: DeviceLocale[],
): Language {
  return preference ?? deviceLocales.map(matchLanguage).find(Boolean) ?? "en";
}
