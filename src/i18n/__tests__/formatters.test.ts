import { describe, expect, it } from "vitest";

import { createTranslator } from "../translator";

const english = createTranslator("en");

describe("formatBytes", () => {
  it.each([
    [0, "0 MB"],
    [845_300, "845 KB"],
    [80_000_000, "80 MB"],
    [512_300_000, "512 MB"],
    [999_900_000, "1 GB"],
    [1_120_400_000, "1.12 GB"],
    [18_640_000_000, "18.6 GB"],
    [2_500_000_000_000, "2.5 TB"],
  ])("formats %d bytes as %s", (byteCount, expected) => {
    expect(english.formatBytes(byteCount)).toBe(expected);
  });

  it("uses the language's decimal separator", () => {
    expect(createTranslator("ro").formatBytes(1_120_000_000)).toMatch(
      /^1,12\s/,
    );
  });
});

describe("formatNumber", () => {
  it("groups thousands", () => {
    expect(english.formatNumber(1237)).toBe("1,237");
  });

  it("applies options to their own call only", () => {
    expect(english.formatNumber(1, { minimumFractionDigits: 2 })).toBe("1.00");
    expect(english.formatNumber(1)).toBe("1");
  });
});

describe("formatPercent", () => {
  it("rounds a fraction to a whole percentage", () => {
    expect(english.formatPercent(0.384)).toBe("38%");
  });
});

describe("formatRatio", () => {
  it.each([
    [5, "5.0:1"],
    [21.333, "21.3:1"],
  ])("formats %d as %s", (ratio, expected) => {
    expect(english.formatRatio(ratio)).toBe(expected);
  });
});

describe("formatDuration", () => {
  it.each([
    [0, "0:00"],
    [59.6, "1:00"],
    [84, "1:24"],
    [3723, "1:02:03"],
  ])("formats %d seconds as %s", (durationSec, expected) => {
    expect(english.formatDuration(durationSec)).toBe(expected);
  });
});

describe("formatRemainingTime", () => {
  it.each([
    [0, "1 s left"],
    [13.2, "14 s left"],
    [59.5, "about 1 min left"],
    [170, "about 3 min left"],
    [3590, "about 1 h left"],
    [4800, "about 1 h 20 min left"],
  ])("formats %d seconds as %s", (remainingSec, expected) => {
    expect(english.formatRemainingTime(remainingSec)).toBe(expected);
  });
});

describe("formatFrameSize", () => {
  it("does not group the digits", () => {
    expect(english.formatFrameSize({ width: 3840, height: 2160 })).toBe(
      "3840×2160",
    );
  });
});
