import type { Translate } from "../../i18n/catalog";
import type { Language } from "../../types/preferences";

/** Not translated, so that users find their language in any interface. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  ro: "Română",
  ja: "日本語",
  es: "Español",
  fr: "Français",
  it: "Italiano",
};

export function getLanguageName(
  language: Language | null,
  translate: Translate,
): string {
  return language === null
    ? translate("settings.systemLanguage")
    : LANGUAGE_NAMES[language];
}
