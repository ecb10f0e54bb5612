import { describe, expect, it } from "vitest";

import { formatTypedNumber, parseTypedNumber } from "../../domain/typedNumber";
import { LANGUAGES } from "../../types/preferences";
import { createTranslator } from "../translator";

describe("local formats", () => {
  it.each([
    ["en", "12,345.6"],
    ["zh-Hans", "12,345.6"],
    ["zh-Hant", "12,345.6"],
    ["ro", "12.345,6"],
    ["ja", "12,345.6"],
    ["es", "12.345,6"],
    ["fr", "12\u202f345,6"],
    ["it", "12.345,6"],
  ])("show a number in %s as %s", (language, expected) => {
    expect(createTranslator(language).formatNumber(12_345.6)).toBe(expected);
  });

  it.each([
    [512_000_000, "512\u00a0Mo"],
    [1_120_000_000, "1,12\u00a0Go"],
  ])("show %d bytes in French as %s", (byteCount, expected) => {
    expect(createTranslator("fr").formatBytes(byteCount)).toBe(expected);
  });

  it.each([
    ["es", "38\u00a0%"],
    ["fr", "38\u00a0%"],
    ["it", "38%"],
  ])("show a percentage in %s as %s", (language, expected) => {
    expect(createTranslator(language).formatPercent(0.38)).toBe(expected);
  });
});

describe.each(LANGUAGES)("a number field in %s", (language) => {
  const { formatNumber } = createTranslator(language);

  it("uses the decimal separator that the interface shows", () => {
    expect(formatTypedNumber(2.5, language)).toBe(formatNumber(2.5));
  });

  it.each([2.125, 12_500, 12_345.6])(
    "parses %d as the interface shows it",
    (value) => {
      const text = formatNumber(value);

      expect(parseTypedNumber(text, { language, isInteger: false })).toBe(
        value,
      );
    },
  );
});
