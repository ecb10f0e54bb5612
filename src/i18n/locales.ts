import * as pluralRules from "make-plural";

import type { Language } from "../types/preferences";
import type { Catalog } from "./catalog";
import { en } from "./en";

interface Locale {
  catalog: Catalog;
  getPluralCategory(count: number): pluralRules.PluralCategory;
}

export const LOCALES: Record<Language, Locale> = {
  en: { catalog: en, getPluralCategory: pluralRules.en },
  "zh-Hans": { catalog: en, getPluralCategory: pluralRules.zh },
  "zh-Hant": { catalog: en, getPluralCategory: pluralRules.zh },
  ro: { catalog: en, getPluralCategory: pluralRules.ro },
  ja: { catalog: en, getPluralCategory: pluralRules.ja },
  es: { catalog: en, getPluralCategory: pluralRules.es },
  fr: { catalog: en, getPluralCategory: pluralRules.fr },
  it: { catalog: en, getPluralCategory: pluralRules.it },
};
