import type { Language } from "../types/preferences";

const GROUP_SEPARATORS: Record<Language, "," | "." | " "> = {
  en: ",",
  "zh-Hans": ",",
  "zh-Hant": ",",
  ja: ",",
  ro: ".",
  es: ".",
  it: ".",
  fr: " ",
};

/** "2,500" or "2.500": the separator is either a group or a decimal separator. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
/** "1 920", "12,500,000" or "1.250,5". */
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** "2", "2,5", ".5" or the incomplete "2.". */
const PLAIN_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** NFKC maps full-width digits and punctuation, and no-break spaces, to ASCII. */
function normalizeText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/。/g, ".")
    .replace(/、/g, ",")
    .replace(/\s+/g, " ")
    .replace(/ ?([.,]) ?/g, "$1")
    .trim();
}

/** True when only the language tells what `text` means in a decimal field. */
export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(normalizeText(text));
}

/** Returns null for anything but an unsigned number without an exponent. */
export function parseTypedNumber(
  text: string,
  { language, isInteger }: { language: Language; isInteger: boolean },
): number | null {
  const normalizedText = normalizeText(text);
  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(normalizedText)?.[1];
  const isDecimal =
    !isInteger &&
    ambiguousSeparator !== undefined &&
    ambiguousSeparator !== GROUP_SEPARATORS[language];
  const [, groups, , fraction = ""] =
    GROUPED_PATTERN.exec(normalizedText) ?? [];

  if (groups !== undefined && !isDecimal) {
    return Number(`${groups.replace(/\D/g, "")}.${fraction}`);
  }
  return PLAIN_PATTERN.test(normalizedText)
    ? Number(normalizedText.replace(",", "."))
    : null;
}

/** Has no group separators, so `parseTypedNumber` reads it back unchanged. */
export function formatTypedNumber(value: number, language: Language): string {
  const decimalSeparator = GROUP_SEPARATORS[language] === "," ? "." : ",";
  return String(value).replace(".", decimalSeparator);
}
