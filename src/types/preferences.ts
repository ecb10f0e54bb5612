export const LANGUAGES = [
  "en",
  "zh-Hans",
  "zh-Hant",
  "ro",
  "ja",
  "es",
  "fr",
  "it",
] as const;

export type Language = (typeof LANGUAGES)[number];

export interface AppPrefs {
  /** Null follows the system. */
  language: Language | null;
  deleteOutputAfterSave: boolean;
}

export interface DeviceLocale {
  languageCode: string | null;
  languageScriptCode: string | null;
  regionCode: string | null;
}
