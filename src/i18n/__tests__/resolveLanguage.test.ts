import { describe, expect, it } from "vitest";

import { resolveLanguage } from "../resolveLanguage";

function createLocale(languageTag) {
  const { language, script, region } = new Intl.Locale(languageTag);
  return {
    languageCode: language,
    languageScriptCode: script ?? null,
    regionCode: region ?? null,
  };
}

describe("resolveLanguage", () => {
  it("prefers the user's choice to the device locale", () => {
    expect(resolveLanguage("ja", [createLocale("fr-FR")])).toBe("ja");
  });

  it.each([
    ["ro-RO", "ro"],
    ["es-MX", "es"],
    ["zh", "zh-Hans"],
    ["zh-CN", "zh-Hans"],
    ["zh-TW", "zh-Hant"],
    ["zh-HK", "zh-Hant"],
    ["zh-MO", "zh-Hant"],
    ["zh-Hans-HK", "zh-Hans"],
    ["zh-Hant-US", "zh-Hant"],
  ])("resolves %s to %s", (languageTag, expected) => {
    expect(resolveLanguage(null, [createLocale(languageTag)])).toBe(expected);
  });

  it("takes the first supported locale of the preference list", () => {
    const locales = ["de-CH", "it-CH", "fr-CH"].map(createLocale);

    expect(resolveLanguage(null, locales)).toBe("it");
  });

  it("falls back to English when no locale is supported", () => {
    expect(resolveLanguage(null, [createLocale("de-DE")])).toBe("en");
  });
});
