import { describe, expect, it } from "vitest";

import { LANGUAGES } from "../../types/preferences";
import { parseNumberField } from "../numberFields";
import { formatTypedNumber } from "../typedNumber";

describe("a decimal field", () => {
  it.each([
    ["2,5", 2.5],
    [" 2.5 ", 2.5],
    ["2, 5", 2.5],
    ["２．５", 2.5],
    ["２，５", 2.5],
    ["2。5", 2.5],
    [",5", 0.5],
    ["2.", 2],
    ["0,125", 0.125],
    ["1 500", 1500],
    ["1\u202f500,5", 1500.5],
    ["1,500.5", 1500.5],
    ["1.500,5", 1500.5],
  ])("reads %j as %d in every language", (text, expected) => {
    const values = LANGUAGES.map(
      (language) => parseNumberField("targetSizeMB", text, language).value,
    );
    expect(new Set(values)).toEqual(new Set([expected]));
  });

  it.each([
    ["en", "2,500", 2500],
    ["en", "2.500", 2.5],
    ["ja", "２，５００", 2500],
    ["it", "2,500", 2.5],
    ["it", "2.500", 2500],
    ["fr", "2,500", 2.5],
    ["fr", "2.500", 2.5],
  ] as const)("in %s reads %j as %d", (language, text, expected) => {
    expect(parseNumberField("targetSizeMB", text, language).value).toBe(
      expected,
    );
  });

  it.each([
    ["", "empty"],
    ["abc", "notNumber"],
    ["-1", "notNumber"],
    ["1e9", "notNumber"],
    ["0x10", "notNumber"],
    ["2 5", "notNumber"],
    ["1.2.3", "notNumber"],
    ["1,500,5", "notNumber"],
    [".", "notNumber"],
    ["0", "belowMinimum"],
    ["100001", "aboveMaximum"],
  ])("reports %j as %s", (text, issue) => {
    expect(parseNumberField("targetSizeMB", text, "en")).toEqual({
      value: null,
      issue,
    });
  });

  it.each(LANGUAGES)("reads back a value formatted for %s", (language) => {
    const text = formatTypedNumber(1.125, language);
    expect(parseNumberField("trimStart", text, language).value).toBe(1.125);
  });
});

describe("an integer field", () => {
  it.each(["2500", "2,500", "2.500", "2 500", "２，５００", "2500.0"])(
    "reads %j as 2500 in every language",
    (text) => {
      const values = LANGUAGES.map(
        (language) => parseNumberField("bitrateKbps", text, language).value,
      );
      expect(new Set(values)).toEqual(new Set([2500]));
    },
  );

  it("rejects a fraction", () => {
    expect(parseNumberField("width", "720,5", "fr").issue).toBe("notInteger");
  });
});

describe("a trim field", () => {
  it("is unset when blank", () => {
    expect(parseNumberField("trimEnd", " ", "en")).toEqual({
      value: null,
      issue: null,
    });
  });
});
