import * as pluralRules from "make-plural";

import type { Language } from "../types/preferences";
import type { Catalog } from "./catalog";
import { en } from "./catalogs/en";
import { es } from "./catalogs/es";
import { fr } from "./catalogs/fr";
import { it } from "./catalogs/it";
import { ja } from "./catalogs/ja";
import { ro } from "./catalogs/ro";
import { zhHans } from "./catalogs/zh-Hans";
import { zhHant } from "./catalogs/zh-Hant";

interface Locale {
  catalog: Catalog;
  getPluralCategory(count: number): pluralRules.PluralCategory;
}

export const LOCALES: Record<Language, Locale> = {
  en: { catalog: en, getPluralCategory: pluralRules.en },
  "zh-Hans": { catalog: zhHans, getPluralCategory: pluralRules.zh },
  "zh-Hant": { catalog: zhHant, getPluralCategory: pluralRules.zh },
  ro: { catalog: ro, getPluralCategory: pluralRules.ro },
  ja: { catalog: ja, getPluralCategory: pluralRules.ja },
  es: { catalog: es, getPluralCategory: pluralRules.es },
  fr: { catalog: fr, getPluralCategory: pluralRules.fr },
  it: { catalog: it, getPluralCategory: pluralRules.it },
};
