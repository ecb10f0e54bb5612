import { describe, expect, it } from "vitest";

import { LANGUAGES } from "../../types/preferences";
import { en } from "../catalogs/en";
import { LOCALES } from "../locales";
import { createTranslator } from "../translator";

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== "en");

/** Returns `[key, message]` pairs. A message is a string or its plural forms. */
function listMessages(section, prefix = "") {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === "string" || "other" in value
      ? [[`${prefix}${name}`, value]]
      : listMessages(value, `${prefix}${name}.`),
  );
}

/** Returns every string, with the plural category "other" for a plain message. */
function listStrings(language) {
  return listMessages(LOCALES[language].catalog).flatMap(([key, message]) =>
    Object.entries(
      typeof message === "string" ? { other: message } : message,
    ).map(([category, text]) => ({ key, category, text })),
  );
}

function getPlaceholders(text) {
  return [...text.matchAll(/%\{(\w+)\}/g)].map(([, name]) => name).sort();
}

const englishMessages = new Map(listMessages(en));

function getEnglishText(key, category) {
  const message = englishMessages.get(key);
  return typeof message === "string"
    ? message
    : (message[category] ?? message.other);
}

describe.each(TRANSLATED_LANGUAGES)("the %s catalog", (language) => {
  it("has the English placeholders in every string", () => {
    const mismatches = listStrings(language).filter(
      ({ key, category, text }) =>
        getPlaceholders(text).join() !==
        getPlaceholders(getEnglishText(key, category)).join(),
    );

    expect(mismatches).toEqual([]);
  });

  it("leaves no English sentence untranslated", () => {
    const untranslated = listStrings(language).filter(
      ({ key, category, text }) =>
        text.endsWith(".") && text === getEnglishText(key, category),
    );

    expect(untranslated).toEqual([]);
  });
});

describe.each(LANGUAGES)("a message in %s", (language) => {
  const { translate } = createTranslator(language);

  it.each([
    ["presets.empty.message", "configure.saveAsPreset"],
    ["presets.empty.message", "configure.title"],
    ["detail.estimate.noSavingMessage", "configure.title"],
    ["errors.video.target_too_small.hint", "home.actions.configure"],
    ["home.interrupted.message", "home.actions.resume"],
    [
      "settings.privacyFacts.location.description",
      "configure.privacy.keepLocation",
    ],
  ])("%s quotes the label %s", (messageKey, labelKey) => {
    expect(translate(messageKey, { count: 2 })).toContain(translate(labelKey));
  });
});

describe("plural forms", () => {
  it.each([
    ["en", ["one", "other"]],
    ["zh-Hans", ["other"]],
    ["zh-Hant", ["other"]],
    ["ro", ["one", "few", "other"]],
    ["ja", ["other"]],
    ["es", ["one", "other"]],
    ["fr", ["one", "other"]],
    ["it", ["one", "other"]],
  ])("of every %s plural message are %j", (language, expectedCategories) => {
    const categoryLists = listMessages(LOCALES[language].catalog)
      .filter(([, message]) => typeof message !== "string")
      .map(([, forms]) => Object.keys(forms).join());

    expect(new Set(categoryLists)).toEqual(
      new Set([expectedCategories.join()]),
    );
  });

  it.each([
    ["en", 0, "0 videos saved to Photos"],
    ["en", 1, "1 video saved to Photos"],
    ["ro", 0, "0 videoclipuri salvate în Poze"],
    ["ro", 1, "1 videoclip salvat în Poze"],
    ["ro", 2, "2 videoclipuri salvate în Poze"],
    ["ro", 20, "20 de videoclipuri salvate în Poze"],
    ["ro", 101, "101 videoclipuri salvate în Poze"],
    ["ro", 1e6, "1.000.000 de videoclipuri salvate în Poze"],
    ["fr", 0, "0 vidéo enregistrée dans Photos"],
    ["fr", 2, "2 vidéos enregistrées dans Photos"],
    ["es", 0, "0 vídeos guardados en Fotos"],
    ["es", 1, "1 vídeo guardado en Fotos"],
    ["it", 1, "1 video salvato in Foto"],
    ["it", 1e6, "1.000.000 video salvati in Foto"],
    ["ja", 1, "1本の動画を「写真」に保存しました"],
    ["zh-Hans", 1, "已将 1 个视频保存到“照片”"],
    ["zh-Hant", 2, "已將 2 部影片儲存到「照片」"],
  ])("agree in %s with a count of %d", (language, count, expected) => {
    const { translate } = createTranslator(language);

    expect(translate("results.saved", { count })).toBe(expected);
  });

  it.each(LANGUAGES)("resolve for every tested count in %s", (language) => {
    const { translate } = createTranslator(language);
    const pluralKeys = [...englishMessages]
      .filter(([, message]) => typeof message !== "string")
      .map(([key]) => key);

    const unresolved = [0, 1, 2, 20, 101, 1_000_000]
      .flatMap((count) => pluralKeys.map((key) => translate(key, { count })))
      .filter((text) => /\[missing|%\{count\}/.test(text));

    expect(unresolved).toEqual([]);
  });
});

describe("typography", () => {
  it.each([
    ["fr", "a breaking space in punctuation", / [:;?!»]|« /],
    ["ro", "a cedilla instead of a comma below", /[şţŞŢ]/],
    ["ja", "half-width sentence punctuation", /[,?!]|\.$/],
    ["zh-Hans", "half-width sentence punctuation", /[,?!]|\.$/],
    ["zh-Hant", "half-width sentence punctuation", /[,?!]|\.$/],
  ])("in %s never has %s", (language, _description, pattern) => {
    expect(
      listStrings(language).filter(({ text }) => pattern.test(text)),
    ).toEqual([]);
  });
});
