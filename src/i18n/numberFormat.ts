import type { Language } from "../types/preferences";

type NumberFormatOptions = Pick<
  Intl.NumberFormatOptions,
  "minimumFractionDigits" | "maximumFractionDigits" | "useGrouping"
>;

export type FormatNumber = (
  value: number,
  options?: NumberFormatOptions,
) => string;

/** Formats plain decimals only: Hermes on iOS converts units, so units are in the catalogs. */
export function createNumberFormatter(language: Language): FormatNumber {
  // Constructing a format is a native call on Hermes, and progress events are frequent.
  const formats = new Map<string, Intl.NumberFormat>();

  return (value, options = {}) => {
    const cacheKey = JSON.stringify(options);
    const format =
      formats.get(cacheKey) ?? new Intl.NumberFormat(language, options);
    formats.set(cacheKey, format);
    return format.format(value);
  };
}
