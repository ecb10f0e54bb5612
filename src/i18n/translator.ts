import { I18n } from "i18n-js";

import type { Language } from "../types/preferences";
import type { Translate } from "./catalog";
import { createFormatters, type Formatters } from "./formatters";
import { LOCALES } from "./locales";
import { createNumberFormatter, type FormatNumber } from "./numberFormat";

export interface Translator extends Formatters {
  language: Language;
  translate: Translate;
  formatNumber: FormatNumber;
}

const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

export function createTranslator(language: Language): Translator {
  const { catalog, getPluralCategory } = LOCALES[language];
  const formatNumber = createNumberFormatter(language);
  const i18n = new I18n({ [language]: catalog }, { locale: language });

  // "other" also covers the "many" form that French, Spanish and Italian select at one million.
  i18n.pluralization.register(language, (_i18n, count) => [
    getPluralCategory(count),
    "other",
  ]);

  // The default substitutes one placeholder at a time, so it would expand a
  // placeholder that occurs in a file name.
  i18n.interpolate = (_i18n, message, params) =>
    message.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
      const value: string | number = params[name] ?? placeholder;
      return typeof value === "number" ? formatNumber(value) : value;
    });

  const translate: Translate = (key, params) => i18n.translate(key, params);

  return {
    language,
    translate,
    formatNumber,
    ...createFormatters(translate, formatNumber),
  };
}
