import { describe, expect, it } from "vitest";
import { createSettings } from "../../../dev/fixtures";
import {
  BUILT_IN_PRESET_IDS,
  DEFAULT_COMPRESSION_SETTINGS,
  getPresetSettings,
} from "../presets";
import { applyTierLimits } from "../tierLimits";

const PRO_FIELDS = {
  sampleRateHz: 22_050,
  trimStart: 1,
  trimEnd: 2,
  rotation: 90,
  brightness: 0.5,
  contrast: 0.5,
  saturation: 0.5,
};

describe("without Pro", () => {
  it.each(Object.entries(PRO_FIELDS))("resets %s", (field, value) => {
    const settings = applyTierLimits(createSettings({ [field]: value }), false);
    expect(settings[field]).toBe(DEFAULT_COMPRESSION_SETTINGS[field]);
  });

  it.each([
    [
      { width: 3840, height: 2160 },
      { width: 1920, height: 1080 },
    ],
    [
      { width: 2160, height: 3840 },
      { width: 1080, height: 1920 },
    ],
    [
      { width: 3840, height: 720 },
      { width: 1920, height: 720 },
    ],
    [
      { width: null, height: 3840 },
      { width: null, height: 1920 },
    ],
  ])("clamps %j to %j", (size, expected) => {
    expect(applyTierLimits(createSettings(size), false)).toMatchObject(
      expected,
    );
  });

  it("deselects a custom preset", () => {
    expect(
      applyTierLimits(createSettings({ presetId: "custom-1" }), false).presetId,
    ).toBeNull();
  });

  it.each(BUILT_IN_PRESET_IDS)("leaves the %s preset unchanged", (id) => {
    expect(applyTierLimits(getPresetSettings(id), false)).toMatchObject(
      getPresetSettings(id),
    );
  });
});

describe("with Pro", () => {
  it("keeps the Pro fields", () => {
    expect(applyTierLimits(createSettings(PRO_FIELDS), true)).toMatchObject(
      PRO_FIELDS,
    );
  });

  it("clamps the frame size to 4K", () => {
    const settings = createSettings({ width: 7680, height: 4320 });
    expect(applyTierLimits(settings, true)).toMatchObject({
      width: 3840,
      height: 2160,
    });
  });
});
